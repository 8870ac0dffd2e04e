export const mapLabels = {
  buddyCount_one: '{{count}} buddy',
  buddyCount_other: '{{count}} buddies',
  truncatedNames: '{{names}} +{{number}}',
  notDownloaded: 'Not downloaded',
} as const;

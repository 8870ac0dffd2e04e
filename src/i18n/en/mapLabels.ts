export const mapLabels = {
  buddyCount_one: '{{count}} buddy',
  buddyCount_other: '{{count}} buddies',
  truncatedNames: '{{names}} +{{number}}',
  notDownloaded: 'Not downloaded',
  trackStart: 'Start',
  trackEnd: 'End',
} as const;

export const settings = {
  title: 'Settings',
  sections: { account: 'Account', display: 'Display', field: 'In the field' },
  units: {
    title: 'Units',
    options: { imperial: 'Imperial', metric: 'Metric' },
    descriptions: {
      imperial: 'Distances are in yards and miles.',
      metric: 'Distances are in meters and kilometers.',
    },
  },
  coordFormat: {
    title: 'Coordinate format',
    options: { decimal: 'Decimal', ddm: 'DDM', dms: 'DMS', utm: 'UTM' },
    description: 'Coordinates read like {{example}}.',
  },
  theme: {
    title: 'Theme',
    options: { system: 'Auto', light: 'Light', dark: 'Dark', night: 'Night' },
    descriptions: {
      system: 'Follows this device’s light or dark setting.',
      light: 'Always light, for sun and snow.',
      dark: 'Always dark.',
      night: 'Dim red, to keep your night vision.',
    },
  },
  keepAwake: {
    title: 'Keep screen awake',
    on: 'The screen stays on while Ridgetine is open. This uses more battery.',
    off: 'The screen turns off as usual.',
  },
  subscription: {
    title: 'Subscription',
    free: 'Free plan. Subscribe for topo charts, navigation, tracks and buddies.',
    active: '{{plan}} plan. Tap to manage it.',
    activeUntil: '{{plan}} plan, paid through {{date}}. Tap to manage it.',
    managementFailed: 'Can’t open the store right now.',
  },
} as const;

export const location = {
  mapReaderMode: 'No GPS – map reader mode',
  approximateTitle: 'Approximate location only',
  reasons: {
    undetermined: 'Allow location to see where you are, navigate and record.',
    denied: 'Location access is off for Ridgetine.',
    servicesOff: 'Location services are off on this device.',
    searching: 'Searching for satellites. Open sky helps.',
    approximate: 'Your position may be a mile off. Turn on precise location.',
  },
  allow: 'Allow',
  openSettings: 'Open settings',
  tooRough:
    'Your position may be {{accuracy}} off. Give GPS a moment under open sky, then try again.',
  accuracy: 'GPS accuracy {{accuracy}}',
} as const;

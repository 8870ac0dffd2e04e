export const mapCredits = {
  title: 'Map credits',
  scaleLabel: '{{text}}, map scale and credits',
  short: { usgs: 'USGS', road: '© OpenStreetMap' },
  full: {
    usgs: 'Charts and imagery: USGS The National Map.',
    road: 'Road map: OpenFreeMap, © OpenMapTiles. Data © OpenStreetMap contributors (openstreetmap.org/copyright).',
  },
} as const;

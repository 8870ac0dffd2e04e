export const about = {
  title: 'About',
  rowSubtitle: 'Version {{version}}, credits and licenses.',
  appName: 'Ridgetine',
  version: 'Version {{version}}',
  safety:
    'Ridgetine is an aid. It can’t tell you whether a shot is safe or legal, or whose land you are on. Carry a paper map and a compass too.',
  creditsTitle: 'Maps and data',
  credits: {
    usgs: {
      title: 'USGS The National Map',
      description: 'Topo charts, imagery and place names. Public domain.',
    },
    osm: {
      title: '© OpenStreetMap contributors',
      description: 'Trails and roads, under the Open Database License.',
    },
    openFreeMap: { title: 'OpenFreeMap, © OpenMapTiles', description: 'The road map.' },
    geoNames: { title: 'GeoNames', description: 'Towns, under CC BY 4.0.' },
    wmm: {
      title: 'World Magnetic Model 2025',
      description: 'Magnetic declination, by NOAA and the British Geological Survey.',
    },
  },
  fontsTitle: 'Fonts and icons',
  fonts: {
    text: { title: 'Comfortaa and Noto Sans', description: 'SIL Open Font License 1.1' },
    icons: { title: 'Material Design Icons, by Pictogrammers', description: 'Apache License 2.0' },
  },
  licensesTitle: 'Open-source licenses',
} as const;

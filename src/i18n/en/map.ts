export const map = {
  centerOnMe: 'Center on me',
  layers: 'Map layers',
  nightMode: 'Night mode',
  leaveNightMode: 'Leave night mode',
  tools: 'Tools',
  layerNames: { topo: 'Topo', satellite: 'Satellite', hybrid: 'Hybrid', road: 'Road' },
  layerDescriptions: {
    topo: 'USGS chart with contours and trails',
    satellite: 'Aerial imagery',
    hybrid: 'Imagery with names and contours',
    road: 'Roads and towns',
  },
} as const;

export const map = {
  centerOnMe: 'Center on me',
  layers: 'Map layers',
  nightMode: 'Night mode',
  leaveNightMode: 'Leave night mode',
  tools: 'Tools',
  showDetails: 'Show details',
  hideDetails: 'Hide details',
  collapseAlert: 'Minimize this alert',
  overdueCount: '{{count}} overdue',
  layerNames: { topo: 'Topo', satellite: 'Satellite', hybrid: 'Hybrid', road: 'Road' },
  layerDescriptions: {
    topo: 'USGS chart with contours and trails',
    satellite: 'Aerial imagery',
    hybrid: 'Imagery with names and contours',
    road: 'Roads and towns',
  },
} as const;

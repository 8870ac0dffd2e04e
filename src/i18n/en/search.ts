export const search = {
  title: 'Search',
  box: 'Search the map',
  field: 'Place, point or coordinates',
  introTitle: 'Where to?',
  intro:
    'Find a town, creek or peak, or one of your own points, routes and tracks. You can also paste coordinates or a map link.',
  searching: 'Searching…',
  noMatchesTitle: 'Nothing found',
  noMatches:
    'Check the spelling or use fewer words. You can add a state, like “Mill\u00a0Creek,\u00a0MT”.',
  offline: 'You’re offline. Only places on your downloaded charts can be found.',
  unreachable: 'Can’t reach the server. Only places on your downloaded charts can be found.',
  ownItems: 'Yours',
  showAll: 'Show all {{number}}',
  places: 'Places',
  placesFromMapCenter: 'Places, from the map’s center',
  credit: 'Place names: USGS and GeoNames',
  kinds: { area: 'Area', route: 'Route', track: 'Track' },
  featureClasses: {
    'Populated Place': 'Town',
    Civil: 'District',
    Census: 'Census area',
    Military: 'Military site',
    Gap: 'Pass',
    Gut: 'Slough',
    Range: 'Mountain range',
  },
  savePoint: 'Save point',
} as const;

export const coordinates = {
  title: 'Coordinates',
  hint: 'Decimal, degrees and minutes, UTM, MGRS or a map link.',
  share: 'Share location',
  shareFailed: 'Couldn’t open sharing. Try again.',
  errors: {
    unrecognized: 'Enter latitude and longitude, like 35.28473,\u00a0-111.63211.',
    latitudeOutOfRange: 'Latitude must be between -90 and 90.',
    longitudeOutOfRange: 'Longitude must be between -180 and 180.',
    minutesOutOfRange: 'Minutes and seconds must be below 60.',
    conflictingHemisphere: 'The letters and signs disagree. Use one N or S, and one E or W.',
    missingMinus: 'The longitude has no minus sign. Add a minus or W for the US, or E for east.',
    longitudeFirst: 'The longitude seems to come first. Put the latitude first, or add N and W.',
    missingZone: 'The grid zone is missing. Put it first, like 12S.',
    invalidGrid: 'That grid position doesn’t exist. Check the zone, the letters and the digits.',
    linkWithoutCoordinates:
      'This link holds no coordinates. Open it, then copy the coordinates of its pin.',
  },
} as const;

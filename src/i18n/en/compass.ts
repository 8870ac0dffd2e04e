export const compass = {
  headingUp: 'Turn the map with me',
  northUp: 'North up',
  north: 'North',
  resetRotation: 'Turn the map to north',
  rangeRings: { show: 'Range rings', hide: 'Hide range rings' },
  northReference: {
    title: 'Bearings',
    options: { true: 'True', magnetic: 'Magnetic' },
    descriptions: {
      true: 'Bearings are from true north, as on the chart.',
      magnetic:
        'Bearings match a hand compass, which points {{declination}}° {{side}} of true north here.',
    },
    east: 'east',
    west: 'west',
  },
  projection: {
    title: 'Project a point',
    introduction:
      'Mark where an animal stood at the shot. Stay where you shot from, and enter the bearing and range to it.',
    bearing: { true: 'Bearing (degrees true)', magnetic: 'Bearing (degrees magnetic)' },
    range: { imperial: 'Range (yards)', metric: 'Range (meters)' },
    useCompass: 'Use compass: {{bearing}}',
    noCompass: 'No compass reading',
    compassHint:
      'Point the top of your phone at the spot. Keep it clear of your gun and other steel.',
    bearingInvalid: 'Enter a bearing from 0 to 360.',
    rangeInvalid: 'Enter a range from 1 to 5,000.',
    submit: 'Mark the spot',
    pointName: 'Shot {{time}}',
    needsPosition: 'This needs your GPS position.',
  },
} as const;

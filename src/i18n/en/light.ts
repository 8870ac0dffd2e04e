export const light = {
  title: 'Sun and moon',
  chip: { start: 'Light in {{duration}}', startTime: 'Light {{time}}', end: '{{duration}} left' },
  countdown: {
    start: 'Your shooting light starts at {{time}}',
    end: 'Your shooting light ends at {{time}}',
  },
  events: {
    dawnMs: 'First light',
    sunriseMs: 'Sunrise',
    sunsetMs: 'Sunset',
    duskMs: 'Last light',
    moonriseMs: 'Moonrise',
    moonsetMs: 'Moonset',
  },
  noEvent: 'None today',
  moonIllumination: 'The moon is {{percentage}}% lit',
  offsetsTitle: 'Your shooting light',
  offsets: {
    beforeSunriseMin: {
      title: 'Starts',
      zero: 'At sunrise',
      offset: '{{count}} min before sunrise',
    },
    afterSunsetMin: { title: 'Ends', zero: 'At sunset', offset: '{{count}} min after sunset' },
  },
  decrease: '{{title}}: 5 minutes less',
  increase: '{{title}}: 5 minutes more',
  disclaimer:
    'Legal hours differ by state and species, and Ridgetine doesn’t know them. Set these from your regulations.',
  noPosition: 'Sun and moon times appear once your position is known.',
  arrivalAfterDark: 'You’ll arrive after dark. Last light is at {{time}}.',
} as const;

export const battery = {
  level: '{{percent}}% battery',
  saver: {
    title: 'Battery saver',
    on: 'Your position updates every 10 seconds, the compass is off and the screen may sleep.',
    off: 'Your position updates every second. The saver is offered at 20% battery.',
    compassPaused: 'The compass is off while the battery saver is on.',
    keepAwakePaused: 'Paused while the battery saver is on.',
  },
  offer: {
    title: 'Your battery is low',
    message:
      'The battery saver updates your position every 10 seconds, turns off the compass and lets the screen sleep. Tracks, sharing and SOS keep working.',
    notification: 'Open Ridgetine to turn on the battery saver.',
    accept: 'Turn on saver',
    decline: 'Not now',
  },
} as const;

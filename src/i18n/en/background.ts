export const background = {
  channels: { alert: 'SOS and overdue alerts', silent: 'Silent alerts', tracking: 'GPS in use' },
  serviceTitle: 'Ridgetine is using GPS',
  activities: {
    recording: 'Recording a track',
    navigation: 'Navigating',
    group: 'Connected to your group',
    sharing: 'Sharing your position',
  },
  serviceFailed: 'Background tracking didn’t start. Keep Ridgetine open.',
  stoppedActivities: {
    recording: 'Your track isn’t recorded.',
    navigation: 'Navigation doesn’t follow you.',
    group: 'Buddies don’t see you move, and an SOS won’t reach you.',
  },
  prompts: {
    askBackgroundLocation: {
      title: 'Keep going in your pocket?',
      message:
        'Allow location “Always” or “All the time”, and Ridgetine keeps using it with the screen off or the app closed, only while you record, navigate or hunt with a group. Without it, once the screen is off:',
      confirm: 'Continue',
      cancel: 'Not now',
    },
    askNotifications: {
      title: 'Allow notifications?',
      message:
        'Notifications alert you to a buddy’s SOS and show when GPS is in use. Only an emergency makes a sound.',
      confirm: 'Continue',
      cancel: 'Not now',
    },
    backgroundLocationDenied: {
      title: 'Keep Ridgetine open',
      message:
        'Ridgetine may use your location only while it’s open. When the screen is off or you’re in another app:',
      confirm: 'Open settings',
      cancel: 'OK',
    },
    backgroundTrackingOff: {
      title: 'Keep Ridgetine open',
      message: 'Background tracking is off. When the screen is off or you’re in another app:',
      confirm: 'Turn on',
      cancel: 'OK',
    },
    notificationsDenied: {
      title: 'You could miss an SOS',
      message:
        'Notifications are off for Ridgetine, so a buddy’s SOS shows only while the app is open.',
      confirm: 'Open settings',
      cancel: 'OK',
    },
  },
  setting: {
    title: 'Background tracking',
    on: 'Recording, navigation and your group keep going with the screen off. This uses a lot of battery.',
    off: 'Recording, navigation and your group, SOS alerts included, stop when you leave the app or the screen is off.',
    permissionTitle: 'Allow location all the time',
    permissionMessage: 'Until you do, tracking works only while Ridgetine is open.',
  },
} as const;

export const gpsSource = {
  title: 'GPS source',
  summary: 'This device, or a Bluetooth receiver once it’s paired.',
  status: 'Live status',
  receiving: 'Receiving a position',
  accuracy: 'accuracy',
  fixAge: 'since last fix',
  elevation: 'elevation',
  lastPosition: 'Last known position',
  pairing: 'Use a Bluetooth receiver',
  steps: {
    pair: {
      title: 'Pair it',
      ios: 'Turn the receiver on and pair it in Settings › Bluetooth. It must be made for iPhone or iPad.',
      android: 'Turn the receiver on and pair it in your device’s Bluetooth settings.',
    },
    select: {
      title: 'Make it the location source',
      ios: 'Your device switches to the receiver by itself once it’s connected.',
      android:
        'Connect it in the receiver’s own app, then pick that app under Developer options › Select mock location app.',
    },
    verify: {
      title: 'Check it under open sky',
      ios: 'The accuracy above should improve within a minute or two.',
      android: 'The accuracy above should match what the receiver’s app shows.',
    },
  },
  deviceFallback: 'Disconnect the receiver to go back to this device’s own GPS.',
} as const;

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  deleteNamed: 'Delete {{name}}',
  deleteTitle: 'Delete “{{name}}”?',
  done: 'Done',
  edit: 'Edit',
  here: 'Here',
  name: 'Name',
  navigate: 'Navigate',
  rename: 'Rename',
  retry: 'Try again',
  save: 'Save',
  saveFailed: 'Couldn’t save. Free up some storage on this device and try again.',
  toCenter: '{{compassPoint}} to center',
  subscriberOnly: 'Needs a subscription',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your points, tracks and charts are still on this device.',
  },
  tabs: {
    Map: 'Map',
    Points: 'Points',
    RoutesAndTracks: 'Routes & Tracks',
    Buddies: 'Buddies',
    Settings: 'Settings',
  },
} as const;

export const validation = {
  nameRequired: 'Enter a name.',
  nameTooLong: 'Keep the name to 60 characters or fewer.',
} as const;

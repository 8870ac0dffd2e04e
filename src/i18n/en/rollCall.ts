export const stand = {
  checkIn: 'I’m on this stand',
  choose: 'Check in to a stand',
  chooseHint: 'So that no one walks to your tree.',
  needsSharing: 'Share your location to check in.',
  noStands: 'You have no stands yet. Mark a point and choose the category Stand.',
  on: 'On {{name}}',
  own: 'You’re on {{name}}',
  stored: 'Buddies see it until {{time}}.',
  queued: 'Not sent yet. It goes out when you have signal.',
  leave: 'Leave',
  leaveQueued: 'Buddies see your last stand until you have signal.',
  occupied: '{{name}} is on this stand',
  checkedIn: 'Checked in {{age}} ago',
  refused: 'Your check-in wasn’t saved. Check that you aren’t hidden on another device.',
} as const;

export const rollCall = {
  set: 'Set a return time',
  setHint: 'Alerts buddies if late.',
  backBy: 'Back by {{time}}',
  checkOut: 'I’m out',
  checkedOut: 'You’re out',
  checkOutPending: 'Buddies don’t know you’re\u00a0out',
  checkedOutHint: 'Tap to set your next return time.',
  inGroup: 'In “{{name}}”.',
  stored: 'The server has it. Buddies get an alert if you’re late.',
  passed: 'This time has passed, so your buddies get an alert.',
  queued: 'Not sent yet. No one gets an alert until the server has it.',
  queuedCheckOut: 'Not sent yet. It goes out when you have signal.',
  queuedOverStored: 'Not sent yet. Your buddies still get an alert after {{time}}.',
  refused: 'The server refused your return time. Check your phone’s date and set it again.',
  signOutWarning:
    'Your return time stays on the server. Tap “I’m out” first, or buddies get an alert.',
  picker: {
    title: 'When will you be back?',
    remaining: 'in {{duration}}',
    hourEarlier: '1 hour earlier',
    hourLater: '1 hour later',
    stepEarlier: '15 min earlier',
    stepLater: '15 min later',
    hour: '1 hour',
    step: '15 min',
    hint: 'You get a reminder 15 minutes before. If you don’t tap “I’m out” in time, your buddies get an alert and an email, even if your phone is dead.',
    positionHint: 'You aren’t sharing, so the alert won’t say where you are.',
    confirm: 'Set return time',
    clear: 'Remove return time',
  },
  stopSharing: {
    title: 'Stop sharing your location?',
    message: 'This turns on Hide. You still get your buddies’ SOS and overdue alerts.',
    confirm: 'Stop sharing',
    cancel: 'Keep sharing',
  },
  returnReminder: {
    title: 'Back by {{time}}',
    body: 'Tap “I’m out” or set a later time, or your buddies get an alert in 15 minutes.',
  },
  returnMissed: {
    title: 'You were due back at {{time}}',
    body: 'Your buddies may be looking for you. Find signal, then tap “I’m out” or set a later time.',
  },
  you: 'You',
  statuses: { inWoods: 'In the woods', out: 'Out', unknown: 'No word' },
  outSince: 'Out since {{time}}',
  overdueSince: 'Overdue since {{time}}',
} as const;

export const overdue = {
  own: {
    title: 'You’re overdue',
    details: 'Due back {{time}} · buddies alerted',
    notification:
      'You were due back at {{time}}, and your buddies were alerted. Tap “I’m out” or set a later time.',
  },
  buddy: {
    title: '{{name}} is overdue',
    details: 'Due back {{time}}',
    notification: 'Due back at {{time}}. Open Ridgetine for the last shared position.',
  },
  lastSeen: 'last seen {{age}} ago',
  noPosition: 'no shared position',
  more: '{{count}} more overdue',
} as const;

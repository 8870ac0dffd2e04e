export type CheckName =
  | 'charts'
  | 'subscription'
  | 'location'
  | 'background'
  | 'notifications'
  | 'battery'
  | 'storage'
  | 'account'
  | 'email'
  | 'visibility';

export type CheckStatus = 'failed' | 'pending' | 'passed' | 'notApplicable';

const STATUSES_BY_OUTCOME = {
  checking: 'pending',
  endDateMissing: 'pending',
  chartDownloading: 'pending',
  reminderScheduled: 'pending',
  chartsNotNeeded: 'notApplicable',
  batteryUnknown: 'notApplicable',
  accountRequired: 'notApplicable',
  groupRequired: 'notApplicable',
  chartsReady: 'passed',
  subscriptionLasts: 'passed',
  allowanceLasts: 'passed',
  locationGranted: 'passed',
  backgroundGranted: 'passed',
  notificationsGranted: 'passed',
  batteryCharged: 'passed',
  batteryCharging: 'passed',
  storageSufficient: 'passed',
  signedIn: 'passed',
  emailConfirmed: 'passed',
  visible: 'passed',
} as const satisfies Record<string, CheckStatus>;

const FIXES_BY_FAILURE = {
  chartsMissing: 'downloadChart',
  chartIncomplete: 'resumeChart',
  notSubscribed: 'subscribe',
  renewalDuringTrip: 'scheduleReminder',
  renewalUnconfirmed: 'checkAgain',
  locationUndetermined: 'requestLocation',
  locationDenied: 'openSettings',
  locationApproximate: 'openSettings',
  locationServicesOff: 'openSettings',
  backgroundTrackingOff: 'enableBackgroundTracking',
  backgroundUndetermined: 'requestBackgroundLocation',
  backgroundDenied: 'openSettings',
  notificationsUndetermined: 'requestNotifications',
  notificationsDenied: 'openSettings',
  batteryLow: 'checkAgain',
  storageLow: 'openCharts',
  signedOut: 'signIn',
  emailUnconfirmed: 'confirmEmail',
  notSharing: 'startSharing',
  hidden: 'unhide',
  sharingUnconfirmed: 'openBuddies',
} as const;

type Failure = keyof typeof FIXES_BY_FAILURE;
export type Outcome = keyof typeof STATUSES_BY_OUTCOME | Failure;
export type FixName = (typeof FIXES_BY_FAILURE)[Failure];

export interface CheckResult {
  check: CheckName;
  outcome: Outcome;
  /** Formatted values for the outcome's text. */
  values?: Record<string, string | number>;
}

function isFailure(outcome: Outcome): outcome is Failure {
  return outcome in FIXES_BY_FAILURE;
}

export function getStatus(outcome: Outcome): CheckStatus {
  return isFailure(outcome) ? 'failed' : STATUSES_BY_OUTCOME[outcome];
}

export function getFix(outcome: Outcome): FixName | null {
  return isFailure(outcome) ? FIXES_BY_FAILURE[outcome] : null;
}

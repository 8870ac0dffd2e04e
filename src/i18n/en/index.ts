export { common, validation } from './common';
export { location } from './location';
export { map } from './map';
export { mapCredits } from './mapCredits';
export { onboarding } from './onboarding';
export { paywall } from './paywall';
export { points } from './points';
export { settings } from './settings';

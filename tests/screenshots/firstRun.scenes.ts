import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import { openTab, openTool, press } from './support/steps';

test('first run', async ({ openPhone }) => {
  const phone = await openPhone({ scenario: 'fresh' });
  await captureScenes(phone, [
    { name: 'introduction-firstRun', variants: 'all', steps: [] },
    { name: 'map-firstRun', variants: 'portrait', steps: [press('Skip for now')] },
    { name: 'map-noGps', steps: [() => phone.setPermissions({ location: 'denied' })] },
    { name: 'layers-locked', steps: [press('Map layers')] },
    { name: 'sunAndMoon-noGps', steps: [press('Close'), openTool('Sun and moon')] },
    { name: 'points-empty', variants: 'all', steps: [press('Back'), openTab('Points')] },
    { name: 'routes-empty', steps: [openTab('Routes & Tracks')] },
    { name: 'tracks-empty', steps: [press('Tracks', 'radio')] },
    { name: 'buddies-signedOut', steps: [openTab('Buddies')] },
    { name: 'settings-signedOut', steps: [openTab('Settings')] },
    { name: 'tripCheck-locked', steps: [press(/^Trip check/)] },
    { name: 'gpsSource-noGps', steps: [press('Back'), press(/^GPS source/)] },
    { name: 'export-empty', steps: [press('Back'), press(/^Export everything/)] },
    {
      name: 'paywall-loading',
      steps: [
        press('Close'),
        () => phone.setBillingBehavior('neverAnswer'),
        press(/^Subscription/),
      ],
    },
    {
      name: 'paywall-error',
      steps: [press('Close'), () => phone.setBillingBehavior('fail'), press(/^Subscription/)],
    },
    {
      name: 'paywall-content',
      variants: 'all',
      steps: [() => phone.setBillingBehavior('succeed'), press('Try again')],
    },
    {
      name: 'paywall-purchaseFailed',
      variants: 'all',
      steps: [() => phone.setBillingBehavior('fail'), press('Subscribe')],
    },
  ]);
});

import { DAY_MS } from '../../src/utils/formatTime';
import { captureScenes } from './support/captureScenes';
import { test } from './support/party';
import {
  blockRequests,
  fillField,
  openTab,
  press,
  savePoint,
  setOnline,
  showText,
  unblockRequests,
} from './support/steps';

test('trip check and shared plans', ({ party: { phone } }) =>
  captureScenes(phone, [
    {
      name: 'plans-loading',
      steps: [
        openTab('Buddies'),
        blockRequests(/\/plans$/, 'neverAnswer'),
        // Only a list that was never received shows as loading.
        ({ page }) =>
          page.evaluate(() => window.preview.stores.plans.setState({ plansByGroupId: {} })),
        press(/^Shared plans/),
        showText('Loading plans…'),
      ],
    },
    {
      name: 'plans-empty',
      steps: [press('Back'), unblockRequests, press(/^Shared plans/), showText('No plans yet')],
    },
    {
      name: 'sharePlan-content',
      variants: 'all',
      steps: [
        press('Share a plan'),
        fillField('Plan name', 'Opening morning'),
        press(/Aspen stand/, 'checkbox'),
        press(/Truck/, 'checkbox'),
      ],
    },
    { name: 'sharePlan-noMatches', steps: [fillField('Search your spots', 'wallow')] },
    { name: 'plans-content', steps: [press('Share 2 items'), showText(/^Yours/)] },
    {
      name: 'plan-content',
      variants: 'portrait',
      steps: [press(/^Opening morning/), showText('Preview on the map')],
    },
    { name: 'planMap-content', variants: 'all', steps: [press('Preview on the map')] },
    {
      name: 'plan-loading',
      steps: [
        press('Back'),
        press('Back'),
        blockRequests(/\/plans\/./, 'neverAnswer'),
        press(/^Opening morning/),
      ],
    },
    { name: 'plan-unreachable', steps: [showText('Couldn’t open this plan')] },
    {
      name: 'plans-unreachable',
      steps: [
        press('Back'),
        press('Back'),
        blockRequests(/\/plans$/),
        press(/^Shared plans/),
        showText(/^Can’t reach/),
      ],
    },
    { name: 'plans-offline', steps: [unblockRequests, setOnline(false)] },
    {
      name: 'tripCheck-content',
      variants: 'all',
      steps: [
        setOnline(true),
        press('Back'),
        savePoint('Texas lease', { lat: 31, lon: -99 }),
        openTab('Settings'),
        press(/^Trip check/),
        press('7 days', 'radio'),
      ],
    },
    {
      name: 'tripCheck-renewal',
      steps: [
        ({ page }) =>
          page.evaluate(delayMs => {
            const { billing, clock } = window.preview.services;
            billing.grantSubscription('monthly', clock.getTimeMs() + delayMs);
          }, DAY_MS),
        showText('Remind me to find signal'),
      ],
    },
    {
      name: 'tripCheck-reminder',
      steps: [press('Remind me to find signal'), showText(/^Silent reminder set/)],
    },
    { name: 'tripDestination-content', steps: [press(/^Where are you going/)] },
  ]));

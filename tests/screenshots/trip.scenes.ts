import { captureScenes } from './support/captureScenes';
import { test } from './support/party';
import { fillField, openTab, press, savePoint, setOnline, showText } from './support/steps';

test('trip check and shared plans', ({ party: { phone } }) =>
  captureScenes(phone, [
    {
      name: 'plans-empty',
      steps: [openTab('Buddies'), press(/^Shared plans/), showText('No plans yet')],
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
    { name: 'plans-content', steps: [press('Share 2 items'), showText(/^Yours/)] },
    {
      name: 'plan-content',
      variants: 'portrait',
      steps: [press(/^Opening morning/), showText('Preview on the map')],
    },
    { name: 'planMap-content', steps: [press('Preview on the map')] },
    { name: 'plans-offline', steps: [press('Back'), press('Back'), setOnline(false)] },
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
    { name: 'tripDestination-content', steps: [press(/^Where are you going/)] },
  ]));

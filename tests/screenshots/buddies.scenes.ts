import { captureScenes } from './support/captureScenes';
import { test } from './support/party';
import {
  callAction,
  centerMap,
  offsetFromCenter,
  openTab,
  press,
  setOnline,
  showText,
} from './support/steps';

test('buddies and SOS', ({ party: { phone, groupId, buddies } }) =>
  captureScenes(phone, [
    { name: 'buddies-content', variants: 'all', steps: [openTab('Buddies')] },
    { name: 'groups-content', variants: 'portrait', steps: [press(/^Manage groups/)] },
    { name: 'map-buddy', variants: 'portrait', steps: [press('Back'), press(/Jo Rivera/)] },
    {
      name: 'buddies-hidden',
      steps: [press('Close'), openTab('Buddies'), press(/^Hide my location/, 'switch')],
    },
    { name: 'sos-ready', variants: 'all', steps: [openTab('Map'), press('SOS')] },
    {
      name: 'sos-offline',
      variants: 'portrait',
      steps: [setOnline(false), callAction('sos', 'sendSos')],
    },
    { name: 'sos-delivered', steps: [setOnline(true), showText('Reached the server')] },
    { name: 'map-ownSos', steps: [press('Close')] },
    {
      name: 'map-buddySos',
      variants: 'all',
      steps: [
        callAction('sos', 'cancelSos'),
        () =>
          buddies[2]!.callApi(api =>
            api.POST('/groups/{groupId}/sos', {
              params: { path: { groupId } },
              body: { ...offsetFromCenter(165, 450), accuracyM: 6 },
            }),
          ),
        showText(/needs help/),
      ],
    },
    { name: 'navigation-sos', variants: 'portrait', steps: [press('On my way')] },
    {
      name: 'buddies-offline',
      variants: 'portrait',
      steps: [setOnline(false), () => phone.skipTime(480_000), openTab('Buddies')],
    },
    { name: 'map-staleBuddies', steps: [openTab('Map'), press('End'), centerMap(13.5)] },
  ]));

import { createGroup } from '../../dev/demo/apiUsers';
import { startPublishing } from '../../dev/demo/walkingBuddy';
import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import {
  callAction,
  centerMap,
  fillField,
  offsetFromCenter,
  openTab,
  openTool,
  press,
  pressMap,
  savePoint,
  showText,
} from './support/steps';

/** Five within 20 yards of the hunter, and a line of three at 100-yard intervals. */
const POSITIONS_BY_NAME = {
  'Jo Rivera': offsetFromCenter(20, 8),
  'Max Keller': offsetFromCenter(100, 14),
  'Sam Okafor': offsetFromCenter(170, 6),
  'Ann Lee': offsetFromCenter(250, 17),
  'Ben Ito': offsetFromCenter(310, 11),
  'Cal Dunn': offsetFromCenter(330, 620),
  'Dee Frost': offsetFromCenter(338, 640),
  'Eli Gray': offsetFromCenter(346, 660),
};

test('overlapping markers', async ({ createAccount, openPhone }) => {
  const hunter = await createAccount('Alex Moss');
  const buddies = await Promise.all(
    Object.keys(POSITIONS_BY_NAME).map(name => createAccount(name)),
  );
  const { id: groupId } = await createGroup('Saturday drive', hunter, buddies);
  for (const [index, position] of Object.values(POSITIONS_BY_NAME).entries()) {
    await buddies[index]!.callApi(api => api.PUT('/sharing', { body: { groupId } }));
    startPublishing(buddies[index]!, groupId, [position]);
  }
  const phone = await openPhone({ email: hunter.email });
  await captureScenes(phone, [
    {
      name: 'map-cluster',
      steps: [
        savePoint('Ridge stand', offsetFromCenter(200, 260)),
        showText('8 of 8 visible'),
        centerMap(13.5),
      ],
    },
    { name: 'map-clusterCard', variants: 'all', steps: [pressMap(0, 0), showText('5 buddies')] },
    {
      name: 'map-clusterZoomedIn',
      steps: [
        press('Close'),
        callAction('map', 'moveCamera', { center: offsetFromCenter(0, 0), zoom: 18 }),
        ({ map }) => map.waitUntilIdle(),
      ],
    },
    {
      name: 'planMap-routeAndArea',
      variants: 'all',
      steps: [
        centerMap(13),
        openTool('Draw an area'),
        showText(/^Tap the map at/),
        ...[0, 90, 180, 270].map(bearingDeg => pressMap(bearingDeg, 600)),
        press('Name and save'),
        fillField('Name', 'Schultz lease'),
        press('Save'),
        press('Close'),
        centerMap(13),
        openTool('Build a route'),
        press('Snap to trail', 'checkbox'),
        pressMap(315, 900),
        pressMap(0, 900),
        pressMap(45, 900),
        press('Save'),
        openTab('Buddies'),
        press(/^Shared plans/),
        press('Share a plan'),
        fillField('Plan name', 'Opening morning'),
        press(/^Pick all/),
        press('Share 3 items'),
        press(/^Opening morning/),
        press('Preview on the map'),
      ],
    },
    {
      name: 'map-sosNearby',
      steps: [
        press('Back'),
        press('Back'),
        press('Back'),
        () =>
          buddies[2]!.callApi(api =>
            api.POST('/groups/{groupId}/sos', {
              params: { path: { groupId } },
              body: { ...POSITIONS_BY_NAME['Sam Okafor'], accuracyM: 6 },
            }),
          ),
        press(/needs help/),
        press('Close'),
        centerMap(15.5),
      ],
    },
  ]);
});

test('a point being added', async ({ openPhone }) =>
  captureScenes(await openPhone(), [
    {
      name: 'pointForm-longPress',
      variants: 'all',
      steps: [
        centerMap(13.5),
        ({ map }) => map.longPress(offsetFromCenter(320, 400)),
        showText('New point'),
      ],
    },
  ]));

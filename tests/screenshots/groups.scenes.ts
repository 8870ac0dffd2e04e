import { createGroup } from '../../dev/demo/apiUsers';
import { startWalkingBuddy } from '../../dev/demo/walkingBuddy';
import { test } from '../e2e/support/fixtures';
import { captureScenes } from './support/captureScenes';
import {
  blockRequests,
  callAction,
  LONG_NAME,
  offsetFromCenter,
  openTab,
  press,
  setOnline,
  showText,
  unblockRequests,
} from './support/steps';

const LONG_MEMBER_NAME = 'Bartholomew Montgomery Fitzgerald-Vanderbilt the Third, Esq.';
const FIRST_NAMES =
  'Carla Dev Erin Frank Gus Hana Ivan Jo Kim Lou Max Nora Otis Pat Ray Sam Tess Uma Vic Wes Zoe';
const OTHER_MEMBER_NAMES = [
  'Ben Ortiz',
  'Ben Meyer',
  ...FIRST_NAMES.split(' ').map(firstName => `${firstName} Young`),
];

test('a full group with long names', async ({ createAccount, openPhone }) => {
  const hunter = await createAccount('Alex Hart');
  const buddies = await Promise.all([LONG_MEMBER_NAME, ...OTHER_MEMBER_NAMES].map(createAccount));
  const { id: groupId } = await createGroup(LONG_NAME, hunter, buddies);
  for (const [index, buddy] of buddies.slice(0, 2).entries()) {
    await buddy.callApi(api => api.PUT('/sharing', { body: { groupId } }));
    startWalkingBuddy(buddy, groupId, offsetFromCenter(index * 180, 600));
  }
  await captureScenes(await openPhone({ scenario: 'demo', email: hunter.email }), [
    {
      name: 'buddies-fullGroup',
      variants: 'all',
      steps: [openTab('Buddies'), showText(/25 of 25/)],
    },
    { name: 'buddies-longName', variants: 'portrait', steps: [showText('Carla Young')] },
    {
      name: 'buddies-deadlineQueued',
      variants: 'portrait',
      steps: [setOnline(false), press(/^Set a return time/), press('Set return time')],
    },
    {
      name: 'buddies-checkOutQueued',
      variants: 'all',
      steps: [
        setOnline(true),
        showText(/^The server has it/),
        setOnline(false),
        press('I’m out'),
        press('Keep sharing'),
        showText('Buddies don’t know you’re out'),
      ],
    },
    {
      name: 'groups-fullGroup',
      variants: 'all',
      steps: [setOnline(true), showText('You’re out'), press(/^Manage groups/)],
    },
    { name: 'groups-remove', variants: 'portrait', steps: [press(`Remove ${LONG_MEMBER_NAME}`)] },
    {
      name: 'groups-unreachable',
      steps: [blockRequests(/\/members\//), press('Remove'), showText(/^Can’t reach/)],
    },
    {
      name: 'buddies-disconnected',
      steps: [
        unblockRequests,
        press('Cancel'),
        press('Back'),
        callAction('sharing', 'disconnect'),
        showText('You’re disconnected'),
      ],
    },
    { name: 'sos-longName', variants: 'portrait', steps: [openTab('Map'), press('SOS')] },
    {
      name: 'sos-noGps',
      steps: [
        phone => phone.setPermissions({ location: 'denied' }),
        phone => phone.restartApp(),
        press('SOS'),
        showText(/^No GPS position yet/),
      ],
    },
    { name: 'buddies-noGps', steps: [press('Close'), openTab('Buddies')] },
  ]);
});

test('an account whose groups do not load', async ({ createAccount, openPhone }) => {
  const { email } = await createAccount('Alex Hart');
  await captureScenes(await openPhone({ email }), [
    {
      name: 'buddies-loading',
      steps: [
        blockRequests(/\/groups$/, 'neverAnswer'),
        phone => phone.restartApp(),
        openTab('Buddies'),
        showText('Loading your groups'),
      ],
    },
    { name: 'buddies-unreachable', steps: [showText(/^Can’t reach/)] },
  ]);
});

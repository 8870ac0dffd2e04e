import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/demo/demoAccounts';
import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { startWalkingBuddy } from '../../dev/demo/walkingBuddy';
import { projectCoordinate } from '../../src/utils/geodesy';
import { expect, test } from './support/fixtures';
import {
  advanceToHour,
  allowBackgroundUse,
  expectText,
  fillField,
  holdSosButton,
  markParking,
  openTool,
  runStep,
  selectOption,
} from './support/huntSteps';
import type { Phone } from './support/Phone';

const TRUCK = DEMO_CENTER;
const LEADER_STAND = projectCoordinate(TRUCK, 20, 250);
const DRIVE_START = projectCoordinate(TRUCK, 300, 300);
const SOS_POSITION = projectCoordinate(DRIVE_START, 0, 200);
const OTHER_NAMES = ['Jo Rivera', 'Max Okafor', 'Sam Whitefeather', 'Dale Kowalski'];

async function openBeforeDawn(phone: Phone) {
  await phone.pressButton('Allow location');
  await advanceToHour(phone, 4);
  await expectText(phone, /^Light \d/);
}

async function register(phone: Phone, displayName: string) {
  await phone.openTab('Buddies');
  await phone.pressButton('Sign in');
  await phone.pressButton(/Create an account/);
  await fillField(phone, 'Your name', displayName);
  await fillField(phone, 'Email', `${randomUUID()}@example.com`);
  await fillField(phone, 'Password', TEST_PASSWORD);
  await phone.pressButton('Create account');
}

async function countBuddyMarkers({ map }: Phone) {
  const features = await map.getRenderedFeatures('buddies');
  return new Set(features.map(({ properties }) => properties.id)).size;
}

test('a six-person deer drive before dawn, with a lost signal and an SOS', async ({
  createAccount,
  openPhone,
}) => {
  test.slow();
  const ann = await openPhone({ scenario: 'fresh' });
  let joinCode = '';

  await runStep('Ann opens the app at 4 AM', [ann], () => openBeforeDawn(ann));

  await runStep('Ann subscribes and creates the group', [ann], async () => {
    await register(ann, 'Ann Lee');
    await ann.pressButton('Create a group');
    await ann.pressButton('Subscribe');
    await fillField(ann, 'Group name', 'Saturday drive');
    await ann.pressButton('Create');
    await allowBackgroundUse(ann);
    await ann.pressButton('Start sharing');
    await ann.pressButton('I understand');
    await expectText(ann, 'Off. Your buddies can see you.');
    const codeButton = ann.page.getByRole('button', { name: /^Share the join code/ });
    joinCode = (await codeButton.innerText()).replace(/[^A-Z0-9]/g, '');
  });

  const ben = await openPhone({ scenario: 'fresh' });
  await runStep('Ben joins after a typo, subscribes and shares', [ben], async () => {
    await openBeforeDawn(ben);
    await register(ben, 'Ben Ito');
    await ben.pressButton('Join with a code');
    await fillField(ben, 'Join code', `${joinCode.slice(1)}O`);
    await ben.pressButton('Join');
    await expectText(ben, /^Codes never contain/);
    await fillField(ben, 'Join code', ` ${joinCode.toLowerCase()}`);
    await ben.pressButton('Join');
    await allowBackgroundUse(ben);
    await ben.pressButton('Start sharing');
    await ben.pressButton('Subscribe');
    await ben.pressButton('I understand');
    await expectText(ben, 'Off. Your buddies can see you.');
  });

  await runStep('four more hunters join', [ann], async () => {
    for (const [index, name] of OTHER_NAMES.entries()) {
      const user = await createAccount(name);
      const group = await user.callApi(api => api.POST('/groups/join', { body: { joinCode } }));
      await user.callApi(api => api.PUT('/sharing', { body: { groupId: group.id } }));
      startWalkingBuddy(user, group.id, projectCoordinate(TRUCK, 90 * index, 400));
    }
    await expectText(ann, 'Live · 6 of 25 members');
  });

  await runStep('Ann marks the truck in night mode', [ann], async () => {
    await ann.openTab('Map');
    await ann.pressButton('Night mode');
    await ann.pressButton('Map layers');
    await selectOption(ann, /^Topo/);
    await markParking(ann, 'Truck');
  });

  await runStep('the party spreads out', [ann], async () => {
    await ann.pressButton('Record track');
    await ann.pressButton('Start recording');
    await ann.walk([LEADER_STAND]);
    await ann.pressButton('Close');
    await ben.openTab('Map');
    await ben.walk([DRIVE_START]);
    await ann.page.evaluate(
      center => window.preview.stores.map.getState().moveCamera({ center, zoom: 12.5 }),
      TRUCK,
    );
    await expectText(ann, '5 of 5 visible');
    await expect.poll(() => countBuddyMarkers(ann)).toBe(5);
  });

  await runStep('Ben loses the signal', [ben, ann], async () => {
    await ben.setOnline(false);
    await ben.walk([SOS_POSITION]);
    await expectText(ben, 'Sharing · offline');
    await ann.openTab('Buddies');
    await expect(ann.page.getByRole('button', { name: /^Ben Ito/ })).toContainText(
      /ago · Phone not connected/,
    );
  });

  await runStep('Ben sends an SOS with no signal', [ben], async () => {
    await ben.pressButton('SOS');
    await holdSosButton(ben);
    await expectText(ben, 'Not sent yet');
    await expectText(ben, SOS_POSITION.lat.toFixed(5));
  });

  await runStep('the signal returns and the SOS arrives', [ben, ann], async () => {
    await ben.setOnline(true);
    await expectText(ben, 'Reached the server');
    await ann.pressButton(/^Ben Ito needs help/);
    await expectText(ann, SOS_POSITION.lat.toFixed(5));
    expect(await ann.getNotifications()).toMatchObject([{ priority: 'alert' }]);
  });

  await runStep('Ann goes to Ben', [ann, ben], async () => {
    await ann.pressButton('On my way');
    await expectText(ben, 'Seen by Ann · Ann is on the way');
    await ann.walk([SOS_POSITION]);
    await expectText(ann, /^\d\s+yd$/);
  });

  await runStep('Ben ends the SOS', [ann], async () => {
    await ben.pressButton('I’m safe, end the SOS');
    await ben.pressButton('End SOS');
    await expect(ann.page.getByText('Ben Ito needs help')).toBeHidden();
    await expect(ann.page.getByRole('button', { name: 'End', exact: true })).toBeHidden();
  });

  await runStep('Ann returns to the truck and hides', [ann, ben], async () => {
    await openTool(ann, 'Back to Truck');
    await ann.walk([TRUCK]);
    await expectText(ann, 'Arrived');
    await ann.pressButton(/Hide my location/);
    await ben.pressButton('Close');
    await expectText(ben, '4 of 5 visible');
  });
});

import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/formatTime';
import { createMember, createPosition } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { ORIGIN } from '../support/records';
import { fillField, openTab, pressButton, runAndSettle } from '../support/renderApp';
import { Refusal } from '../support/scriptedServer';

function findText(text: string | RegExp) {
  return screen.findByText(text);
}

test('a buddy has a marker with initials, name and age, and a row with distance and direction', async () => {
  const { server, advanceSeconds, broadcast, getFeatures } = await launchBuddyApp();
  await advanceSeconds(1, {});

  await broadcast('position', createPosition(server.getTimeMs() - 12_000));
  await openTab('Buddies');

  expect(getFeatures('buddies')).toMatchObject([
    { properties: { initials: 'JR', label: 'Jo · 12 s', isStale: false } },
  ]);
  expect(await screen.findByRole('button', { name: /Jo Ruiz/ })).toHaveTextContent(
    /12 s ago0\.6 mi.*N/,
  );
});

test('a marker gives the whole name when another buddy has the same first name', async () => {
  const { server, broadcast, getFeatures } = await launchBuddyApp({
    prepareServer: ({ members }) => members.push(createMember('kim', 'Jo Kim')),
  });

  await broadcast('position', createPosition(server.getTimeMs()));

  expect(getFeatures('buddies')[0]!.properties!.label).toMatch(/^Jo Ruiz · /);
});

test('a position that was queued for 20 minutes shows as 20 minutes old, and grey', async () => {
  const { server, broadcast, getFeatures } = await launchBuddyApp();

  await broadcast('position', createPosition(server.getTimeMs() - 20 * MINUTE_MS));
  await openTab('Buddies');

  expect(getFeatures('buddies')).toMatchObject([{ properties: { isStale: true } }]);
  expect(await findText('Last seen 20 min ago')).toBeOnTheScreen();
});

test('a marker turns grey once its position is over 5 minutes old, and not before', async () => {
  const { server, advanceSeconds, broadcast, getFeatures } = await launchBuddyApp();

  await broadcast('position', createPosition(server.getTimeMs() - 5 * MINUTE_MS));
  expect(getFeatures('buddies')).toMatchObject([{ properties: { isStale: false } }]);

  await advanceSeconds(5);
  expect(getFeatures('buddies')).toMatchObject([{ properties: { isStale: true } }]);
});

test('the visible count drops a buddy whose position turns stale', async () => {
  const { server, advanceSeconds, broadcast } = await launchBuddyApp();
  await broadcast('position', createPosition(server.getTimeMs() - 5 * MINUTE_MS));
  expect(screen.getByText('1 of 1 visible')).toBeOnTheScreen();

  await advanceSeconds(5);

  expect(screen.getByText('0 of 1 visible')).toBeOnTheScreen();
});

test('a buddy who updates every 60 s is never greyed', async () => {
  const { server, advanceSeconds, broadcast, getFeatures } = await launchBuddyApp();

  for (let minute = 0; minute < 10; minute++) {
    await broadcast('position', createPosition(server.getTimeMs()));
    await advanceSeconds(60);
    expect(getFeatures('buddies')).toMatchObject([{ properties: { isStale: false } }]);
  }
});

test('a buddy who hides loses the marker, and stays in the count and the list', async () => {
  const { server, broadcast, getFeatures } = await launchBuddyApp();
  await broadcast('position', createPosition(server.getTimeMs()));

  await broadcast('hidden', { userId: 'jo', hidden: true });

  expect(getFeatures('buddies')).toEqual([]);
  expect(await findText('0 of 1 visible')).toBeOnTheScreen();
  await openTab('Buddies');
  expect(await findText('Location hidden')).toBeOnTheScreen();
});

test('with 24 buddies, a fix neither rebuilds their markers nor writes to the database', async () => {
  const { phone, getFeatures } = await launchBuddyApp({
    stage: 'sharing',
    prepareServer(server) {
      const position = createPosition(server.getTimeMs());
      server.members = Array.from({ length: 24 }, (_, index) =>
        createMember(`buddy-${index}`, 'Jo', { position }),
      );
    },
  });
  await runAndSettle(() => phone.services.location.emitFix(ORIGIN));
  const features = getFeatures('buddies');
  const runStatement = jest.spyOn(phone.services.database, 'runStatement');

  await runAndSettle(() => phone.emitFix(ORIGIN));

  expect(features.filter(({ properties }) => properties?.hasDisc)).toHaveLength(24);
  expect(getFeatures('buddies')).toBe(features);
  expect(runStatement).not.toHaveBeenCalled();
});

test('a silent buddy is told apart from being offline', async () => {
  const { setOnline } = await launchBuddyApp({
    prepareServer: server => (server.members[1]!.online = false),
  });
  await openTab('Buddies');
  expect(await findText(/Phone not connected/)).toBeOnTheScreen();

  await setOnline(false);

  expect(await findText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.queryByText(/Phone not connected/)).toBeNull();
});

test('a server that takes over 10 s is reported as unreachable', async () => {
  const { advanceSeconds } = await launchBuddyApp({
    prepareServer: server => (server.isSocketStalled = true),
  });
  await openTab('Buddies');

  await advanceSeconds(10);

  expect(await findText('Can’t reach server, retrying')).toBeOnTheScreen();
});

test('tapping a buddy centers the map and offers to navigate', async () => {
  const { phone, server, broadcast } = await launchBuddyApp();
  await broadcast('position', createPosition(server.getTimeMs()));
  await openTab('Buddies');

  await pressButton(/Jo Ruiz/);
  expect(phone.mapRenderer.getMap().camera.center).toEqual({ lat: 45.009, lon: -110 });
  await pressButton('Navigate to Jo');

  expect(phone.stores.navigation.getState().session?.target).toMatchObject({
    type: 'buddy',
    id: 'jo',
  });
});

test('one tap on the map hides without a subscription, and is pending until acknowledged', async () => {
  const { setOnline } = await launchBuddyApp({ stage: 'sharing', isSubscriber: false });
  await setOnline(false);

  await pressButton(/Hide my location/);
  expect(await findText('Hide pending')).toBeOnTheScreen();

  await setOnline(true);
  expect(await findText('Hidden')).toBeOnTheScreen();
});

test('the safety notice comes before the first sharing only', async () => {
  const { server } = await launchBuddyApp();
  await openTab('Buddies');
  await pressButton('Start sharing');
  expect(await findText(/can’t tell you whether a shot is safe/)).toBeOnTheScreen();
  expect(server.listFrames('hidden')).toEqual([]);
  await pressButton('I understand');
  await pressButton(/Disconnect until the next hunt/);

  await pressButton('Start sharing');

  expect(screen.queryByText(/whether a shot is safe/)).toBeNull();
  expect(screen.getByLabelText('sharing your location')).toBeOnTheScreen();
});

test('starting to share opens the paywall for a free member', async () => {
  await launchBuddyApp({ isSubscriber: false });
  await openTab('Buddies');

  await pressButton('Start sharing');

  expect(await findText('Restore purchase')).toBeOnTheScreen();
});

test('a join code is read in any case and with spaces, and a full group is named as the cause', async () => {
  const { server } = await launchBuddyApp({ prepareServer: server => (server.groups = []) });
  server.handlers['POST /groups/join'] = () => new Refusal('group_full');
  await openTab('Buddies');

  await pressButton('Join with a code');
  await fillField('Join code', ' k7m 4qp');
  await pressButton('Join');

  expect(server.listRequestBodies('POST /groups/join')).toEqual([{ joinCode: 'K7M4QP' }]);
  expect(await findText(/This group is full/)).toBeOnTheScreen();
});

test('the join code is shared as an invitation', async () => {
  const { phone } = await launchBuddyApp();
  await openTab('Buddies');

  await pressButton(/Share the join code/);

  expect(phone.services.links.getSharedTexts()).toEqual([
    expect.stringMatching(/Elk camp.*K7M 4QP/),
  ]);
});

import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/formatTime';
import { createMember, GROUP, USER } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { addPoint, ORIGIN } from '../support/records';
import { launchApp, openTab, pressButton, pressByRole, runAndSettle } from '../support/renderApp';

async function launchOnStandCard() {
  const app = await launchBuddyApp({ stage: 'sharing' });
  await runAndSettle(() =>
    app.phone.stores.map.getState().setSelection({ kind: 'point', id: addPoint(app.phone).id }),
  );
  return app;
}

test('a stand’s card checks in', async () => {
  const { server } = await launchOnStandCard();

  await pressButton('I’m on this stand');

  expect(await screen.findByText('You’re on North stand')).toBeOnTheScreen();
  expect(server.listRequestBodies('PUT /groups/:id/stand')).toMatchObject([ORIGIN]);
});

test('a stand’s card warns of a buddy who is on the same tree', async () => {
  const { server, broadcast } = await launchOnStandCard();
  const at = new Date(server.getTimeMs()).toISOString();
  const stand = { name: 'Big oak', lat: 45.0001, lon: -110, at };

  await broadcast('presence', {
    group: GROUP,
    members: [{ ...createMember('jo', 'Jo Ruiz'), stand }],
  });

  expect(await screen.findByText('Jo is on this stand')).toBeOnTheScreen();
});

test('an offline check-out says that the server still has the deadline', async () => {
  const { setOnline } = await launchBuddyApp();
  await openTab('Buddies');
  await pressButton(/Set a return time/);
  await pressButton('Set return time');
  await setOnline(false);

  await pressButton('I’m out');

  expect(
    await screen.findByText(/Not sent yet. Your buddies still get an alert/),
  ).toBeOnTheScreen();
});

test('a missed return time moves “I’m out” above the buddy list', async () => {
  const { server, broadcast } = await launchBuddyApp();
  const returnDeadline = new Date(server.getTimeMs() - MINUTE_MS).toISOString();
  await openTab('Buddies');
  const getFirstLabel = () => screen.getAllByText(/^(I’m out|Jo Ruiz)$/)[0];
  expect(getFirstLabel()).toHaveTextContent('Jo Ruiz');

  await broadcast('presence', {
    group: GROUP,
    members: server.members.map(member =>
      member.userId === USER.id ? { ...member, returnDeadline, overdue: true } : member,
    ),
  });

  expect(getFirstLabel()).toHaveTextContent('I’m out');
});

test('the stand sheet leads to the map when there are no stands', async () => {
  await launchBuddyApp({ stage: 'sharing' });
  await openTab('Buddies');
  await pressButton(/^Check in to a stand/);

  await pressButton('Open the map');

  expect(screen.getByRole('button', { name: 'Map layers' })).toBeOnTheScreen();
});

test('the battery saver overrides Keep screen awake', async () => {
  const phone = await launchApp();
  await openTab('Settings');
  await pressByRole('switch', /Keep screen awake/);
  expect(phone.services.device.isKeptAwake()).toBe(true);

  await pressByRole('switch', /Battery saver/);

  expect(phone.services.device.isKeptAwake()).toBe(false);
});

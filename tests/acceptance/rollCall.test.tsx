import { screen } from '@testing-library/react-native';
import { createMember, GROUP } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { addPoint, ORIGIN } from '../support/records';
import { launchApp, openTab, pressButton, pressByRole, runAndSettle } from '../support/renderApp';

async function launchOnStandRow() {
  const app = await launchBuddyApp({ stage: 'sharing' });
  await runAndSettle(() =>
    app.phone.stores.map.getState().setSelection({ kind: 'point', id: addPoint(app.phone).id }),
  );
  return app;
}

test('a stand’s card checks in', async () => {
  const { server } = await launchOnStandRow();

  await pressButton('I’m on this stand');

  expect(await screen.findByText('You’re on North stand')).toBeOnTheScreen();
  expect(server.listRequestBodies('PUT /groups/:id/stand')).toMatchObject([ORIGIN]);
});

test('a stand’s card warns of a buddy who is on the same tree', async () => {
  const { server, broadcast } = await launchOnStandRow();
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

  expect(await screen.findByText(/Not sent yet. The server still has/)).toBeOnTheScreen();
});

test('the battery saver overrides Keep screen awake', async () => {
  const phone = await launchApp();
  await openTab('Settings');
  await pressByRole('switch', /Keep screen awake/);
  expect(phone.services.device.isKeptAwake()).toBe(true);

  await pressByRole('switch', /Battery saver/);

  expect(phone.services.device.isKeptAwake()).toBe(false);
});

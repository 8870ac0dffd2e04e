import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { projectCoordinate } from '../../src/utils/geodesy';
import { createAlert } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { addPoint, ORIGIN } from '../support/records';
import { pressButton, runAndSettle } from '../support/renderApp';

const ACTION_CONTROL_PATTERN = /^(Mark here|Record track|Tools)$/;

beforeAll(() => Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1.3 } }));

async function launchWithPointCard() {
  const app = await launchBuddyApp({ stage: 'sharing' });
  await runAndSettle(() => {
    app.phone.emitFix(ORIGIN);
    const { id } = addPoint(app.phone, { ...projectCoordinate(ORIGIN, 0, 500), notes: 'Old oak' });
    app.phone.stores.map.getState().setSelection({ kind: 'point', id });
  });
  return app;
}

test('a card shows its details only when expanded', async () => {
  await launchWithPointCard();
  expect(screen.queryByText('Old oak')).toBeNull();

  await pressButton('Show details');

  expect(screen.getByText('Old oak')).toBeOnTheScreen();
});

test('a card omits the bearing when the user stands on the point', async () => {
  const { phone } = await launchWithPointCard();

  await runAndSettle(() =>
    phone.stores.map.getState().setSelection({ kind: 'point', id: addPoint(phone, ORIGIN).id }),
  );

  expect(screen.getByText('Stand · Here')).toBeOnTheScreen();
});

test('hiding takes 1 tap while a card is open', async () => {
  const { server } = await launchWithPointCard();

  await pressButton(/Hide my location/);

  expect(server.listFrames('hidden')).toMatchObject([{ payload: { hidden: true } }]);
});

test('the SOS screen is 1 tap away while a card is open', async () => {
  await launchWithPointCard();

  await pressButton('SOS');

  expect(screen.getByText('Hold for SOS')).toBeOnTheScreen();
});

test('the navigation panel keeps the search box', async () => {
  await launchWithPointCard();

  await pressButton('Navigate');

  expect(screen.getByRole('button', { name: /^Search/ })).toBeOnTheScreen();
});

test('the card of a new mark leaves Mark, Record and Tools on the map', async () => {
  const { phone } = await launchBuddyApp();
  await runAndSettle(() => phone.emitFix(ORIGIN));

  await pressButton('Mark here');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: /^Mark/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: ACTION_CONTROL_PATTERN })).toHaveLength(3);
});

test('a poor accuracy shows while a card is open', async () => {
  const { phone } = await launchWithPointCard();

  await runAndSettle(() => phone.emitFix({ ...ORIGIN, accuracyM: 80 }));

  expect(screen.getByText('±262 ft')).toBeOnTheScreen();
});

test('navigation to an SOS leaves Mark, Record and Tools on the map', async () => {
  const { phone, server, broadcast } = await launchBuddyApp();
  await runAndSettle(() => phone.emitFix(ORIGIN));
  await broadcast('sos', createAlert(server.getTimeMs()));

  await pressButton('On my way');

  expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: ACTION_CONTROL_PATTERN })).toHaveLength(3);
});

test('a collapsed SOS card reports an unsent reply', async () => {
  const { phone, server, broadcast, setOnline } = await launchBuddyApp();
  await broadcast('sos', createAlert(server.getTimeMs()));
  await setOnline(false);

  await runAndSettle(() =>
    phone.stores.alerts.getState().setOnTheWay(phone.stores.sos.getState().buddyAlerts[0]!, true),
  );

  expect(screen.getByText('Your reply isn’t sent yet')).toBeOnTheScreen();
});

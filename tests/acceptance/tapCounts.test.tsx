import { fireEvent, screen } from '@testing-library/react-native';
import { projectCoordinate } from '../../src/utils/geodesy';
import { createAlert } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { addPoint, ORIGIN } from '../support/records';
import { pressButton, runAndSettle } from '../support/renderApp';
import { createWalk, emitPath } from '../support/walks';

const STAND = projectCoordinate(ORIGIN, 0, 1000);

/** A hunter who shares with a group and is navigating from the truck to a stand. */
async function launchOnTheWay() {
  const app = await launchBuddyApp({ stage: 'sharing' });
  const { navigation, settings } = app.phone.stores;
  await runAndSettle(() => {
    settings.getState().updateSettings({ hasSeenBatteryWarning: true, units: 'metric' });
    app.phone.emitFix(ORIGIN);
    addPoint(app.phone, { name: 'Truck', category: 'parking' });
    navigation.getState().startNavigation({ type: 'point', id: addPoint(app.phone, STAND).id });
  });
  return app;
}

async function launchWithRecording() {
  const { phone } = await launchOnTheWay();
  await runAndSettle(() => {
    phone.stores.recording.getState().startRecording();
    emitPath(phone, createWalk(ORIGIN, 0, 500));
  });
  return phone;
}

test('marking this spot takes 2 taps', async () => {
  const { phone } = await launchOnTheWay();

  await pressButton('Mark here');
  await pressButton('Save');

  expect(phone.stores.points.getState().points.at(-1)).toMatchObject({
    name: expect.stringMatching(/^Mark/),
    ...ORIGIN,
  });
});

test('starting a recording takes 1 tap, and leaves the navigation in view', async () => {
  const { phone } = await launchOnTheWay();

  await pressButton('Record track');

  expect(phone.stores.recording.getState().track?.state).toBe('recording');
  expect(screen.getByText('Navigating to')).toBeOnTheScreen();
});

test.each(['Open the recording', 'Tools'])(
  'backtracking the running track takes 2 taps, through "%s"',
  async buttonName => {
    await launchWithRecording();

    await pressButton(buttonName);
    await pressButton('Backtrack');

    expect(screen.getByText('Backtracking')).toBeOnTheScreen();
  },
);

test('backtracking a track that was saved at the stand takes 2 taps', async () => {
  const phone = await launchWithRecording();
  await runAndSettle(() => phone.stores.recording.getState().saveRecording('Walk in'));

  await pressButton('Tools');
  await pressButton('Backtrack Walk in');

  expect(screen.getByText('Backtracking')).toBeOnTheScreen();
});

test('from halfway back, backtracking leads home and not to the far end', async () => {
  const phone = await launchWithRecording();
  const farEnd = projectCoordinate(ORIGIN, 3, 500);
  await runAndSettle(() => emitPath(phone, createWalk(farEnd, 186, 200)));

  await pressButton('Open the recording');
  await pressButton('Backtrack');

  expect(phone.stores.navigation.getState().guidance!.destinationDistanceM).toBeCloseTo(300, -1);
});

test('navigating back to the parking point takes 2 taps', async () => {
  await launchOnTheWay();

  await pressButton('Tools');
  await pressButton('Back to Truck');

  expect(screen.getByRole('heading', { name: 'Truck' })).toBeOnTheScreen();
});

test.each([false, true])('hiding takes 1 tap (buddy’s SOS open: %s)', async hasAlert => {
  const { server, broadcast } = await launchOnTheWay();
  if (hasAlert) {
    await broadcast('sos', createAlert(server.getTimeMs()));
  }

  await pressButton(/Hide my location/);

  expect(server.listFrames('hidden')).toMatchObject([{ payload: { hidden: true } }]);
});

test('an SOS takes 1 tap and a hold', async () => {
  const { server } = await launchOnTheWay();

  await pressButton('SOS');
  await runAndSettle(() => fireEvent(screen.getByText('Hold for SOS'), 'longPress'));

  expect(server.alerts).toMatchObject([ORIGIN]);
});

test('the Tools sheet that an SOS closed stays closed on the way to it', async () => {
  const { server, broadcast } = await launchOnTheWay();
  await pressButton('Tools');
  await broadcast('sos', createAlert(server.getTimeMs()));

  await pressButton('On my way');

  expect(screen.queryByText('Ruler')).toBeNull();
});

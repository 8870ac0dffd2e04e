import { screen } from '@testing-library/react-native';
import { projectCoordinate } from '../../src/utils/geodesy';
import type { TestPhone } from '../support/createTestPhone';
import { ORIGIN } from '../support/records';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressByRole,
  pressDialogButton,
  relaunchApp,
  runAndSettle,
} from '../support/renderApp';
import { createWalk, emitPath } from '../support/walks';

async function recordNorthwardWalk(distanceM: number) {
  const phone = await launchApp({ isSubscriber: true });
  await runAndSettle(() => phone.stores.settings.getState().updateSettings({ units: 'metric' }));
  await pressButton('Record track');
  await pressButton('Start recording');
  const path = createWalk(ORIGIN, 0, distanceM).map((coordinate, index) => ({
    ...coordinate,
    elevationM: 2000 + index / 4,
  }));
  await runAndSettle(() => emitPath(phone, path));
  return phone;
}

async function saveAndListTrack() {
  await pressButton('Stop and save');
  await fillField('Name', 'Morning walk');
  await pressButton('Save');
  await openTab('Routes & Tracks');
  await pressByRole('radio', 'Tracks');
}

function getRecordedFeatures(phone: TestPhone) {
  return phone.mapRenderer.getMap().getFeatures('recording-tail');
}

test('acceptance 8: a 500 m walk is listed with its length, and Backtrack leads in reverse', async () => {
  await recordNorthwardWalk(500);
  await saveAndListTrack();
  expect(screen.getByRole('button', { name: 'Morning walk' })).toHaveTextContent(/(49\d|50\d) m/);
  await pressButton('Backtrack');
  expect(screen.getByText(/^180°/)).toBeOnTheScreen();
});

test('Backtrack works on the track being recorded', async () => {
  const phone = await recordNorthwardWalk(500);
  await pressButton('Backtrack');
  expect(screen.getByText(/^180°/)).toBeOnTheScreen();
  expect(phone.stores.recording.getState().track?.state).toBe('recording');
});

test('the battery warning appears only before the first recording', async () => {
  const phone = await recordNorthwardWalk(50);
  await pressButton('Discard recording');
  await pressDialogButton('Delete');
  await pressButton('Record track');
  expect(phone.stores.recording.getState().track?.state).toBe('recording');
});

test('after a kill the map offers to resume', async () => {
  const phone = await recordNorthwardWalk(100);
  await relaunchApp(phone);
  expect(screen.getByText('Recording paused')).toBeOnTheScreen();
  await pressButton('Resume');
  expect(phone.stores.recording.getState().track?.state).toBe('recording');
});

test('ten minutes without a fix are drawn as a gap, and the hunter is told', async () => {
  const phone = await recordNorthwardWalk(100);
  await runAndSettle(() => phone.emitFix(projectCoordinate(ORIGIN, 0, 800), 600_000));
  expect(getRecordedFeatures(phone).filter(feature => feature.properties?.isGap)).toHaveLength(1);
  expect(screen.getByText('GPS was lost for a while')).toBeOnTheScreen();
});

test('the detail view shows the elevation profile', async () => {
  await recordNorthwardWalk(500);
  await saveAndListTrack();
  await pressButton('Morning walk');
  expect(
    screen.getByRole('img', { name: /^Elevation from 2,000 m to 2,(099|100) m$/ }),
  ).toBeOnTheScreen();
});

test('Record opens the paywall for a free user', async () => {
  await launchApp();
  await pressButton('Record track');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

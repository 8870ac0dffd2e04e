import { screen } from '@testing-library/react-native';
import { projectCoordinate } from '../../src/utils/geodesy';
import { createTestPhone } from '../support/createTestPhone';
import { addPoint, ORIGIN } from '../support/records';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressByRole,
  pressDialogButton,
  relaunchApp,
  renderApp,
  runAndSettle,
  swipeToDelete,
} from '../support/renderApp';

const STAND = projectCoordinate(ORIGIN, 0, 1000);

async function openNewPointForm() {
  const phone = await launchApp();
  await runAndSettle(() => phone.emitFix(ORIGIN));
  await runAndSettle(() => phone.mapRenderer.getMap().longPress(STAND));
  return phone;
}

async function openPointList() {
  const phone = await createTestPhone();
  addPoint(phone, { name: 'Bob’s stand', ...projectCoordinate(ORIGIN, 0, 900) });
  addPoint(phone, { name: 'Truck', category: 'parking', ...projectCoordinate(ORIGIN, 90, 100) });
  addPoint(phone, {
    name: 'Far feeder',
    category: 'feeder',
    ...projectCoordinate(ORIGIN, 180, 5000),
  });
  phone.emitFix(ORIGIN);
  await renderApp(phone);
  await openTab('Points');
  return phone;
}

function getListedNames() {
  return screen.queryAllByText(/^(Bob’s stand|Truck|Far feeder)$/).map(text => text.props.children);
}

test('acceptance 1: a fresh install shows the empty state and has no records', async () => {
  const phone = await launchApp();
  await openTab('Points');
  expect(screen.getByText('No points yet — long-press the map to add one.')).toBeOnTheScreen();
  expect(phone.services.database.selectRows('SELECT * FROM points')).toEqual([]);
});

test('acceptance 2: a long-pressed point gets a marker and is listed with its distance', async () => {
  const phone = await openNewPointForm();
  await fillField('Name', 'North stand');
  await pressByRole('radio', 'Stand');
  await pressButton('Save');
  expect(phone.mapRenderer.getMap().getFeatures('points')).toMatchObject([
    { geometry: { coordinates: [STAND.lon, STAND.lat] } },
  ]);
  await openTab('Points');
  expect(screen.getByRole('button', { name: 'North stand' })).toHaveTextContent(/Stand.*0\.6 mi/);
});

test('a point without a name is refused', async () => {
  const phone = await openNewPointForm();
  await fillField('Name', '   ');
  await pressButton('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(phone.stores.points.getState().points).toEqual([]);
});

test('a failed save keeps the form and what was typed', async () => {
  const phone = await openNewPointForm();
  await fillField('Name', 'North stand');
  phone.services.database.setDiskFull(true);
  await pressButton('Save');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('North stand')).toBeOnTheScreen();
});

test('closing a changed form asks before discarding', async () => {
  await openNewPointForm();
  await fillField('Name', 'North stand');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('North stand')).toBeOnTheScreen();
});

test('Mark here saves the current position in two taps, and it survives a restart', async () => {
  const phone = await launchApp();
  await runAndSettle(() => phone.emitFix({ ...ORIGIN, elevationM: 2100 }));
  await pressButton('Mark here');
  await pressButton('Save');
  await relaunchApp(phone);
  expect(phone.stores.points.getState().points).toMatchObject([
    { ...ORIGIN, elevationM: 2100, name: expect.stringMatching(/^Mark /) },
  ]);
});

test('Mark here refuses a cell-tower position, and says why', async () => {
  const phone = await launchApp();
  await runAndSettle(() => phone.emitFix({ ...ORIGIN, accuracyM: 1500 }));
  await pressButton('Mark here');
  expect(screen.getByText(/^Your position may be 4,921\sft off/)).toBeOnTheScreen();
  expect(screen.queryByText('New point')).toBeNull();
});

test('the list is ordered by distance', async () => {
  await openPointList();
  expect(getListedNames()).toEqual(['Truck', 'Bob’s stand', 'Far feeder']);
});

test('a point at the position has no direction', async () => {
  const phone = await launchApp();
  await runAndSettle(() => {
    phone.emitFix(ORIGIN);
    addPoint(phone, { name: 'Truck', ...projectCoordinate(ORIGIN, 90, 0.3) });
  });
  await openTab('Points');
  expect(screen.getByRole('button', { name: /^Truck/ })).toHaveTextContent(/Here$/);
});

test('a screen reader skips the swipe action of a closed row', async () => {
  await openPointList();
  expect(screen.queryByRole('button', { name: 'Delete Truck' })).toBeNull();
});

test('only the point whose card is open has a halo', async () => {
  const phone = await launchApp();
  const map = phone.mapRenderer.getMap();
  await runAndSettle(() => {
    addPoint(phone, { name: 'Truck' });
    addPoint(phone, { name: 'Oak stand', lat: 45.01, lon: -110.01 });
  });
  await openTab('Points');

  await pressButton(/^Oak stand/);

  expect(map.getFeatures('selected-point')).toMatchObject([
    { geometry: { coordinates: [-110.01, 45.01] } },
  ]);
});

test('search ignores case and apostrophes', async () => {
  await openPointList();
  await fillField('Search points', 'BOBS');
  expect(getListedNames()).toEqual(['Bob’s stand']);
});

test('a category chip filters the list', async () => {
  await openPointList();
  await pressByRole('radio', 'Parking');
  expect(getListedNames()).toEqual(['Truck']);
});

test('the swipe action deletes a point only after confirmation', async () => {
  await openPointList();
  await swipeToDelete('Truck');
  expect(getListedNames()).toContain('Truck');
  await pressDialogButton('Delete');
  expect(getListedNames()).not.toContain('Truck');
});

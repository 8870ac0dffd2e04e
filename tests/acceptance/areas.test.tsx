import { screen } from '@testing-library/react-native';
import { METERS_PER_MILE } from '../../src/utils/formatDistance';
import { type Coordinate, projectCoordinate } from '../../src/utils/geodesy';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../support/createTestPhone';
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
} from '../support/renderApp';

const SIDE_M = METERS_PER_MILE / 4;
const offsetOrigin = (northM: number, eastM: number) =>
  projectCoordinate(projectCoordinate(ORIGIN, 0, northM), 90, eastM);
const SQUARE = [
  ORIGIN,
  offsetOrigin(SIDE_M, 0),
  offsetOrigin(SIDE_M, SIDE_M),
  offsetOrigin(0, SIDE_M),
];

async function drawCorners(corners: Coordinate[]) {
  const phone = await launchApp();
  await pressButton('Tools');
  await pressButton('Draw an area');
  corners.forEach(corner => phone.mapRenderer.getMap().press(corner));
  return phone;
}

async function openLeaseCard(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const rings = [{ vertices: SQUARE, isHole: false }];
  phone.stores.areas.getState().saveArea({ name: 'Lease', notes: null, rings }, 'lease');
  addPoint(phone);
  await renderApp(phone);
  phone.mapRenderer.getMap().pressFeature('area-labels');
  return phone;
}

const getAreas = (phone: TestPhone) => phone.stores.areas.getState().areas;

test('a drawn area is listed with its acreage after a restart', async () => {
  const phone = await drawCorners(SQUARE);
  await pressButton('Name and save');
  await fillField('Name', 'Back forty');
  await pressDialogButton('Save');
  await relaunchApp(phone);
  await openTab('Points');
  expect(screen.getByText('Back forty')).toBeOnTheScreen();
  expect(screen.getByText('Area · 40.0 acres')).toBeOnTheScreen();
});

test("an area's row says that its distance is to the center", async () => {
  const phone = await drawCorners(SQUARE);
  await runAndSettle(() => phone.emitFix(SQUARE[0]));
  await pressButton('Name and save');
  await fillField('Name', 'Back forty');
  await pressDialogButton('Save');
  await openTab('Points');
  expect(screen.getByRole('button', { name: /^Back forty/ })).toHaveTextContent(/to center$/);
});

async function reopenEditor(phone: TestPhone) {
  await relaunchApp(phone);
  await pressButton('Tools');
  await pressButton('Draw an area');
}

test('an unsaved area is restored after a kill', async () => {
  await reopenEditor(await drawCorners(SQUARE));
  expect(screen.getByText('Your unsaved area is back.')).toBeOnTheScreen();
  expect(screen.getByText(/^40\.0\sacres$/)).toBeOnTheScreen();
});

test('a saved area is not restored as a draft', async () => {
  const phone = await drawCorners(SQUARE);
  await pressButton('Name and save');
  await fillField('Name', 'Back forty');
  await pressDialogButton('Save');
  await reopenEditor(phone);
  expect(screen.getByText(/^Tap the map at each corner/)).toBeOnTheScreen();
});

test('two corners cannot be saved', async () => {
  await drawCorners(SQUARE.slice(0, 2));
  expect(screen.getByRole('button', { name: 'Name and save' })).toBeDisabled();
});

test('a line that crosses itself cannot be saved until it is undone', async () => {
  await drawCorners([SQUARE[0]!, SQUARE[2]!, SQUARE[1]!, SQUARE[3]!]);
  expect(screen.getByText(/crosses itself/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Name and save' })).toBeDisabled();
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: 'Name and save' })).toBeEnabled();
});

test('a tap after removing a corner takes that corner’s position in the ring', async () => {
  const phone = await drawCorners(SQUARE);
  phone.mapRenderer.getMap().pressMarker('vertex-0-1');
  await pressButton('Remove the marked corner');
  expect(screen.getByText('20.0 acres')).toBeOnTheScreen();
  phone.mapRenderer.getMap().press(SQUARE[1]!);
  expect(screen.getByText('40.0 acres')).toBeOnTheScreen();
});

test('leaving the editor with corners asks first', async () => {
  await drawCorners(SQUARE);
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('dragging a corner changes the saved area', async () => {
  const phone = await openLeaseCard();
  await pressButton('Edit');
  phone.mapRenderer.getMap().dragMarker('vertex-0-2', offsetOrigin(2 * SIDE_M, SIDE_M));
  await pressButton('Name and save');
  await pressDialogButton('Save');
  expect(screen.getByText('60.0 acres')).toBeOnTheScreen();
  expect(getAreas(phone)).toHaveLength(1);
});

test.each([
  [100, 'You’re inside · 109 yd from the line'],
  [-100, 'You’re outside · 109 yd from the line'],
  [5, 'Too close to the line for GPS to tell'],
])('%d m east of the west line, the card says "%s"', async (eastM, text) => {
  const phone = await openLeaseCard();
  await runAndSettle(() => phone.emitFix({ ...offsetOrigin(SIDE_M / 2, eastM), accuracyM: 10 }));
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('with a stale fix the card does not claim that the hunter is inside', async () => {
  const phone = await openLeaseCard();
  await runAndSettle(() => phone.emitFix(offsetOrigin(100, 100)));
  await runAndSettle(() => phone.clock.advanceTime(60_000));
  expect(screen.getByText(/can’t tell if you’re inside/)).toBeOnTheScreen();
});

test('the card opens the chart download for the area', async () => {
  await openLeaseCard({ isSubscriber: true });
  await pressButton('Charts');
  expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
  expect(screen.getByText('Lease')).toBeOnTheScreen();
});

test('the Area filter hides the points', async () => {
  await openLeaseCard();
  await pressButton('Close');
  await openTab('Points');
  await pressByRole('radio', 'Area');
  expect(screen.getByText('Lease')).toBeOnTheScreen();
  expect(screen.queryByText('North stand')).toBeNull();
});

test('a deleted area leaves the map', async () => {
  const phone = await openLeaseCard();
  await pressButton('Delete');
  await pressDialogButton('Delete');
  expect(phone.mapRenderer.getMap().getFeatures('area-outlines')).toEqual([]);
});

import { screen } from '@testing-library/react-native';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { type Offset, toCoordinate } from '../support/guidanceFixtures';
import { addPoint } from '../support/records';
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
import { addRoute } from '../support/routeRecords';
import { createRouterStub } from '../support/routerStub';

function tapMap(phone: TestPhone, offset: Offset) {
  return runAndSettle(() => phone.mapRenderer.getMap().press(toCoordinate(offset)));
}

function loadOnlyRoute(phone: TestPhone) {
  const { routes, loadRoute } = phone.stores.routes.getState();
  expect(routes).toHaveLength(1);
  return loadRoute(routes[0]!.id)!;
}

async function buildRoute(offsets: Offset[], { isOnline = true } = {}) {
  const { requests, transport } = createRouterStub();
  const phone = await launchApp({ isSubscriber: true, transport });
  await runAndSettle(() => phone.services.network.setOnline(isOnline));
  await openTab('Routes & Tracks');
  await pressButton('Build a route');
  for (const offset of offsets) {
    await tapMap(phone, offset);
  }
  return { phone, requests };
}

async function openRouteList() {
  const phone = await createTestPhone({ isSubscriber: true });
  addRoute(phone);
  await renderApp(phone);
  await openTab('Routes & Tracks');
  return phone;
}

const DIAGONAL: Offset[] = [
  [0, 0],
  [300, 400],
];

test('acceptance 12: a deleted route is gone from the list and from the map', async () => {
  const phone = await openRouteList();
  await pressButton(/^Ridge loop/);
  expect(phone.mapRenderer.getMap().getFeatures('selected-route')).toHaveLength(2);
  await openTab('Routes & Tracks');
  await swipeToDelete('Ridge loop');
  await pressDialogButton('Delete');
  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  expect(phone.mapRenderer.getMap().getFeatures('selected-route')).toEqual([]);
});

test('a route is listed with its length and can be renamed', async () => {
  await openRouteList();
  await pressButton('Rename Ridge loop');
  await fillField('Name', 'Evening');
  await pressDialogButton('Save');
  expect(screen.getByText('Evening')).toBeOnTheScreen();
  expect(screen.getByText(/^0\.6 mi · /)).toBeOnTheScreen();
});

test('the builder opens the paywall for a free user', async () => {
  await launchApp();
  await openTab('Routes & Tracks');
  await pressButton('Build a route');
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('a snapped route is saved with its name and the trail’s length', async () => {
  const { phone, requests } = await buildRoute(DIAGONAL);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await runAndSettle(requests[0]!.answerWithTrail);
  await pressButton('Rename route');
  await fillField('Name', 'Creek trail');
  await pressDialogButton('Save');
  await pressButton('Save');
  expect(loadOnlyRoute(phone)).toMatchObject({
    name: 'Creek trail',
    snapped: true,
    distanceM: expect.closeTo(700, 0),
  });
});

test('straight legs show their total distance and time', async () => {
  await buildRoute(DIAGONAL);
  await pressByRole('checkbox', 'Snap to trail');
  expect(screen.getByText('547 yd')).toBeOnTheScreen();
  expect(screen.getByText('7 min')).toBeOnTheScreen();
});

test('a leg with no trail nearby is dashed, with the reason', async () => {
  const { phone, requests } = await buildRoute(DIAGONAL);
  await runAndSettle(() => requests[0]!.answerStraight('no_trail_nearby'));
  expect(screen.getByText(/^No trail near a waypoint/)).toBeOnTheScreen();
  expect(phone.mapRenderer.getMap().getFeatures('draft-route')).toMatchObject([
    { properties: { isDashed: true } },
  ]);
});

test('legs drawn offline are snapped when the connection returns', async () => {
  const { phone, requests } = await buildRoute(DIAGONAL, { isOnline: false });
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  await runAndSettle(() => phone.services.network.setOnline(true));
  await runAndSettle(requests[0]!.answerWithTrail);
  expect(screen.getByText('766 yd')).toBeOnTheScreen();
});

test('Start saves the route and navigates it', async () => {
  const { phone } = await buildRoute(DIAGONAL, { isOnline: false });
  await pressButton('Start');
  expect(screen.getByText('Next · waypoint 1 of 2')).toBeOnTheScreen();
  expect(loadOnlyRoute(phone).waypoints).toHaveLength(2);
});

test('a saved point becomes a waypoint with its name', async () => {
  const { phone } = await buildRoute([[0, 500]], { isOnline: false });
  await runAndSettle(() => addPoint(phone));
  await pressButton('Add a waypoint');
  await pressButton(/North stand/);
  await pressButton('Save');
  expect(loadOnlyRoute(phone).waypoints[1]).toMatchObject({
    name: 'North stand',
    pointId: expect.any(String),
  });
});

test('a search for a waypoint gives the position row’s room to the matches', async () => {
  const { phone } = await buildRoute([[0, 500]], { isOnline: false });
  await runAndSettle(() => addPoint(phone));
  await pressButton('Add a waypoint');
  await fillField('Search saved points', 'north');
  expect(screen.queryByText('At my position')).toBeNull();
});

test('editing a saved route drags and removes waypoints in place', async () => {
  const phone = await openRouteList();
  await pressButton(/^Ridge loop/);
  await pressButton('Edit route');
  phone.mapRenderer.getMap().dragMarker('waypoint-2', toCoordinate([200, 0]));
  phone.mapRenderer.getMap().pressMarker('waypoint-1');
  await pressButton('Remove');
  await pressButton('Save');
  expect(loadOnlyRoute(phone)).toMatchObject({
    name: 'Ridge loop',
    distanceM: expect.closeTo(200, 0),
  });
});

test('a tap moves the selected waypoint', async () => {
  const { phone } = await buildRoute(DIAGONAL, { isOnline: false });
  phone.mapRenderer.getMap().pressMarker('waypoint-1');
  await tapMap(phone, [0, 91.44]);
  expect(screen.getByText('100 yd')).toBeOnTheScreen();
});

test('a failed save keeps the draft', async () => {
  const { phone } = await buildRoute(DIAGONAL, { isOnline: false });
  phone.services.database.setDiskFull(true);
  await pressButton('Save');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(phone.mapRenderer.getMap().markers.size).toBe(2);
});

test('leaving the builder with waypoints asks first', async () => {
  await buildRoute(DIAGONAL);
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

async function reopenBuilderOffline(phone: TestPhone) {
  await runAndSettle(() => phone.services.network.setOnline(false));
  await relaunchApp(phone);
  await pressButton('Tools');
  await pressButton('Build a route');
}

test('an unsaved route is restored after a kill, with its snapped legs', async () => {
  const { phone, requests } = await buildRoute(DIAGONAL);
  await runAndSettle(() => requests[0]!.answerWithTrail());

  await reopenBuilderOffline(phone);

  expect(screen.getByText('Your unsaved route is back.')).toBeOnTheScreen();
  await pressButton('Save');
  expect(loadOnlyRoute(phone).distanceM).toBeCloseTo(700, -1);
});

test.each([
  ['saved', ['Save']],
  ['discarded', ['Back', 'Discard']],
])('a %s route is not restored', async (_outcome, buttonNames) => {
  const { phone } = await buildRoute(DIAGONAL, { isOnline: false });
  for (const name of buttonNames) {
    await pressButton(name);
  }

  await reopenBuilderOffline(phone);

  expect(screen.getByText('Tap the map where the route starts.')).toBeOnTheScreen();
});

test('a leg that snaps to a long detour says so', async () => {
  const { requests } = await buildRoute(DIAGONAL);

  await runAndSettle(() => requests[0]!.answerWithTrail(toCoordinate([0, 3000])));

  expect(
    screen.getByText(/^Waypoint 2 is 3\.5\smi by trail, but 547\syd in a straight line/),
  ).toBeOnTheScreen();
});

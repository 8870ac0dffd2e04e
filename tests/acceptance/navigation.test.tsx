import { screen } from '@testing-library/react-native';
import { createPhoneState } from '../../dev/phoneState';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../support/createTestPhone';
import {
  createLine,
  createStraightRoute,
  type Offset,
  toCoordinate,
} from '../support/guidanceFixtures';
import { addPoint, ORIGIN } from '../support/records';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import { addRoute } from '../support/routeRecords';

function moveTo(phone: TestPhone, offset: Offset) {
  return runAndSettle(() => phone.emitFix({ ...toCoordinate(offset), speedMps: 0 }, 20_000));
}

async function openPointCard(options: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const { id } = addPoint(phone);
  await renderApp(phone);
  await moveTo(phone, [0, -1000]);
  phone.mapRenderer.getMap().pressFeature('points', { id });
  return phone;
}

async function navigateToPoint() {
  const phone = await openPointCard({ isSubscriber: true });
  await pressButton('Navigate');
  return phone;
}

async function navigateRoute() {
  const phone = await createTestPhone({ isSubscriber: true });
  addRoute(phone);
  await renderApp(phone);
  await moveTo(phone, [0, -200]);
  await openTab('Routes & Tracks');
  await pressButton('Navigate');
  return phone;
}

test('acceptance 3: Navigate opens the paywall for a free user', async () => {
  const phone = await openPointCard({ isSubscriber: false });
  await pressButton('Navigate');
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  expect(phone.stores.navigation.getState().session).toBeNull();
});

test('the navigation starts after a purchase on the paywall', async () => {
  await openPointCard({ isSubscriber: false });
  await pressButton('Navigate');
  await pressButton(/^Subscribe/);
  expect(await screen.findByText('Navigating to')).toBeOnTheScreen();
});

test('acceptance 4: 1,000 m south of a point, the panel shows 1.00 km, 0.62 mi, 0° and 14 min', async () => {
  await navigateToPoint();
  for (const text of ['North stand', '0.62 mi', '1.00 km', '0° T', '14 min']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('acceptance 5: within 15 m of waypoint 1, the next target is waypoint 2', async () => {
  const phone = await navigateRoute();
  expect(screen.getByText('Next · waypoint 1 of 3')).toBeOnTheScreen();
  await moveTo(phone, [0, -15]);
  expect(screen.getByText('Next · waypoint 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('515 m')).toBeOnTheScreen();
  expect(screen.getByText('0.6 mi · 14 min')).toBeOnTheScreen();
});

test('acceptance 11: Navigate is disabled without the location permission', async () => {
  const permissions = { ...createPhoneState().permissions, location: 'denied' as const };
  await openPointCard({ isSubscriber: true, state: { permissions } });
  expect(screen.getByText('No GPS – map reader mode')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Navigate' })).toBeDisabled();
});

test('Navigate on the point form saves the point and starts', async () => {
  const phone = await launchApp({ isSubscriber: true });
  await moveTo(phone, [0, -1000]);
  await runAndSettle(() => phone.mapRenderer.getMap().longPress(ORIGIN));
  await fillField('Name', 'Oak stand');
  await pressButton('Navigate');
  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
  expect(phone.stores.points.getState().points).toMatchObject([{ name: 'Oak stand' }]);
});

test('after arrival the arrow and distance stay until End', async () => {
  const phone = await navigateToPoint();
  await moveTo(phone, [12, 0]);
  expect(screen.getByText('Arrived')).toBeOnTheScreen();
  expect(screen.getByText('12 m')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Arrow: 270°/)).toBeOnTheScreen();
  await pressButton('End');
  expect(screen.queryByText('Arrived')).toBeNull();
});

test('a bearing that differs from the way of the trail is captioned as direct', async () => {
  const phone = await createTestPhone({ isSubscriber: true });
  const route = createStraightRoute([
    [0, 0],
    [500, 0],
    [500, 500],
  ]);
  const [start, , end] = route.waypoints;
  phone.stores.routes.getState().saveRoute({ ...route, waypoints: [start, end] });
  await renderApp(phone);
  await moveTo(phone, [0, 0]);
  await openTab('Routes & Tracks');

  await pressButton('Navigate');

  expect(screen.getByText('NE direct')).toBeOnTheScreen();
});

test('on the target itself the panel shows no arrow', async () => {
  const phone = await navigateToPoint();
  expect(screen.getByRole('img', { name: /^Arrow/ })).toBeOnTheScreen();

  await moveTo(phone, [0, 0]);

  expect(screen.queryByRole('img', { name: /^Arrow/ })).toBeNull();
});

test('on the target itself the panel shows no bearing', async () => {
  const phone = await navigateToPoint();
  await moveTo(phone, [0, 0]);
  expect(screen.getByText('Here')).toBeOnTheScreen();
});

test('after 30 s without a fix the panel shows the age of the last one', async () => {
  const phone = await navigateToPoint();
  await runAndSettle(() => phone.clock.advanceTime(30_000));
  expect(screen.getByText('No GPS · last position 30 s ago')).toBeOnTheScreen();
});

test('the panel returns after a restart and waits for a fix', async () => {
  const phone = await navigateToPoint();
  await relaunchApp(phone);
  expect(screen.getByText(/^Waiting for GPS/)).toBeOnTheScreen();
  await moveTo(phone, [0, -900]);
  expect(screen.getByText('900 m')).toBeOnTheScreen();
});

test('the map follows the hunter again after a restart in the middle of a navigation', async () => {
  const phone = await navigateToPoint();
  await relaunchApp(phone);

  await moveTo(phone, [0, -900]);

  expect(phone.mapRenderer.getMap().camera.center).toEqual(toCoordinate([0, -900]));
});

test('Skip and Previous change the next waypoint', async () => {
  await navigateRoute();
  await pressButton('Skip this waypoint');
  expect(screen.getByRole('heading', { name: 'Waypoint 2' })).toBeOnTheScreen();
  await pressButton('Previous waypoint');
  expect(screen.getByRole('heading', { name: 'Waypoint 1' })).toBeOnTheScreen();
});

test('leaving the route shows a chip with the distance and does not vibrate', async () => {
  const phone = await navigateRoute();
  await moveTo(phone, [0, 0]);
  const vibrationCount = phone.services.device.getVibrationCount();
  expect(screen.queryByText(/^Off route/)).toBeNull();
  await moveTo(phone, [183, 100]);
  expect(screen.getByText('Off route · 200 yd')).toBeOnTheScreen();
  expect(phone.services.device.getVibrationCount()).toBe(vibrationCount);
});

test('a fix on a long track redraws only the current chunk', async () => {
  const phone = await launchApp({ isSubscriber: true });
  await moveTo(phone, [0, 0]);
  const segments = [
    createLine([
      [0, 0],
      [0, 50_000],
    ]),
  ];
  await runAndSettle(() =>
    phone.stores.navigation
      .getState()
      .startNavigation({ type: 'track', id: 't', name: 'Long', segments, isReversed: false }),
  );
  const map = phone.mapRenderer.getMap();
  const lineFeatures = map.getFeatures('navigation-line');
  await moveTo(phone, [0, 102]);
  expect(map.getFeatures('navigation-line')).toBe(lineFeatures);
  expect(map.getFeatures('navigation-chunk')).toMatchObject([
    { properties: { isWalked: true }, geometry: { coordinates: { length: 22 } } },
    { properties: { isWalked: false }, geometry: { coordinates: { length: 237 } } },
  ]);
});

import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';
import {
  createLine,
  createStraightRoute,
  type Offset,
  toCoordinate,
} from '../../tests/support/guidanceFixtures';
import { addPoint } from '../../tests/support/records';
import { addRoute } from '../../tests/support/routeRecords';
import type { NavigationTarget } from '../domain/navigationSession';
import { readNavigationSession } from '../offline/navigationRepository';

const BUDDY_POSITION = { lat: 45.0123, lon: -110, timeMs: 0 };

function getNavigation(phone: TestPhone) {
  return phone.stores.navigation.getState();
}

function walkThrough(phone: TestPhone, corners: Offset[]) {
  createLine(corners, 10).forEach(position => phone.emitFix({ ...position, speedMps: 1 }, 10_000));
}

async function startNavigation(createTarget: (phone: TestPhone) => NavigationTarget) {
  const phone = await createTestPhone();
  phone.emitFix(toCoordinate([0, -100]));
  const target = createTarget(phone);
  getNavigation(phone).startNavigation(target);
  return { phone, id: target.id };
}

const navigateToPoint = () => startNavigation(phone => ({ type: 'point', id: addPoint(phone).id }));
const navigateAlongRoute = () => startNavigation(phone => ({ type: 'route', id: addRoute(phone) }));
const navigateToBuddy = () =>
  startNavigation(() => ({ type: 'buddy', id: 'jo', name: 'Jo', position: BUDDY_POSITION }));

test('arrival vibrates once and keeps the navigation', async () => {
  const { phone } = await navigateToPoint();

  walkThrough(phone, [
    [0, -100],
    [0, 25],
    [0, -5],
  ]);

  expect(phone.services.device.getVibrationCount()).toBe(1);
  expect(getNavigation(phone).guidance!.distanceM).toBeCloseTo(5);
});

test('the travel time uses the average speed above the floor', async () => {
  const { phone } = await navigateToPoint();

  phone.emitFix({ ...toCoordinate([0, -600]), speedMps: 6 }, 61_000);

  expect(getNavigation(phone).guidance!.travelTimeMs).toBeCloseTo(100_000, -1);
});

test('a route resumes after a restart with its progress', async () => {
  const { phone } = await navigateAlongRoute();
  walkThrough(phone, [
    [0, -100],
    [0, 705],
  ]);

  await phone.restartApp();

  expect(getNavigation(phone).session).toMatchObject({
    name: 'Ridge loop',
    progress: { waypointIndex: 2, alongM: expect.closeTo(705, -1) },
  });
  expect(phone.stores.location.getState().uses).toEqual(['navigation']);
});

test('a backtrack resumes after a restart', async () => {
  const segments = [
    createLine([
      [0, -900],
      [0, -100],
    ]),
  ];
  const { phone } = await startNavigation(() => ({
    type: 'track',
    id: 't',
    name: 'Morning',
    segments,
    isReversed: true,
  }));
  walkThrough(phone, [
    [0, -100],
    [0, -400],
  ]);

  await phone.restartApp();
  phone.emitFix(toCoordinate([0, -400]));

  expect(getNavigation(phone).guidance!.distanceM).toBeCloseTo(500, 0);
});

test('an ended navigation needs no location and does not resume', async () => {
  const { phone } = await navigateToPoint();

  getNavigation(phone).endNavigation();
  expect(phone.stores.location.getState().uses).toEqual([]);
  await phone.restartApp();

  expect(getNavigation(phone).session).toBeNull();
});

test('navigation goes on when the disk is full', async () => {
  const { phone } = await navigateAlongRoute();
  phone.services.database.setDiskFull(true);

  walkThrough(phone, [
    [0, -100],
    [0, 600],
  ]);

  expect(getNavigation(phone).session!.progress.waypointIndex).toBe(2);
});

test('deleting the point ends the navigation', async () => {
  const { phone, id } = await navigateToPoint();

  phone.stores.points.getState().deletePoint(id);

  expect(getNavigation(phone)).toMatchObject({ session: null, guidance: null });
});

test('deleting the route ends the navigation', async () => {
  const { phone, id } = await navigateAlongRoute();

  phone.stores.routes.getState().deleteRoute(id);

  expect(getNavigation(phone).session).toBeNull();
});

test('renaming the route keeps the progress', async () => {
  const { phone, id } = await navigateAlongRoute();
  walkThrough(phone, [
    [0, -100],
    [0, 700],
  ]);

  phone.stores.routes.getState().renameRoute(id, 'Evening');

  expect(getNavigation(phone).session).toMatchObject({
    name: 'Evening',
    progress: { waypointIndex: 2 },
  });
});

test('changing the shape of the route restarts its progress', async () => {
  const { phone, id } = await navigateAlongRoute();
  walkThrough(phone, [
    [0, -100],
    [0, 700],
  ]);

  phone.stores.routes.getState().saveRoute(
    createStraightRoute([
      [0, 0],
      [400, 0],
    ]),
    id,
  );

  expect(getNavigation(phone).session!.progress.waypointIndex).toBe(0);
});

test('a track without coordinates starts nothing', async () => {
  const { phone } = await startNavigation(() => ({
    type: 'track',
    id: 't',
    name: 'Empty',
    segments: [[]],
    isReversed: true,
  }));

  expect(getNavigation(phone).session).toBeNull();
});

test('guidance follows a buddy who moves', async () => {
  const { phone } = await navigateToBuddy();

  getNavigation(phone).moveTarget({ ...toCoordinate([300, -100]), timeMs: 0 });

  expect(getNavigation(phone).guidance).toMatchObject({
    distanceM: expect.closeTo(300, 0),
    bearingDeg: expect.closeTo(90, 0),
  });
});

test('a buddy who hides leaves no position in the navigation', async () => {
  const { phone } = await navigateToBuddy();

  getNavigation(phone).moveTarget(null);

  expect(getNavigation(phone)).toMatchObject({
    guidance: null,
    session: { plan: null, target: { position: null } },
  });
});

test('a buddy’s position is not stored with the navigation', async () => {
  const { phone } = await navigateToBuddy();

  const { target } = readNavigationSession(phone.services.database)!;

  expect(target).toEqual({ type: 'buddy', id: 'jo', name: 'Jo', position: null });
});

test('endNavigationTo ignores another target', async () => {
  const { phone } = await navigateToBuddy();

  getNavigation(phone).endNavigationTo('buddy', 'max');

  expect(getNavigation(phone).session).not.toBeNull();
});

test('standing beside a buddy does not vibrate again at each of their updates', async () => {
  const position = { ...toCoordinate([0, -95]), timeMs: 0 };
  const { phone } = await startNavigation(() => ({
    type: 'buddy',
    id: 'jo',
    name: 'Jo',
    position,
  }));

  getNavigation(phone).moveTarget({ ...toCoordinate([2, -95]), timeMs: 15_000 });

  expect(phone.services.device.getVibrationCount()).toBe(1);
});

import { DEMO_CENTER } from '../../dev/demo/demoArea';
import { readDemoTrails } from '../../dev/demo/demoTrails';
import { getDistanceM } from '../../src/utils/geodesy';
import { fromLonLat } from '../../src/utils/geoJson';
import { getVertex, interpolatePath, measurePath } from '../../src/utils/measuredPath';
import { findNearestOnPath } from '../../src/utils/pathSearch';
import { expect, test } from './support/fixtures';

const LEG_LENGTH_M = 700;

function readTrailPaths() {
  return readDemoTrails()
    .flatMap(({ geometry }) =>
      geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map(positions => measurePath(positions.map(([lon, lat]) => fromLonLat([lon!, lat!]))));
}

/** The ends and middle of the nearest stretch of trail that bends well away from a straight line. */
function findWindingStretch() {
  return readTrailPaths()
    .filter(path => getVertex(path, path.length).alongM > LEG_LENGTH_M + 100)
    .map(path => ({
      start: interpolatePath(path, 100),
      middle: interpolatePath(path, 100 + LEG_LENGTH_M / 2),
      end: interpolatePath(path, 100 + LEG_LENGTH_M),
    }))
    .filter(
      ({ start, end }) =>
        getDistanceM(start, end) > 300 && getDistanceM(start, end) < 0.9 * LEG_LENGTH_M,
    )
    .sort(
      (left, right) =>
        getDistanceM(left.middle, DEMO_CENTER) - getDistanceM(right.middle, DEMO_CENTER),
    )[0]!;
}

test('a route tapped on the topo follows the trail, and walking it arrives', async ({
  openPhone,
}) => {
  const { start, middle, end } = findWindingStretch();
  const phone = await openPhone();
  await phone.openTab('Routes & Tracks');
  await phone.pressButton('New route');
  await expect(phone.page.getByText('Tap the map where the route starts.')).toBeVisible();
  await phone.page.waitForFunction(() => window.mountedMaps.length === 2);
  await phone.map.moveCamera(middle, 13);
  await phone.map.press(start);
  await expect(phone.page.getByText(/^Tap the map to add the next waypoint/)).toBeVisible();
  await phone.map.press(end);
  await phone.moveTo(start);
  await phone.pressButton('Start');

  const route = await phone.page.evaluate(() => {
    const { routes, loadRoute } = window.preview.stores.routes.getState();
    return loadRoute(routes[0]!.id)!;
  });
  const trails = readTrailPaths();
  const offsetsM = route.geometry
    .slice(1, -1)
    .map(vertex =>
      Math.min(
        ...trails.map(path => findNearestOnPath(path, vertex, { fromM: 0, toM: Infinity }).offsetM),
      ),
    );
  expect(offsetsM.length).toBeGreaterThan(5);
  expect(Math.max(...offsetsM)).toBeLessThan(1);
  expect(Math.abs(route.distanceM - LEG_LENGTH_M)).toBeLessThan(50);

  await expect(phone.page.getByText('Next · waypoint 2 of 2')).toBeVisible();
  await phone.walk(route.geometry);
  await expect(phone.page.getByText('Arrived')).toBeVisible();
});

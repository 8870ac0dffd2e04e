import { createTestPhone } from '../../tests/support/createTestPhone';
import { createLine, createStraightRoute } from '../../tests/support/guidanceFixtures';
import { addPoint } from '../../tests/support/records';
import { NORTHWARD_OFFSETS } from '../../tests/support/routeRecords';
import { deleteRoute, findRoute, listRouteSummaries, saveRoute } from './routeRepository';

async function saveRouteFromPoint() {
  const phone = await createTestPhone();
  const point = addPoint(phone);
  const route = createStraightRoute(NORTHWARD_OFFSETS);
  Object.assign(route.waypoints[0]!, { pointId: point.id, name: point.name });
  saveRoute(phone.services.database, route);
  return {
    database: phone.services.database,
    points: phone.stores.points.getState(),
    point,
    route,
  };
}

test('a saved route is read back unchanged', async () => {
  const { database, route } = await saveRouteFromPoint();

  expect(findRoute(database, route.id)).toEqual(route);
});

test('saving again replaces the route and its waypoints', async () => {
  const { database } = await saveRouteFromPoint();
  const replacement = createStraightRoute(
    [
      [0, 0],
      [9, 9],
    ],
    { name: `Bob's "loop"; --` },
  );

  saveRoute(database, replacement);

  expect(findRoute(database, replacement.id)).toEqual(replacement);
});

test('a replacement that fails leaves the saved route', async () => {
  const { database, route } = await saveRouteFromPoint();

  expect(() => saveRoute(database, { ...route, waypoints: [] })).toThrow('CHECK');
  expect(findRoute(database, route.id)).toEqual(route);
});

test('deleting a point keeps the coordinates of its waypoint', async () => {
  const { database, points, point, route } = await saveRouteFromPoint();

  points.deletePoint(point.id);

  expect(findRoute(database, route.id)!.waypoints[0]).toEqual({
    ...route.waypoints[0],
    pointId: null,
    name: null,
  });
});

test('renaming a point renames its waypoint', async () => {
  const { database, points, point, route } = await saveRouteFromPoint();

  points.savePoint({ ...point, name: 'Oak stand' }, point.id);

  expect(findRoute(database, route.id)!.waypoints[0]!.name).toBe('Oak stand');
});

test('deleting a route deletes its waypoints', async () => {
  const { database, route } = await saveRouteFromPoint();

  deleteRoute(database, route.id);

  expect(database.selectRows('SELECT * FROM route_waypoints')).toEqual([]);
});

test('the summary of a route with 9,000 vertices is under 1 KB', async () => {
  const { database, route } = await saveRouteFromPoint();

  saveRoute(database, {
    ...route,
    geometry: createLine(
      [
        [0, 0],
        [0, 5000],
        [4000, 5000],
      ],
      1,
    ),
  });

  expect(JSON.stringify(listRouteSummaries(database)).length).toBeLessThan(1000);
});

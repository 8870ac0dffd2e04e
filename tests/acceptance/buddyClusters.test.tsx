import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/formatTime';
import { projectCoordinate } from '../../src/utils/geodesy';
import { toLonLat } from '../../src/utils/geoJson';
import { createMember, createPosition } from '../support/buddyRecords';
import { launchBuddyApp } from '../support/launchBuddyApp';
import { ORIGIN } from '../support/records';
import { pressButton, runAndSettle } from '../support/renderApp';

const NAMES = ['Jo Ruiz', 'Max Keller', 'Sam Okafor'];

/** Three buddies in a row, `spacingM` apart, on a map at zoom 13. */
async function launchWithRow(spacingM: number, agesMs = [0, 0, 0]) {
  const coordinates = NAMES.map((_, index) => projectCoordinate(ORIGIN, 90, index * spacingM));
  const { phone, broadcast, getFeatures } = await launchBuddyApp({
    prepareServer(server) {
      server.members = NAMES.map((name, index) =>
        createMember(name, name, {
          position: {
            ...createPosition(server.getTimeMs() - agesMs[index]!),
            ...coordinates[index],
          },
        }),
      );
    },
  });
  const map = phone.mapRenderer.getMap();
  map.pan({ center: ORIGIN, zoom: 13 });
  const getLabels = () =>
    getFeatures('buddies').flatMap(({ properties }) => properties?.label ?? []);
  return { phone, map, broadcast, coordinates, getLabels };
}

test('overlapping buddies share one label that names them all', async () => {
  const { getLabels } = await launchWithRow(10);
  expect(getLabels()).toEqual(['Jo, Max, Sam · 0 s']);
});

test('a stale member of a cluster has a line of its own', async () => {
  const { getLabels } = await launchWithRow(10, [12_000, 8 * MINUTE_MS, 0]);
  expect(getLabels()).toEqual(['Jo, Sam · 12 s\nMax · 8 min']);
});

test('every disc of a cluster is at its buddy’s own position', async () => {
  const { map, coordinates } = await launchWithRow(100);
  const discs = map.getFeatures('buddies').filter(({ properties }) => properties?.hasDisc);
  expect(discs.map(({ geometry }) => geometry.coordinates).sort()).toEqual(
    coordinates.map(toLonLat).sort(),
  );
});

test('a press on a spread cluster zooms in until its members have a label each', async () => {
  const { map, getLabels } = await launchWithRow(100);
  map.pressFeature('buddies');
  expect(getLabels()).toHaveLength(3);
});

test('a press on a tight cluster lists its members, and a row opens that buddy', async () => {
  const { map } = await launchWithRow(10);
  map.pressFeature('buddies');
  await pressButton(/Max Keller/);
  expect(screen.getByRole('button', { name: 'Navigate to Max' })).toBeOnTheScreen();
});

test.each([
  ['down', 0, 40],
  ['up', 180, 40],
  [undefined, 180, 200],
])(
  'the count shifts %s when the hunter stands at %i°, %i m from it',
  async (expectedShift, bearingDeg, distanceM) => {
    const { phone, map, coordinates } = await launchWithRow(10);
    await runAndSettle(() =>
      phone.emitFix(projectCoordinate(coordinates[1], bearingDeg, distanceM)),
    );
    const count = map
      .getFeatures('buddies')
      .find(({ properties }) => properties?.initials === '×3');
    expect(count.properties.textShift).toBe(expectedShift);
  },
);

test('a member who hides leaves the cluster’s open card', async () => {
  const { map, broadcast } = await launchWithRow(10);
  map.pressFeature('buddies');
  await screen.findByText('3 buddies');

  await broadcast('hidden', { userId: 'Max Keller', hidden: true });

  expect(screen.getByText('2 buddies')).toBeOnTheScreen();
  expect(screen.queryByText('Max Keller')).toBeNull();
});

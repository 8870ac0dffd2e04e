import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';
import { createGazetteerStub, createPlace } from '../../tests/support/gazetteerStub';
import { ORIGIN } from '../../tests/support/records';
import { downloadRegion, settleCharts } from '../../tests/support/tileProvider';
import { searchRegionPlaces } from '../offline/placeRepository';

const PLACES = [
  createPlace('Mill Creek', {
    searchTerms: 'mill creek ck',
    state: 'Wyoming',
    stateCode: 'WY',
    lat: 44.97,
  }),
  createPlace('Mill Creek', { searchTerms: 'mill creek ck' }),
  createPlace('Cañon del Oso', { searchTerms: 'canon del oso' }),
];

async function downloadPlaces({ isReachable = true, isTruncated = false } = {}) {
  const server = Object.assign(createGazetteerStub(PLACES), { isReachable, isTruncated });
  const phone = await createTestPhone({ isSubscriber: true, transport: server.transport });
  const region = await downloadRegion(phone);
  return { phone, region, server };
}

function searchPlaces(phone: TestPhone, text: string) {
  return searchRegionPlaces(phone.services.database, text, ORIGIN).map(
    ({ name, state }) => `${name}, ${state}`,
  );
}

const BOTH_CREEKS = ['Mill Creek, Montana', 'Mill Creek, Wyoming'];

test.each([
  ['mill cr', BOTH_CREEKS],
  ['Mill Ck.', BOTH_CREEKS],
  ['mill craek', BOTH_CREEKS],
  ['mlil creek', BOTH_CREEKS],
  ['milll creek', BOTH_CREEKS],
  ['mill crek', BOTH_CREEKS],
  ['mill creek, wy', ['Mill Creek, Wyoming']],
  ['mill creek, mont', ['Mill Creek, Montana']],
  ['CAÑON', ['Cañon del Oso, Montana']],
  ['elk', []],
  [`%*?['"`, []],
])('searching a region’s names for %s', async (text, expected) => {
  const { phone } = await downloadPlaces();

  expect(searchPlaces(phone, text)).toEqual(expected);
});

test('names are downloaded once and survive a restart', async () => {
  const { phone, server } = await downloadPlaces();

  await phone.restartApp();

  expect(searchPlaces(phone, 'mill')).toEqual(BOTH_CREEKS);
  expect(server.regionRequestCount).toBe(1);
});

test('the user is told when a region has more names than the server sends', async () => {
  const { phone } = await downloadPlaces({ isTruncated: true });

  expect(phone.stores.notices.getState().text).toBe(
    'Elk basin is large: offline search has only the 3 names nearest its center.',
  );
});

test('overlapping regions list a name once', async () => {
  const { phone } = await downloadPlaces();

  await downloadRegion(phone);

  expect(searchPlaces(phone, 'mill')).toEqual(BOTH_CREEKS);
});

test('deleting a region deletes its names', async () => {
  const { phone, region } = await downloadPlaces();

  phone.stores.charts.getState().deleteRegion(region.id);
  await settleCharts();

  expect(searchPlaces(phone, 'mill')).toEqual([]);
});

test('an unreachable server does not hold up the tiles', async () => {
  const { region } = await downloadPlaces({ isReachable: false });

  expect(region.state).toBe('complete');
});

test.each<[string, (phone: TestPhone) => unknown]>([
  ['five minutes', phone => phone.clock.advanceTime(5 * 60_000)],
  ['a restart', phone => phone.restartApp()],
  ['a reconnection', phone => [false, true].forEach(phone.services.network.setOnline)],
])('names that the server could not send are fetched after %s', async (_, triggerRetry) => {
  const { phone, server } = await downloadPlaces({ isReachable: false });
  expect(searchPlaces(phone, 'mill')).toEqual([]);

  server.isReachable = true;
  await triggerRetry(phone);
  await settleCharts();

  expect(searchPlaces(phone, 'mill')).toEqual(BOTH_CREEKS);
});

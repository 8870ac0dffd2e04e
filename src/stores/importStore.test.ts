import { strToU8 } from 'fflate';
import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';
import {
  exportEverything,
  importFile,
  listStoredItems,
  reviewFile,
} from '../../tests/support/fileTransfer';
import { createGpx } from '../../tests/support/gpsFiles';
import { addPoint, ORIGIN } from '../../tests/support/records';

const TRACK_POINTS = '<trkpt lat="45" lon="-110"/><trkpt lat="45.01" lon="-110"/>';
const ROUTE_POINTS =
  '<rtept lat="45" lon="-110"/><rtept lat="45.01" lon="-110"/><rtept lat="45" lon="-110.01"/>';
const FILE = strToU8(
  createGpx(`<wpt lat="45" lon="-110"><name>Oak</name></wpt>
    <rte>${ROUTE_POINTS}</rte><rte><type>Area</type>${ROUTE_POINTS}</rte>
    <trk><trkseg>${TRACK_POINTS.repeat(3000)}</trkseg></trk>`),
);

const getPointNames = (phone: TestPhone) =>
  phone.stores.points.getState().points.map(point => point.name);

function renamePoint(phone: TestPhone, name: string) {
  const { points, savePoint } = phone.stores.points.getState();
  savePoint({ ...points[0]!, name }, points[0]!.id);
}

/** Samples are the last rows that an import writes. */
function failSampleWrites({ services: { database } }: TestPhone) {
  const { runStatement } = database;
  return jest.spyOn(database, 'runStatement').mockImplementation((sql, parameters) => {
    if (sql.includes('INTO track_samples')) {
      throw new Error('database or disk is full');
    }
    runStatement(sql, parameters);
  });
}

test('nothing is stored before the user confirms', async () => {
  const phone = await createTestPhone();
  await reviewFile(phone, FILE);
  expect(listStoredItems(phone)).toEqual([]);
});

test('each list shows its imported item at once', async () => {
  const phone = await createTestPhone();
  await importFile(phone, FILE);
  const { areas, points, routes, tracks } = phone.stores;
  const lists = [
    points.getState().points,
    areas.getState().areas,
    routes.getState().routes,
    tracks.getState().tracks,
  ];
  expect(lists.flat().map(record => record?.name)).toEqual([
    'Oak',
    'Imported area 1',
    'Imported route 1',
    'Imported track 1',
  ]);
});

test('importing the same file again adds nothing and keeps later edits', async () => {
  const phone = await createTestPhone();
  await importFile(phone, FILE);
  renamePoint(phone, 'White oak');
  const itemsBefore = listStoredItems(phone);
  phone.clock.advanceTime(60_000);
  await importFile(phone, FILE);
  expect(listStoredItems(phone)).toEqual(itemsBefore);
});

test('a disk that fills up midway keeps no part of the file, and a retry saves all of it', async () => {
  const phone = await createTestPhone();
  const spy = failSampleWrites(phone);
  await importFile(phone, FILE);
  expect(listStoredItems(phone)).toEqual([]);

  spy.mockRestore();
  await phone.stores.fileImport.getState().saveImport();
  expect(listStoredItems(phone)).toHaveLength(4);
});

test('a write made while an import is prepared survives its rollback', async () => {
  const phone = await createTestPhone();
  await reviewFile(phone, FILE);
  const saving = phone.stores.fileImport.getState().saveImport();
  addPoint(phone);
  failSampleWrites(phone);
  expect(await saving).toBe(false);
  expect(listStoredItems(phone)).toMatchObject([{ record: ORIGIN }]);
});

test('closing the session before the transaction saves nothing', async () => {
  const phone = await createTestPhone();
  await reviewFile(phone, FILE);
  const saving = phone.stores.fileImport.getState().saveImport();
  phone.stores.fileImport.getState().endSession();
  await saving;
  expect(listStoredItems(phone)).toEqual([]);
});

test('a slow file does not replace the review of one opened after it', async () => {
  const phone = await createTestPhone();
  const { openFile } = phone.stores.fileImport.getState();
  let finishLoading: (bytes: Uint8Array) => void = () => {};
  const slowOpening = openFile('slow.gpx', () => new Promise(resolve => (finishLoading = resolve)));
  await openFile('fast.gpx', async () => FILE);
  finishLoading(FILE);
  await slowOpening;
  expect(phone.stores.fileImport.getState().session).toMatchObject({ fileName: 'fast.gpx' });
});

describe('a file from another Ridgetine', () => {
  async function createTwoVersions() {
    const sender = await createTestPhone();
    addPoint(sender, { name: 'First' });
    const [olderFile] = await exportEverything(sender);
    sender.clock.advanceTime(60_000);
    renamePoint(sender, 'Second');
    const [newerFile] = await exportEverything(sender);
    return { olderFile: olderFile!, newerFile: newerFile!, recipient: await createTestPhone() };
  }

  test('updates what its older version added, with no duplicate', async () => {
    const { olderFile, newerFile, recipient } = await createTwoVersions();
    await importFile(recipient, olderFile);
    await importFile(recipient, newerFile);
    expect(getPointNames(recipient)).toEqual(['Second']);
  });

  test('does not undo a newer version, and says why', async () => {
    const { olderFile, newerFile, recipient } = await createTwoVersions();
    await importFile(recipient, newerFile);
    expect(await reviewFile(recipient, olderFile)).toMatchObject({
      plan: { plannedItems: [], skippedFeatures: [{ name: 'First', reason: 'savedCopyIsNewer' }] },
    });
  });
});

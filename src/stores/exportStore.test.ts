import fc from 'fast-check';
import { createTestPhone, type TestPhone } from '../../tests/support/createTestPhone';
import { exportEverything, importFile, listStoredItems } from '../../tests/support/fileTransfer';
import { itemListArbitrary } from '../../tests/support/itemArbitraries';
import { addPoint, ORIGIN } from '../../tests/support/records';
import { prepareItemWrite } from '../offline/itemRepository';
import { saveRoute } from '../offline/routeRepository';

async function restoreOnFreshInstall(phone: TestPhone) {
  const freshPhone = await createTestPhone();
  for (const bytes of await exportEverything(phone)) {
    await importFile(freshPhone, bytes);
  }
  return listStoredItems(freshPhone);
}

test('export, then import on a fresh install, restores everything', async () => {
  const property = fc.asyncProperty(itemListArbitrary, async items => {
    const phone = await createTestPhone();
    items.forEach(item => prepareItemWrite(phone.services.database, item)());
    const sortedItems = [...items].sort((first, second) =>
      first.record.id.localeCompare(second.record.id),
    );
    expect(await restoreOnFreshInstall(phone)).toEqual(sortedItems);
  });
  await fc.assert(property, { seed: 11, numRuns: 60 });
});

test('a point named Tom & Al <2> keeps its name', async () => {
  const phone = await createTestPhone();
  addPoint(phone, { name: 'Tom & Al <2>' });
  expect(await restoreOnFreshInstall(phone)).toMatchObject([{ record: { name: 'Tom & Al <2>' } }]);
});

test('a restored route still passes through its saved point', async () => {
  const phone = await createTestPhone();
  const { id: pointId } = addPoint(phone);
  const geometry = [ORIGIN, { lat: 46, lon: -110 }];
  const waypoints = geometry.map((vertex, geometryIndex) => ({
    ...vertex,
    geometryIndex,
    pointId: geometryIndex === 0 ? pointId : null,
    name: null,
    isFallbackLeg: false,
  }));
  const values = {
    id: 'route',
    name: 'In',
    notes: null,
    snapped: false,
    distanceM: 0,
    createdAt: 0,
    updatedAt: 0,
  };
  saveRoute(phone.services.database, { ...values, geometry, waypoints });
  expect((await restoreOnFreshInstall(phone)).at(-1)).toMatchObject({
    record: { waypoints: [{ pointId }, { pointId: null }] },
  });
});

test('a collection over the import limit is split into files that restore it', async () => {
  const phone = await createTestPhone();
  for (let index = 0; index < 6; index += 1) {
    addPoint(phone, { notes: 'x'.repeat(9_000_000) });
  }
  expect(await restoreOnFreshInstall(phone)).toHaveLength(6);
});

test('a title with path characters gives a plain file name', async () => {
  const phone = await createTestPhone();
  const { id } = addPoint(phone);
  await phone.stores.fileExport.getState().exportItems([{ kind: 'point', id }], '../Stand #2: N/E');
  expect(phone.services.documents.getSharedFiles()).toMatchObject([{ name: 'Stand 2 N E.gpx' }]);
});

test('a failed write is reported, and the next export can start', async () => {
  const phone = await createTestPhone();
  addPoint(phone);
  jest
    .spyOn(phone.services.documents, 'writeTemporaryFile')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  await exportEverything(phone);
  expect(phone.stores.notices.getState().text).toMatch(/^Couldn’t export/);
  expect(await exportEverything(phone)).toHaveLength(1);
});

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { createFakeDatabase } from '../../dev/database.fake';
import { searchRegionPlaces } from '../../src/offline/placeRepository';
import { readDeviceItems } from '../../src/offline/planRepository';
import { createStoredRouteDraft } from '../../src/offline/routeDraftRepository';
import { createAreaEditorStore } from '../../src/stores/areaEditorStore';
import { createTestPhone, type TestPhone } from '../support/createTestPhone';
import { listStoredItems } from '../support/fileTransfer';
import { ORIGIN } from '../support/records';
import { listTableNames } from './dumpDatabase';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const STORED_KEY_PATTERN = /createStoredValue(?:<.+>)?\(database, '(\w+)'\)/g;
const fileNames = readdirSync(FIXTURE_DIRECTORY);

function readFixture(fileName: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

async function launchWithFixture(fileName: string) {
  const database = createFakeDatabase(await initSqlJs());
  database.executeScript(readFixture(fileName));
  const state = { databaseBytes: database.exportBytes(), isOnline: false, token: 'token-1' };
  return createTestPhone({ isFirstRun: true, isSubscriber: true, state });
}

describe.each(fileNames)('%s', fileName => {
  let phone: TestPhone;
  beforeAll(async () => {
    phone = await launchWithFixture(fileName);
  });

  test('opens with its points, area, route and track', () => {
    expect(listStoredItems(phone).map(({ record }) => record)).toEqual(
      expect.arrayContaining(
        [
          { name: 'Bob’s cañón', notes: "It's steep", preferredWindDirections: ['NW'], ...ORIGIN },
          { name: 'Saddle', lat: 45.02 },
          { name: 'Lease', rings: [{ isHole: false, vertices: expect.arrayContaining([ORIGIN]) }] },
          { name: 'Way in', distanceM: expect.closeTo(1000, -1) },
          { name: 'Morning', state: 'saved', distanceM: expect.closeTo(70, -1.5) },
        ].map(values => expect.objectContaining(values)),
      ),
    );
  });

  test('resumes the recording, the navigation and the route draft', () => {
    const { navigation, recording } = phone.stores;
    expect(recording.getState().line.lengthM).toBeGreaterThan(30);
    expect(navigation.getState().session?.name).toBe('Way in');
    expect(navigation.getState().session?.progress.alongM).toBeGreaterThan(0);
    expect(createStoredRouteDraft(phone.services.database).read()?.draft.waypoints).toHaveLength(2);
  });

  test('resumes the area draft', () => {
    const { outline } = createAreaEditorStore(phone.services, phone.stores, undefined).getState();
    expect(outline.rings[0]?.vertices).toHaveLength(3);
  });

  test('keeps the chart and its place names', () => {
    expect(phone.stores.charts.getState().regions).toMatchObject([{ name: 'Elk basin' }]);
    expect(searchRegionPlaces(phone.services.database, 'elk', ORIGIN)).toHaveLength(1);
  });

  test('keeps the account, the group and what the group reported', () => {
    const { account, alerts, groups, members, overdue } = phone.stores;
    expect(account.getState().user?.displayName).toBe('Alex Moss');
    expect(groups.getState().activeGroupId).toBe('elk');
    expect(members.getState().membersByGroupId.elk?.[1]?.position?.lat).toBe(45.009);
    expect(alerts.getState().alerts).toMatchObject([{ displayName: 'Jo Ruiz' }]);
    expect(overdue.getState().hunters).toMatchObject([{ displayName: 'Jo Ruiz' }]);
    expect(readDeviceItems(phone.services.database).planItems).toHaveLength(1);
  });

  test('stays hidden, with everything that was unsent still queued', () => {
    const { entries } = phone.stores.outbox.getState();
    expect(phone.stores.sharing.getState().isHidden).toBe(true);
    expect(entries.map(({ kind }) => kind).sort()).toEqual([
      'return',
      'sharing',
      'sos',
      'sosReceipt',
      'sosResolution',
      'stand',
    ]);
  });

  test('keeps the settings and the other choices', () => {
    const { map, settings, trip, wind } = phone.stores;
    expect(settings.getState().settings).toMatchObject({ units: 'metric', powerSavingMode: true });
    expect(map.getState().camera).toMatchObject({ center: ORIGIN, zoom: 13 });
    expect(trip.getState().trip.endMs).toBe(Date.UTC(2026, 10, 14));
    expect(wind.getState().wind?.direction).toBe('SW');
  });
});

describe('the fixtures together', () => {
  const sql = fileNames.map(readFixture).join('');

  test('have rows in every table', async () => {
    const tableNames = listTableNames((await createTestPhone()).services.database);
    expect(tableNames.filter(name => !sql.includes(`INSERT INTO ${name} `))).toEqual([]);
  });

  test('have every stored value', () => {
    const keys = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter(name => /(?<!\.test)\.ts$/.test(name))
      .map(name => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
      .flatMap(source => [...source.matchAll(STORED_KEY_PATTERN)].map(match => match[1]));

    expect(keys).toContain('settings');
    expect(keys.filter(key => !sql.includes(`stored_values VALUES ('${key}'`))).toEqual([]);
  });
});

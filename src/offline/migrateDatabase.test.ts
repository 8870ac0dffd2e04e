import initSqlJs from 'sql.js';
import { createFakeDatabase } from '../../dev/database.fake';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

async function openDatabase() {
  return createFakeDatabase(await initSqlJs(), null);
}

test.each(MIGRATIONS.map((_, index) => index))(
  'a database at version %i reaches the schema of a fresh install',
  async version => {
    const [upgraded, fresh] = [await openDatabase(), await openDatabase()];
    migrateDatabase(upgraded, MIGRATIONS.slice(0, version));
    migrateDatabase(upgraded);
    migrateDatabase(fresh);
    const query = 'SELECT sql FROM sqlite_schema ORDER BY name';
    expect(upgraded.selectRows(query)).toEqual(fresh.selectRows(query));
    expect(upgraded.selectRows('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  },
);

test('a failed migration leaves nothing behind', async () => {
  const database = await openDatabase();
  expect(() => migrateDatabase(database, ['CREATE TABLE first (id); INVALID SQL'])).toThrow();
  expect(database.selectRows('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a database from a newer version is refused', async () => {
  const database = await openDatabase();
  migrateDatabase(database);
  expect(() => migrateDatabase(database, MIGRATIONS.slice(0, 1))).toThrow(/newer/);
});

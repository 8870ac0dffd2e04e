import type { Database } from '../interfaces/Database';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

export function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): void {
  database.executeScript('PRAGMA foreign_keys = ON');
  const version =
    database.selectRows<{ user_version: number }>('PRAGMA user_version')[0]?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      `Database user_version ${version} is newer than the latest migration, ${migrations.length}`,
    );
  }
  migrations.slice(version).forEach((sql, index) => {
    runInTransaction(database, () => {
      database.executeScript(sql);
      database.executeScript(`PRAGMA user_version = ${version + index + 1}`);
    });
  });
}

import { openDatabaseSync } from 'expo-sqlite';
import type { Database, SqlValue } from '../interfaces/Database';

export function openDatabase(): Database {
  const database = openDatabaseSync('ridgetine.db');
  // A commit then costs one sync of the log, which matters at one commit for each GPS fix.
  database.execSync('PRAGMA journal_mode = WAL');
  return {
    executeScript: sql => database.execSync(sql),
    runStatement: (sql, parameters = []) => void database.runSync(sql, parameters),
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.getAllSync<Row>(sql, parameters),
  };
}

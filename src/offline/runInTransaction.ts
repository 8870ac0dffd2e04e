import type { Database } from '../interfaces/Database';

/** Calls can nest. `operation` must be synchronous. */
export function runInTransaction(database: Database, operation: () => void): void {
  database.executeScript('SAVEPOINT operation');
  try {
    operation();
    database.executeScript('RELEASE operation');
  } catch (error) {
    try {
      database.executeScript('ROLLBACK TO operation; RELEASE operation');
    } catch {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and removed the savepoint.
    }
    throw error;
  }
}

import type { Database } from '../interfaces/Database';

/**
 * Commits the writes of `operation` without waiting for the disk. In WAL mode they survive a kill,
 * and a power loss can undo them but corrupts nothing. It cannot run inside a transaction.
 */
export function runWithoutDiskSync(database: Database, operation: () => void): void {
  database.executeScript('PRAGMA synchronous = NORMAL');
  try {
    operation();
  } finally {
    database.executeScript('PRAGMA synchronous = FULL');
  }
}

import type { OutboxEntry } from '../domain/buddies/outbox';
import type { Database } from '../interfaces/Database';
import { runInTransaction } from './runInTransaction';

type OutboxRow = Omit<OutboxEntry, 'payload'> & { payload: string };

/** Oldest first. */
export function listOutboxEntries(database: Database): OutboxEntry[] {
  return database
    .selectRows<OutboxRow>('SELECT kind, key, payload FROM outbox ORDER BY rowid')
    .map(row => ({ ...row, payload: JSON.parse(row.payload) as OutboxEntry['payload'] }));
}

export function saveOutboxEntry(database: Database, { kind, key, payload }: OutboxEntry): void {
  database.runStatement('REPLACE INTO outbox (kind, key, payload) VALUES (?, ?, ?)', [
    kind,
    key,
    JSON.stringify(payload),
  ]);
}

export function replaceOutboxEntries(database: Database, entries: readonly OutboxEntry[]): void {
  runInTransaction(database, () => {
    database.runStatement('DELETE FROM outbox');
    entries.forEach(entry => saveOutboxEntry(database, entry));
  });
}

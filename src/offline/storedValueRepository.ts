import type { Database } from '../interfaces/Database';

export interface StoredValue<Value> {
  read(): Value | null;
  write(value: Value): void;
  remove(): void;
}

/** One small JSON record, such as the settings or the last map view. */
export function createStoredValue<Value>(database: Database, key: string): StoredValue<Value> {
  return {
    read() {
      const [row] = database.selectRows<{ json: string }>(
        'SELECT json FROM stored_values WHERE key = ?',
        [key],
      );
      return row ? (JSON.parse(row.json) as Value) : null;
    },
    write(value) {
      database.runStatement('REPLACE INTO stored_values (key, json) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
    remove() {
      database.runStatement('DELETE FROM stored_values WHERE key = ?', [key]);
    },
  };
}

import type { SqlJsStatic } from 'sql.js';
import type { Database, SqlValue } from '../src/interfaces/Database';

export interface FakeDatabase extends Database {
  /** The database file, for `createFakeDatabase` to reopen. */
  exportBytes(): Uint8Array;
  /** While the disk is full, each write throws and each read works. */
  setDiskFull(isDiskFull: boolean): void;
  /** The number of `executeScript` and `runStatement` calls. */
  getWriteCount(): number;
}

export function createFakeDatabase(sqlJs: SqlJsStatic, bytes?: Uint8Array | null): FakeDatabase {
  const connection = new sqlJs.Database(bytes?.slice());
  let writeCount = 0;

  function runWrite(write: () => void): void {
    writeCount += 1;
    try {
      write();
    } catch (error) {
      const isReadOnlyError = String(error).includes('readonly database');
      throw isReadOnlyError ? new Error('database or disk is full', { cause: error }) : error;
    }
  }

  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executeScript: sql => runWrite(() => connection.exec(sql)),
    runStatement: (sql, parameters = []) => runWrite(() => connection.run(sql, parameters)),
    selectRows,
    exportBytes() {
      // sql.js reopens the connection to export it, which resets these pragmas.
      const pragmas = ['foreign_keys', 'query_only'].map(
        name => `PRAGMA ${name} = ${connection.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]};`,
      );
      const exportedBytes = connection.export();
      connection.exec(pragmas.join(''));
      return exportedBytes;
    },
    setDiskFull: isDiskFull => connection.exec(`PRAGMA query_only = ${Number(isDiskFull)}`),
    getWriteCount: () => writeCount,
  };
}

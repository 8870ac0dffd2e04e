export type SqlValue = string | number | null;

/** Synchronous, so that a write is on disk when the call returns and transactions cannot interleave. */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): void;
  runStatement(sql: string, parameters?: SqlValue[]): void;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
}

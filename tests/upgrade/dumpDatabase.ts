import type { Database } from '../../src/interfaces/Database';

export function listTableNames(database: Database) {
  return database
    .selectRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({ name }) => name);
}

export function readSchemaVersion(database: Database) {
  return database.selectRows<{ user_version: number }>('PRAGMA user_version')[0]!.user_version;
}

function listInsertStatements(database: Database, tableName: string) {
  const values = database
    .selectRows<{ name: string }>('SELECT name FROM pragma_table_info(?)', [tableName])
    .map(({ name }) => `quote("${name}")`)
    .join(" || ', ' || ");
  return database
    .selectRows<{ text: string }>(`SELECT ${values} AS text FROM ${tableName}`)
    .map(({ text }) => `INSERT INTO ${tableName} VALUES (${text})`);
}

export function dumpDatabase(database: Database) {
  const schemaRows = database.selectRows<{ sql: string }>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL',
  );
  const statements = [
    `PRAGMA user_version = ${readSchemaVersion(database)}`,
    ...schemaRows.map(({ sql }) => sql),
    ...listTableNames(database).flatMap(name => listInsertStatements(database, name)),
  ];
  return statements.map(statement => `${statement};\n`).join('');
}

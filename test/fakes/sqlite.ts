import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import type { Connection, SqlValue } from '@/lib/storage/connection';

const wasm = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
const loading = initSqlJs({ wasmBinary: new Uint8Array(wasm).buffer });

export type MemorySqlite = Awaited<ReturnType<typeof openMemorySqlite>>;

/** Real SQLite in memory, which can be told to fail. */
export async function openMemorySqlite(file?: Uint8Array) {
  const engine = new (await loading).Database(file);

  const sqlite = {
    engine,
    /** Sees each statement before it runs. A test can throw from here. */
    onStatement: undefined as ((sql: string, values: SqlValue[]) => void) | undefined,
    connection: {
      execAsync: (sql) => run(sql, [], () => void engine.exec(sql)),
      runAsync: (sql, values) => run(sql, values, () => engine.run(sql, values)),
      getAllAsync: <Row>(sql: string, values: SqlValue[]) =>
        run(sql, values, () => rowsOf(sql, values) as Row[]),
    } satisfies Connection,

    /** Makes the statement with this index fail, counting from 0 at the next one. */
    failStatement(index: number): void {
      let seen = 0;
      sqlite.onStatement = () => {
        if (seen++ === index) throw new Error('disk I/O error');
      };
    },

    recordStatements() {
      const statements: { sql: string; values: SqlValue[] }[] = [];
      sqlite.onStatement = (sql, values) => void statements.push({ sql, values });
      return statements;
    },
  };

  function run<T>(sql: string, values: SqlValue[], execute: () => T): Promise<T> {
    return new Promise((resolve) => {
      sqlite.onStatement?.(sql, values);
      resolve(execute());
    });
  }

  function rowsOf(sql: string, values: SqlValue[]): unknown[] {
    const statement = engine.prepare(sql, values);
    const columns = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const row = statement.get();
      rows.push(Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    }
    statement.free();
    return rows;
  }

  return sqlite;
}

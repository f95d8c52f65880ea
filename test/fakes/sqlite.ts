import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import type { DatabaseFile } from '@/lib/device/sqlite';
import type { Connection, SqlValue } from '@/lib/storage/connection';

import { SimulatedFailure } from '../failures';

const PAGE_BYTES = 4096;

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
      closeAsync: async () => {},
    } satisfies Connection,

    failNextRead: () => failNext(/^\s*SELECT/),
    failNextWrite: () => failNext(/^\s*(INSERT|UPDATE|DELETE)/),

    /** A copy of this database with one page overwritten by zeros. Pages are counted from 1. */
    withPageZeroed: (page: number): Uint8Array =>
      engine.export().fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES),

    lastPageWith: (text: string) =>
      Math.floor(Buffer.from(engine.export()).lastIndexOf(text) / PAGE_BYTES) + 1,

    recordStatements() {
      const statements: { sql: string; values: SqlValue[] }[] = [];
      sqlite.onStatement = (sql, values) => void statements.push({ sql, values });
      return statements;
    },
  };

  function failNext(statement: RegExp): void {
    sqlite.onStatement = (sql) => {
      if (!statement.test(sql)) return;
      sqlite.onStatement = undefined;
      throw new SimulatedFailure('disk I/O error');
    };
  }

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

export class FakeDatabaseFile implements DatabaseFile {
  setAsideFiles: MemorySqlite[] = [];

  constructor(public sqlite: MemorySqlite) {}

  async open() {
    return this.sqlite.connection;
  }

  async setAside() {
    this.setAsideFiles.push(this.sqlite);
    this.sqlite = await openMemorySqlite();
  }
}

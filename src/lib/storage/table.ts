import type { Connection, SqlValue } from './connection';

/** Each statement is a trip to native code, and SQLite allows 32,766 values in one. */
const ROWS_PER_STATEMENT = 200;

export function listColumns(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}

/** What every table of records can do. */
export function recordTable<Row extends Record<keyof Row, SqlValue>>(
  connection: Connection,
  table: string,
  columns: readonly (keyof Row & string)[],
) {
  const names = listColumns(columns);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const updates = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`)
    .join(', ');

  return {
    /** Every record, tombstones included, in the order in which they were first saved. */
    all: () => connection.getAllAsync<Row>(`SELECT ${names} FROM ${table} ORDER BY rowid`, []),

    /** Adds or updates the records, in the order given. */
    save: async (records: Row[]): Promise<void> => {
      for (let from = 0; from < records.length; from += ROWS_PER_STATEMENT) {
        const rows = records.slice(from, from + ROWS_PER_STATEMENT);
        await connection.runAsync(
          `INSERT INTO ${table} (${names}) VALUES ${rows.map(() => placeholders).join(', ')}
           ON CONFLICT (id) DO UPDATE SET ${updates}`,
          rows.flatMap((row) => columns.map((column) => row[column])),
        );
      }
    },
  };
}

import type { Connection, SqlValue } from './connection';

/** Each statement is a trip to native code, and SQLite allows 32,766 values in one. */
const ROWS_PER_STATEMENT = 200;

/** Names every field of a row, so that a field with no column does not compile. */
export type Columns<Row> = Record<keyof Row, true>;

/** What every table of records can do. */
export function recordTable<Row extends Record<keyof Row, SqlValue>>(
  connection: Connection,
  table: string,
  columnSet: Columns<Row>,
) {
  const columns = Object.keys(columnSet) as (keyof Row & string)[];
  const names = columns.map((column) => `"${column}"`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const updates = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = excluded."${column}"`)
    .join(', ');

  const select = (clauses: string, values: SqlValue[] = []) =>
    connection.getAllAsync<Row>(`SELECT ${names} FROM ${table} ${clauses}`, values);

  return {
    select,

    /** Every record, tombstones included, in the order in which they were first saved. */
    all: () => select('ORDER BY rowid'),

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

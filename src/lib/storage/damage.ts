import type { Entry } from '@/domain/records';

import { selectValue, type Connection } from './connection';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite does not always pass the code on. */
const DAMAGE = /database disk image is malformed|malformed database schema|file is not a database/;

/** False for failures that can pass, such as a full disk or a locked file. */
export function isDamageError(error: unknown): boolean {
  return DAMAGE.test(String(error));
}

/** Null if the read meets a damaged part of the file. */
export async function unlessDamaged<T>(read: Promise<T>): Promise<T | null> {
  try {
    return await read;
  } catch (error) {
    if (isDamageError(error)) return null;
    throw error;
  }
}

/** Reads the entries around the damaged parts of their table, by halving each range that fails. */
export async function salvageEntries(
  connection: Connection,
): Promise<{ entries: Entry[]; isComplete: boolean }> {
  const selectNumber = (sql: string) => unlessDamaged(selectValue<number>(connection, sql));

  async function readRows(first: number, last: number): Promise<Entry[]> {
    const sql = 'SELECT * FROM entries WHERE rowid BETWEEN ? AND ?';
    const rows = await unlessDamaged(connection.getAllAsync<Entry>(sql, [first, last]));
    if (rows || first >= last) return rows ?? [];
    const middle = Math.floor((first + last) / 2);
    return [...(await readRows(first, middle)), ...(await readRows(middle + 1, last))];
  }

  // Rows are numbered from 1 with no gaps. The first query reads the table, and the second an index.
  const count =
    (await selectNumber('SELECT MAX(rowid) FROM entries')) ??
    (await selectNumber('SELECT COUNT(*) FROM entries'));
  const entries = await readRows(1, count ?? 0);
  return { entries, isComplete: entries.length === count };
}

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** The first column of a query's first row. */
export async function selectValue<Value extends SqlValue>(
  connection: Connection,
  sql: string,
  values: SqlValue[] = [],
): Promise<Value | null> {
  const [row = {}] = await connection.getAllAsync<Record<string, Value>>(sql, values);
  return Object.values<Value>(row)[0] ?? null;
}

/** Rolls back if the job throws. The caller keeps other work off the connection meanwhile. */
export async function inTransaction<T>(connection: Connection, job: () => Promise<T>): Promise<T> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await job();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // The job's error is the one to report. The database rolls back again before its next job.
    await rollBack(connection).catch(() => undefined);
    throw error;
  }
}

/** Resolves only if no transaction is left open. */
export async function rollBack(connection: Connection): Promise<void> {
  try {
    await connection.execAsync('ROLLBACK');
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back by itself.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

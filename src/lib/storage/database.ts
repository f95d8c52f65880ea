import { createQueue } from '../queue';
import { inTransaction, type Connection } from './connection';
import { migrate } from './migrations';
import { createRepository, type Repository } from './repository';

// The cache may grow to 32 MB, which only a restore of decades of entries uses.
const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA cache_size = -32000';

type Job<T> = (repository: Repository) => Promise<T>;

export interface Database {
  read<T>(job: Job<T>): Promise<T>;
  /** Saves all of the job's writes, or none if it throws. */
  transaction<T>(job: Job<T>): Promise<T>;
}

/**
 * One connection and one queue for all access, because expo-sqlite lets unrelated queries into an
 * open transaction. The first job opens and migrates. If that fails, the next one tries again.
 */
export function createDatabase(open: () => Promise<Connection>): Database {
  const enqueue = createQueue();
  let connection: Connection | undefined;
  let repository: Repository | undefined;

  async function connect() {
    connection ??= await open();
    if (!repository) {
      await connection.execAsync(PRAGMAS);
      await migrate(connection);
      repository = createRepository(connection);
    }
    return { connection, repository };
  }

  return {
    read: (job) => enqueue(async () => job((await connect()).repository)),
    transaction: (job) =>
      enqueue(async () => {
        const connected = await connect();
        return inTransaction(connected.connection, () => job(connected.repository));
      }),
  };
}

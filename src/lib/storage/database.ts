import type { Settings } from '@/domain/settings';

import { createQueue } from '../queue';
import { inTransaction, rollBack, type Connection } from './connection';
import { isDamageError } from './damage';
import { migrate } from './migrations';
import { createRepository, type Repository } from './repository';

// The cache may grow to 32 MB, which only a restore of decades of entries uses.
const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA cache_size = -32000';

type Job<T> = (repository: Repository) => Promise<T>;

export interface Database {
  read<T>(job: Job<T>): Promise<T>;
  /** Saves all of the job's writes, or none if it throws. */
  transaction<T>(job: Job<T>): Promise<T>;
  /** Calls the listener whenever a job fails because the file is damaged. Returns a cleanup function. */
  onDamage(listener: () => void): () => void;
  /** Closes the file for `setAside` to move. The next job opens a new one, with these settings. */
  replaceFile(setAside: () => Promise<void>, settings: Partial<Settings>): Promise<void>;
}

/**
 * One connection and one queue for all access, because expo-sqlite lets unrelated queries into an
 * open transaction. The first job opens and migrates. If that fails, the next one tries again.
 */
export function createDatabase(open: () => Promise<Connection>): Database {
  const enqueue = createQueue();
  const damageListeners = new Set<() => void>();
  let connection: Connection | undefined;
  let repository: Repository | undefined;
  let needsRollback = false;
  let settingsForNewFile: Partial<Settings> | undefined;

  async function connect() {
    connection ??= await open();
    if (needsRollback) {
      await rollBack(connection);
      needsRollback = false;
    }
    if (!repository) {
      await connection.execAsync(PRAGMAS);
      await migrate(connection);
      repository = createRepository(connection);
    }
    if (settingsForNewFile) {
      await repository.settings.change(settingsForNewFile);
      settingsForNewFile = undefined;
    }
    return { connection, repository };
  }

  function run<T>(job: (repository: Repository, connection: Connection) => Promise<T>) {
    return enqueue(async () => {
      try {
        const connected = await connect();
        return await job(connected.repository, connected.connection);
      } catch (error) {
        // Roll back before the next job, in case this job's rollback failed.
        needsRollback = true;
        if (isDamageError(error)) damageListeners.forEach((listener) => listener());
        throw error;
      }
    });
  }

  return {
    read: (job) => run((repository) => job(repository)),
    transaction: (job) =>
      run((repository, connection) => inTransaction(connection, () => job(repository))),

    onDamage(listener) {
      damageListeners.add(listener);
      return () => damageListeners.delete(listener);
    },

    replaceFile: (setAside, settings) =>
      enqueue(async () => {
        const closing = connection;
        connection = undefined;
        repository = undefined;
        await closing?.closeAsync();
        await setAside();
        settingsForNewFile = settings;
      }),
  };
}

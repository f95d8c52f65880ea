import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from '../storage/connection';
import { excludeDatabaseFromCloudBackup } from './privacy';

export async function openSqlite(): Promise<Connection> {
  await excludeDatabaseFromCloudBackup();
  // On Android two opens otherwise share a handle, and releasing either closes both.
  return openDatabaseAsync('doba.db', { useNewConnection: true });
}

import { openDatabaseAsync } from 'expo-sqlite';

import { excludeDatabaseFromCloudBackup } from './privacy';
import type { Connection } from '../storage/connection';

export interface DatabaseFile {
  open(): Promise<Connection>;
}

export const sqliteFile: DatabaseFile = {
  async open() {
    await excludeDatabaseFromCloudBackup();
    // On Android two opens otherwise share a handle, and releasing either closes both.
    return openDatabaseAsync('doba.db', { useNewConnection: true });
  },
};

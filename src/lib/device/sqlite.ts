import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { excludeDatabaseFromCloudBackup } from './privacy';
import type { Connection } from '../storage/connection';

export interface DatabaseFile {
  open(): Promise<Connection>;
  /** Gives the closed file another name, so that the next `open` makes a new one. */
  setAside(newName: string): Promise<void>;
}

/** Named by expo-sqlite. The whole folder is kept out of cloud backups. */
const FOLDER = 'SQLite';
const NAME = 'doba.db';

export const sqliteFile: DatabaseFile = {
  async open() {
    await excludeDatabaseFromCloudBackup();
    // On Android two opens otherwise share a handle, and releasing either closes both.
    return openDatabaseAsync(NAME, { useNewConnection: true });
  },

  // eslint-disable-next-line @typescript-eslint/require-await -- `async` turns a throw into a rejection.
  async setAside(newName) {
    // A crash can leave a journal. The database goes last, so that any failure leaves it in place.
    for (const suffix of ['-journal', '']) {
      const file = new File(Paths.document, FOLDER, NAME + suffix);
      if (file.exists) file.rename(newName + suffix);
    }
  },
};

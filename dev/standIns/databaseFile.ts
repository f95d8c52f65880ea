import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/lib/device/sqlite';

/** A browser's database cannot be renamed, so the next one gets the new name instead. */
export function browserDatabaseFile(name: string): DatabaseFile {
  return {
    open: () => openDatabaseAsync(localStorage.getItem(name) ?? name),
    setAside: (newName) => Promise.resolve(localStorage.setItem(name, newName)),
  };
}

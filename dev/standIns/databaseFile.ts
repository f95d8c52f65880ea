import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/lib/device/sqlite';

export function browserDatabaseFile(name: string): DatabaseFile {
  return { open: () => openDatabaseAsync(name) };
}

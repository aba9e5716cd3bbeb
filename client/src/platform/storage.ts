import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { RxStorage } from 'rxdb';
import { createSqliteStorage } from './storage-sqlite';

/** A phone runs one copy of the app, so its tasks need only wait for each other. */
export { inTurn as exclusively } from './storage-queue';
export const isSharedByTabs: boolean = false;

/** Neither system backs these up. iOS may empty its one when the phone is nearly full. */
function directoryOutsideBackups(): string {
  return Platform.OS === 'ios'
    ? Paths.cache.uri
    : new Directory(Paths.document.parentDirectory, 'no_backup').uri;
}

export function createStorage({
  isBackedUp,
}: {
  isBackedUp: boolean;
}): RxStorage<unknown, unknown> {
  return createSqliteStorage((name): Promise<SQLiteDatabase> =>
    openDatabaseAsync(`${name}.db`, {}, isBackedUp ? undefined : directoryOutsideBackups()),
  );
}

/** A phone never evicts an app's documents. */
export function askToKeepStorage(): void {}

import type { RxStorage } from 'rxdb';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { inTurn } from './storage-queue';

export const isSharedByTabs: boolean = true;

export function createStorage(): RxStorage<unknown, unknown> {
  return getRxStorageDexie();
}

// Browsers withhold locks and persistence from plain HTTP, as when a phone tries a laptop's demo.

/** Runs `task` while no other task of that name runs, in this tab or another. */
export function exclusively<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  return isSecureContext ? navigator.locks.request(name, task) : inTurn(name, task);
}

/** Asks the browser not to evict our data when the disk runs low. Some browsers ask the user. */
export function askToKeepStorage(): void {
  if (isSecureContext) void navigator.storage.persist();
}

import type { SyncHeads } from '@fishing-permits/domain/api/sync';
import { useDeviceValue } from './device-value';
import { isOnline$ } from './http/transport';
import { liveHook } from './store/live-hook';
import { catalogueCheckpoint, lastContact, lastSyncedAt, syncError$ } from './sync/sync-state';

export { syncNow } from './sync/sync';

export interface SyncStatus {
  /** False without a network, and also when requests hang or fail. */
  isOnline: boolean;
  /** When the last sync ended well. */
  lastSyncedAt: string | null;
  /** The catalogue has not arrived whole yet, so an empty list means "wait" and not "none". */
  isFirstSyncPending: boolean;
  /** Why the last sync failed. Null if it went well. */
  error: unknown;
  /** This and the rest are as of the last contact with the server. */
  mode: SyncHeads['mode'] | null;
  mapStyleUrl: string | null;
  publicKeys: readonly string[];
}

const NO_KEYS: readonly string[] = [];
const useOnlineChanges = liveHook(() => isOnline$);
const useSyncError = liveHook(() => syncError$);

export function useIsOnline(): boolean {
  return useOnlineChanges() ?? isOnline$.value;
}

export function useSyncStatus(): SyncStatus {
  const contact = useDeviceValue(lastContact);
  const syncedAt = useDeviceValue(lastSyncedAt);
  const hasCatalogue = useDeviceValue(catalogueCheckpoint).isWhole;
  return {
    isOnline: useIsOnline(),
    lastSyncedAt: syncedAt,
    isFirstSyncPending: syncedAt === null && !hasCatalogue,
    error: useSyncError() ?? null,
    mode: contact?.mode ?? null,
    mapStyleUrl: contact?.mapStyleUrl ?? null,
    publicKeys: contact?.publicKeys ?? NO_KEYS,
  };
}

import type { ReactNode } from 'react';
import { defer, merge, Observable, switchMap } from 'rxjs';
import { clearSession } from './account/end-session';
import { profile, readToken, withSessionLock } from './account/session-state';
import { deviceValuesLoaded$ } from './device-value';
import { useLicenses } from './licenses';
import { checkForLostWrites } from './outbox/lost-writes';
import { liveHook } from './store/live-hook';
import { keepSynced } from './sync/keep-synced';
import { syncError$ } from './sync/sync-state';

/** The database and the secure store can be wiped, or restored from a backup, one without the other. */
function reconcileStores(): Promise<void> {
  return withSessionLock(async () => {
    await checkForLostWrites();
    if (profile.current() && !(await readToken())) await clearSession('refused');
  });
}

const reconciled$ = defer(async () => {
  // Neither a full disk nor a failing keychain may keep an angler from showing a permit.
  await reconcileStores().catch((error: unknown) => syncError$.next(error));
  return true;
});

// The sync starts before the first screen is drawn, so that the server answers meanwhile. Whatever
// it does to the session waits behind `reconcileStores`, which is first in line for the lock.
const useIsOpen = liveHook(() =>
  deviceValuesLoaded$.pipe(switchMap(() => merge(reconciled$, new Observable<never>(keepSynced)))),
);

/**
 * Renders its children once the session is known, and keeps the store in sync.
 * It throws to the nearest error boundary if the store cannot be opened.
 */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const isOpen = useIsOpen();
  // Kept in memory from the start, so that a permit is in its screen's first frame.
  useLicenses();
  return isOpen ? children : null;
}

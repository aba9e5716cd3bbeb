import { type ReactNode, useEffect } from 'react';
import { concatMap, EMPTY } from 'rxjs';
import { clearSession } from './account/end-session';
import { profile, readToken, withSessionLock } from './account/session-state';
import { deviceValuesLoaded$ } from './device-value';
import { checkForLostWrites } from './outbox/lost-writes';
import { liveHook } from './store/live-hook';
import { keepSynced } from './sync/keep-synced';

/** The database and the secure store can be wiped, or restored from a backup, one without the other. */
async function reconcileStores(): Promise<true> {
  await withSessionLock(async () => {
    await checkForLostWrites();
    if (profile.current() && !(await readToken())) await clearSession('refused');
  });
  return true;
}

const useIsOpen = liveHook(() =>
  deviceValuesLoaded$.pipe(concatMap((_, index) => (index === 0 ? reconcileStores() : EMPTY))),
);

/**
 * Renders its children once the session is known, and keeps the store in sync.
 * It throws to the nearest error boundary if the store cannot be opened.
 */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const isOpen = useIsOpen();
  useEffect(() => {
    if (!isOpen) return undefined;
    const syncing = keepSynced();
    return () => syncing.unsubscribe();
  }, [isOpen]);
  return isOpen ? children : null;
}

/** The permits on this device. They stay readable after the server has ended the session. */
import type { License } from '@fishing-permits/domain/schemas/license';
import { map } from 'rxjs';
import { ownerId, withSessionLock } from './account/session-state';
import { keepLaterLicense } from './store/later-license';
import { liveHook } from './store/live-hook';
import { copiesOf, licenses, UNSYNCED, valuesOf } from './store/tables';
import { requestSync } from './sync/sync-requests';

export const useLicenses = liveHook(() => licenses.watch().pipe(map(valuesOf)));

/** Undefined while the store is read, and null if the device lacks it. */
export function useLicense(id: string): License | null | undefined {
  const all = useLicenses();
  return all && (all.find((license) => license.id === id) ?? null);
}

/** Keeps a permit that was just bought, unless its buyer has left the device meanwhile. */
export async function storeLicense(license: License): Promise<void> {
  await withSessionLock(async () => {
    if (license.userId !== (await ownerId.read())) return;
    await licenses.put(copiesOf([license], UNSYNCED), keepLaterLicense);
  });
  requestSync();
}

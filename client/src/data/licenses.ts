/** The permits on this device. They stay readable after the server has ended the session. */
import type { License } from '@fishing-permits/domain/schemas/license';
import { combineLatest, map, type Observable } from 'rxjs';
import { ownerId, withSessionLock } from './account/session-state';
import { keepLaterLicense, latestLicenses } from './store/later-license';
import { liveHook } from './store/live-hook';
import { copiesOf, guestOrders, licenses, UNSYNCED, valuesOf } from './store/tables';
import { requestSync } from './sync/sync-requests';

/** The account's, and those bought here without one. An order that has joined the account is in both. */
export function watchLicenses(): Observable<License[]> {
  return combineLatest([licenses.watch(), guestOrders.watch()]).pipe(
    map(([own, orders]) =>
      latestLicenses(valuesOf(own), ...orders.map(({ value }) => value.licenses)),
    ),
  );
}

export const useLicenses = liveHook(watchLicenses);
export const useAccountLicenses = liveHook(() => licenses.watch().pipe(map(valuesOf)));

/** Undefined while the store is read, and null if the device lacks it. */
export function useLicense(id: string): License | null | undefined {
  const all = useLicenses();
  return all && (all.find((license) => license.id === id) ?? null);
}

/** Keeps a permit that was just bought, unless its buyer has left the device meanwhile. */
export async function storeLicense(license: License): Promise<void> {
  await withSessionLock(async () => {
    const order = await guestOrders.get(license.orderId);
    if (order) {
      const value = { ...order.value, licenses: latestLicenses(order.value.licenses, [license]) };
      await guestOrders.put([{ ...order, value }]);
    } else if (license.userId && license.userId === (await ownerId.read())) {
      await licenses.put(copiesOf([license], UNSYNCED), keepLaterLicense);
    }
  });
  requestSync();
}

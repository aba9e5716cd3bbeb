import { syncHeads } from '@fishing-permits/domain/api/sync';
import { clearLeftoverCaches } from '../account/end-session';
import { sendRevocations } from '../account/revocations';
import { readToken } from '../account/session-state';
import { ordersInTurn, syncOrders } from '../guest/sync-orders';
import { apiAs } from '../http/send';
import { syncPasses } from '../kept-passes';
import { coalesce } from './coalesce';
import { pullAreaDetails, pullCatalogue } from './pull-catalogue';
import { ignoreEndedAccess, syncAccount } from './sync-account';
import { lastContact, lastSyncedAt, syncError$ } from './sync-state';

/**
 * Brings the device up to date, but for the areas' details, which follow behind.
 * It never rejects: `useSyncStatus` tells how it went.
 */
export const syncNow = coalesce('sync', async () => {
  try {
    await syncOnce().finally(clearLeftoverCaches);
    syncError$.next(null);
    void syncAreaDetailsNow();
  } catch (error) {
    syncError$.next(error);
  }
});

/** Apart from the rest, so that megabytes of outlines never hold up a permit or a log. */
export const syncAreaDetailsNow = coalesce('sync details', async () => {
  try {
    const contact = await lastContact.read();
    if (contact) await pullAreaDetails(contact);
  } catch (error) {
    syncError$.next(error);
  }
});

async function syncOnce(): Promise<void> {
  const token = await readToken();
  const orderIds = await ordersInTurn();
  const query = { orders: orderIds.join(',') || undefined };
  const heads = await apiAs(token)(syncHeads, { query }).catch((error: unknown) => {
    ignoreEndedAccess(error);
    return apiAs(null)(syncHeads, { query });
  });
  const { own: _own, orgs: _orgs, guestOrders: _orders, serverTime, ...contact } = heads;

  // Each part gets its chance, and has ended, before another's failure is reported.
  const parts = [
    pullCatalogue(contact),
    lastContact.set(contact),
    sendRevocations(),
    syncPasses(),
    syncOrders(orderIds, heads),
    token ? syncAccount(token, heads).catch(ignoreEndedAccess) : Promise.resolve(),
  ];
  await Promise.allSettled(parts);
  await Promise.all(parts);
  await lastSyncedAt.set(serverTime);
}

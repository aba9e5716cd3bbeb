/** Orders that were made on this device without an account. Each has a token of its own. */
import { type ApiClient, createApiClient } from '@fishing-permits/domain/api/client';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { documentVersion } from '@fishing-permits/domain/documents';
import type { License } from '@fishing-permits/domain/schemas/license';
import { serverNow } from '@/platform/clock';
import { askToKeepStorage } from '@/platform/storage';
import { readToken, withSessionLock } from './account/session-state';
import {
  forgetOrder,
  forgetTyped,
  lastGuestEmail,
  readOrderToken,
  writeOrderToken,
} from './guest/order-state';
import { apiAs, send } from './http/send';
import { storeLicense } from './licenses';
import { guestOrders, UNSYNCED } from './store/tables';
import { requestSync } from './sync/sync-requests';

export { lastGuestEmail };

interface NewOrder {
  orderId: string;
  orderToken: string;
  email: string | null;
}

/** Call it before paying, so that a sync brings the permits even if the payment's reply is lost. */
export async function rememberOrder({ orderId: id, orderToken, email }: NewOrder): Promise<void> {
  await withSessionLock(async () => {
    await writeOrderToken(id, orderToken);
    const keptAtMs = serverNow().getTime();
    const value = { email, keptAtMs, digest: null, licenses: [], catchReports: [] };
    const order = { id, epoch: UNSYNCED, version: documentVersion(), value };
    await guestOrders.put([order], (_new, stored) => stored);
  });
  if (email) await lastGuestEmail.set(email);
  askToKeepStorage();
}

/** Brings the order of a mailed link onto this device. */
export async function openMailedOrder(orderToken: string): Promise<License[]> {
  const { licenses } = await apiAs(orderToken)(listLicenses);
  const orderId = licenses[0]?.orderId;
  // Only a session gives licenses with a user.
  if (!orderId || licenses[0]?.userId) throw new Refusal('not_found');
  await rememberOrder({ orderId, orderToken, email: null });
  for (const license of licenses) await storeLicense(license);
  return licenses;
}

/** Takes an address's orders off the device, or every order if no address is given. */
export async function forgetGuest(email?: string): Promise<void> {
  await withSessionLock(async () => {
    for (const order of await guestOrders.find())
      if (!email || order.value.email === email) await forgetOrder(order);
  });
  await forgetTyped(email);
  // An order that came by a link has no address here, and goes once the server says that it is erased.
  requestSync();
}

/** A client with that order's token if the device has one, and otherwise with the session's. */
export function apiForOrder(orderId: string): ApiClient {
  return createApiClient(async (request) => {
    const token = (await readOrderToken(orderId)) ?? (await readToken());
    return (await send({ ...request, token })).data;
  });
}

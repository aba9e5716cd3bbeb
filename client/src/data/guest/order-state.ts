/** Orders that were made without an account belong to the device, whoever signs in or out. */
import { readSecret, writeSecret } from '@/platform/secure-store';
import { withSessionLock } from '../account/session-state';
import { deviceValue } from '../device-value';
import { noteUnsentCount } from '../outbox/lost-writes';
import { type GuestOrder, guestOrders, outbox } from '../store/tables';
import { checkoutDraft, unfinishedPayment } from '../unfinished-payment';

/** The address that was last typed at a purchase without an account. */
export const lastGuestEmail = deviceValue<string | null>('lastGuestEmail', null);

export function readOrderToken(orderId: string): Promise<string | null> {
  return readSecret(`order-token-${orderId}`);
}

export function writeOrderToken(orderId: string, token: string | null): Promise<void> {
  return writeSecret(`order-token-${orderId}`, token);
}

/** The order that one of these ids of licenses and reports belongs to, if the device has its token. */
export async function orderWith(ids: unknown[]): Promise<{ id: string; token: string } | null> {
  const order = (await guestOrders.find()).find(({ value }) =>
    [...value.licenses, ...value.catchReports].some(({ id }) => ids.includes(id)),
  );
  const token = order && (await readOrderToken(order.id));
  return token ? { id: order.id, token } : null;
}

/** Removes all that the device knows of an order. Call it with the session lock held. */
export async function forgetOrder({ id }: GuestOrder): Promise<void> {
  await outbox.removeWhere({ userId: id });
  await noteUnsentCount();
  await guestOrders.remove([id]);
  await writeOrderToken(id, null);
}

/** Removes what a guest has typed at Checkout with this address, or with any if none is given. */
export async function forgetTyped(email?: string | null): Promise<void> {
  const isTheirs = (typed?: string | null): boolean =>
    Boolean(typed) && (email === undefined || typed === email);
  await lastGuestEmail.update((last) => (isTheirs(last) ? null : last));
  await checkoutDraft.update((draft) => (isTheirs(draft?.values.email) ? null : draft));
  await unfinishedPayment.update((begun) => (isTheirs(begun?.purchase.email) ? null : begun));
}

/**
 * Obeys the server's refusal of a token. The permits go only if the order was erased. One that a
 * restore lost keeps its token too, which works again once the order has been repaired.
 */
export function endOrderAccess(token: string, reason: string | undefined): Promise<void> {
  return withSessionLock(async () => {
    for (const order of await guestOrders.find()) {
      if ((await readOrderToken(order.id)) !== token || reason === 'order_missing') continue;
      if (reason !== 'order_ended') return writeOrderToken(order.id, null);
      await forgetTyped(order.value.email);
      await forgetOrder(order);
    }
  });
}

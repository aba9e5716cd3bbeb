import { listCatchReports } from '@fishing-permits/domain/api/catch-reports';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { ORDERS_PER_SYNC, type SyncHeads } from '@fishing-permits/domain/api/sync';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { withSessionLock } from '../account/session-state';
import { apiAs } from '../http/send';
import { forgetDeliveredReports, resendLostWrites } from '../outbox/after-pull';
import { deliverWrites } from '../outbox/deliver';
import { queueAgain } from '../outbox/rows';
import { latestLicenses } from '../store/later-license';
import { type GuestOrder, guestOrders } from '../store/tables';
import { ignoreEndedAccess } from '../sync/sync-account';
import { forgetOrder, readOrderToken } from './order-state';

/** An order without licenses was never paid. Money that is late comes well within this time. */
const KEEP_UNPAID_MS = 7 * DAY_MS;

const askedInTurn = new Map<string, number>();
let turn = 0;

/** The orders for this sync to ask about. If not all fit, they take turns, the newest first. */
export async function ordersInTurn(): Promise<string[]> {
  const lastAsked = ({ id }: GuestOrder): number => askedInTurn.get(id) ?? 0;
  const ids = (await guestOrders.find())
    .sort((a, b) => lastAsked(a) - lastAsked(b) || b.value.keptAtMs - a.value.keptAtMs)
    .slice(0, ORDERS_PER_SYNC)
    .map(({ id }) => id);
  turn += 1;
  for (const id of ids) askedInTurn.set(id, turn);
  return ids;
}

/** Changes an order, unless it has left the device meanwhile. */
function change(id: string, edit: (order: GuestOrder) => Promise<GuestOrder>): Promise<void> {
  return withSessionLock(async () => {
    const order = await guestOrders.get(id);
    if (order) await guestOrders.put([await edit(order)]);
  });
}

async function pullOrder(id: string, token: string, { epoch, version }: SyncHeads): Promise<void> {
  const api = apiAs(token);
  const [{ licenses }, { reports }] = await Promise.all([api(listLicenses), api(listCatchReports)]);
  await change(id, async ({ value, ...order }) => {
    if (order.epoch !== epoch) await resendLostWrites(id, value.catchReports, reports);
    await forgetDeliveredReports(id);
    const records = { licenses: latestLicenses(value.licenses, licenses), catchReports: reports };
    return { id, epoch, version, value: { ...value, ...records } };
  });
}

async function syncOrder(order: GuestOrder, heads: SyncHeads, digest?: string): Promise<void> {
  const { id, value } = order;
  const ageMs = Date.parse(heads.serverTime) - value.keptAtMs;
  const token = await readOrderToken(id);
  if (!token) return;

  if (digest !== undefined && digest !== value.digest) {
    // What they lacked may be back, such as a license that was rebuilt after a restore.
    await withSessionLock(() => queueAgain({ userId: id, state: 'refused' }));
    await pullOrder(id, token, heads).catch(ignoreEndedAccess);
    await change(id, async (pulled) => ({ ...pulled, value: { ...pulled.value, digest } }));
  } else if (digest !== undefined && value.licenses.length === 0 && ageMs > KEEP_UNPAID_MS) {
    return withSessionLock(() => forgetOrder(order));
  }
  if (await deliverWrites(token, id, withSessionLock)) await pullOrder(id, token, heads);
}

/** Pulls those of the orders asked about that have changed, and sends every order's waiting writes. */
export async function syncOrders(askedIds: string[], heads: SyncHeads): Promise<void> {
  for (const order of await guestOrders.find()) {
    const digest = heads.guestOrders[askedIds.indexOf(order.id)];
    await syncOrder(order, heads, digest).catch(ignoreEndedAccess);
  }
}

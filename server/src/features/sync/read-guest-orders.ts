import { documentVersion } from '@fishing-permits/domain/documents';
import type { Context } from '../../context.ts';
import { digestOf } from '../../digest.ts';

/**
 * A digest of each order that a guest asks about. It takes no token, so that many orders fit in one
 * small request, and it tells only that something has changed. An erased order reads as an empty one.
 */
export async function digestGuestOrders(
  { db, keys, settings }: Context,
  epoch: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('licenses')
    .innerJoin('orders', 'orders.id', 'orderId')
    .leftJoin('catchReports', 'licenseId', 'licenses.id')
    .selectAll('catchReports')
    .select(['orderId', 'qrCode', 'revision', 'refundedOre', 'passEdition'])
    .where('orderId', 'in', ids)
    .where('email', 'is not', null)
    .where('status', '<>', 'pending')
    .orderBy('line')
    .orderBy('catchReports.id')
    .execute();
  const byOrder = Map.groupBy(rows, ({ orderId }) => orderId);
  // Pass links change with the secret and with the service's address.
  const links = keys.signer.hmac(settings.publicUrl);
  return ids.map((id) => digestOf([epoch, documentVersion(), links, byOrder.get(id)]).slice(0, 10));
}

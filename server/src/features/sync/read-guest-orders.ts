import { documentVersion } from '@fishing-permits/domain/documents';
import type { Db } from '../../db/database.ts';
import { digestOf } from '../../digest.ts';

/**
 * A digest of each order that a guest asks about. It takes no token, so that many orders fit in one
 * small request, and it tells only that something has changed. An erased order reads as an empty one.
 */
export async function digestGuestOrders(db: Db, epoch: string, ids: string[]): Promise<string[]> {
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
  return ids.map((id) => digestOf([epoch, documentVersion(), byOrder.get(id)]).slice(0, 10));
}

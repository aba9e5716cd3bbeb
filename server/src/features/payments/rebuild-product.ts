import { nullableJson } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import { publishAreas } from '../catalogue/publish-areas.ts';
import type { Order } from './order.ts';

const UNKNOWN = { municipality: '', county: '', description: '', rules: '' };

/** Brings back an order's product, and its area, if a restore lost them. Neither goes on sale. */
export async function rebuildProduct(trx: Trx, { payment, license, names }: Order): Promise<void> {
  const { orgId, timing, amountOre: priceOre } = payment;
  const { areaId, productId: id } = license;
  if (!timing) return;

  await trx
    .insertInto('areas')
    .values({ id: areaId, orgId, name: names.area, ...UNKNOWN })
    .onConflict((row) => row.doNothing())
    .execute();
  const { kind, durationHours, durationDays, season } = timing;
  const length = { kind, durationHours, durationDays, season: nullableJson(season) };
  const rebuilt = await trx
    .insertInto('permitProducts')
    .values({ id, areaId, name: names.product, ...length, priceOre, active: false })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (rebuilt) await publishAreas(trx, [areaId]);
}

import type * as api from '@fishing-permits/domain/api/issuing';
import { NO_LINE, oreOf } from '@fishing-permits/domain/shares';
import type { Db } from '../../db/database.ts';
import { notFound } from '../../http/errors.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { isAccepted, isUnassigned, readReturns, sharesOf } from '../payments/returns.ts';

type Order = Pick<api.SoldLicense, 'orderLines' | 'unassignedRefunds'>;

async function readOrder(db: Db, orderId: string, paymentId: string): Promise<Order> {
  const lines = await selectLicenses(db).where('orderId', '=', orderId).orderBy('line').execute();
  const returns = await readReturns(db, paymentId);
  const refunded = sharesOf(returns.filter(isAccepted));
  return {
    orderLines: lines.map((line) => ({
      ...line,
      leftOre: Math.max(0, line.pricePaidOre - oreOf(refunded, line.id)),
    })),
    unassignedRefunds: returns.filter(isUnassigned).map(({ reference, shares, createdAt }) => ({
      reference,
      amountOre: oreOf(shares, NO_LINE),
      happenedAt: createdAt,
    })),
  };
}

export async function readSoldLicense(
  db: Db,
  { orgId, id }: { orgId: string; id: string },
): Promise<api.SoldLicense> {
  const license = await selectLicenses(db)
    .where('licenses.id', '=', id)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(notFound);
  const issue = await db
    .selectFrom('issuedLicenses')
    .select('email')
    .where('licenseId', '=', id)
    .executeTakeFirst();
  const order: Order = license.paymentRef
    ? await readOrder(db, license.orderId, license.paymentRef)
    : { orderLines: [], unassignedRefunds: [] };
  return {
    ...license,
    ...order,
    isIssuedByBoard: issue !== undefined,
    issuedTo: issue?.email ?? null,
  };
}

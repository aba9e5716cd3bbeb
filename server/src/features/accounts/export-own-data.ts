import type * as api from '@fishing-permits/domain/api/accounts';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import type { Action } from '../../http/route.ts';
import { isOfHolder } from '../inspection/is-of-holder.ts';
import { readReceipts } from '../receipts/read-receipts.ts';
import { readOwn } from '../sync/read-own.ts';

export const exportOwnData: Action<typeof api.exportOwnData> = async (context, call) => {
  const { db, now } = context;
  const { userId } = call.caller;
  const { profile, licenses, catchReports } = await readOwn(context, call.caller);
  const receipts = [];
  for (const license of licenses)
    receipts.push(...(await readReceipts(db, license, call.language)));

  const checks = db
    .selectFrom('inspectionLogs')
    .select(['orgId', 'checkedAt', 'result', 'lat', 'lon'])
    .orderBy('checkedAt');
  const ownCards = db.selectFrom('licenses').select('cardNumber').where('userId', '=', userId);
  const data = {
    exportedAt: now(),
    profile,
    licenses,
    receipts,
    catchReports,
    payments: await db
      .selectFrom('payments')
      .innerJoin('orders', 'orders.id', 'orderId')
      .select(['payments.id', 'orderId', 'buyerName', 'amountOre', 'status', 'orders.createdAt'])
      .where('userId', '=', userId)
      .orderBy('orders.createdAt')
      .execute(),
    checksOfMyLicenses: await checks
      .select(['cardNumber', 'note'])
      .where('cardNumber', 'in', ownCards)
      .where(isOfHolder)
      .execute(),
    // Without card numbers and notes, which are about other people.
    checksThatIMade: await checks.where('inspectorId', '=', userId).execute(),
    actionsForSellers: await db
      .selectFrom('auditEvents')
      .select(['orgId', 'action', 'happenedAt'])
      .where('actorId', '=', userId)
      .orderBy('id')
      .execute(),
  };
  return {
    fileName: `my-data-${swedishDay(now())}.json`,
    content: Buffer.from(JSON.stringify(data, null, 2)),
  };
};

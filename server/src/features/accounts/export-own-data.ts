import type * as api from '@fishing-permits/domain/api/accounts';
import { foldText } from '@fishing-permits/domain/fold-text';
import { receiptsOf } from '@fishing-permits/domain/receipt';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import type { Action } from '../../http/route.ts';
import { isOfHolder } from '../inspection/is-of-holder.ts';
import { ownsOrder } from '../licenses/ownership.ts';

import { readOwn } from '../sync/read-own.ts';

export const exportOwnData: Action<typeof api.exportOwnData> = async (context, call) => {
  const { db, now } = context;
  const { userId } = call.caller;
  const { profile, licenses, catchReports } = await readOwn(context, call.caller);
  const receipts = [...Map.groupBy(licenses, ({ orderId }) => orderId).values()]
    .flatMap((order) => receiptsOf(order, call.language))
    .map(({ sections, ...receipt }) => ({ ...receipt, lines: sections.flat() }));

  const checks = db
    .selectFrom('inspectionLogs')
    .select(['orgId', 'checkedAt', 'result', 'lat', 'lon'])
    .orderBy('checkedAt');
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'orgId', 'email', 'buyerName', 'receiptNumber', 'createdAt'])
    .where(ownsOrder(call.caller))
    .orderBy('orders.createdAt')
    .execute();

  // A check is about its holder, who is often not the buyer. Anyone can rename their account, so
  // the name must also be the one that the order was made under.
  const isUser = (name: string): boolean => foldText(name) === foldText(profile.displayName);
  const ownCards = licenses
    .filter(({ orderId, holderName }) => {
      const buyerName = orders.find(({ id }) => id === orderId)?.buyerName;
      return isUser(holderName) && isUser(buyerName ?? holderName);
    })
    .map(({ cardNumber }) => cardNumber);
  const data = {
    exportedAt: now(),
    profile,
    licenses,
    receipts,
    catchReports,
    orders,
    payments: await db
      .selectFrom('payments')
      .innerJoin('orders', 'orders.id', 'orderId')
      .select(['payments.id', 'orderId', 'amountOre', 'status', 'orders.createdAt'])
      .where(ownsOrder(call.caller))
      .orderBy('orders.createdAt')
      .execute(),
    checksOfMyLicenses: await checks
      .select(['cardNumber', 'note'])
      .where((eb) => eb('cardNumber', '=', eb.fn.any(eb.val(ownCards))))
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

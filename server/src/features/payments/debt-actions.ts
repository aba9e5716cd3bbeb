/** What a seller's admins do about a debt, and what its buyer sees of it. */
import type * as api from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { formatOre } from '@fishing-permits/domain/money';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { type Return, unlessDisconnected } from '../../providers/payment/provider.ts';
import { recordEvent } from '../audit/record-event.ts';
import { ownsOrder } from '../licenses/ownership.ts';
import { readLines } from '../licenses/write-license.ts';
import { applyReturns } from './apply-returns.ts';
import { payDebt } from './pay-debt.ts';
import { type PaymentRow, selectPayments, withPayment } from './payment-row.ts';
import { refunding } from './refunding.ts';
import { readReturns } from './returns.ts';
import { tellOfReturn } from './tell-of-debt.ts';

function readSellersPayment(
  db: Db,
  { orgId, id }: { orgId: string; id: string },
): Promise<PaymentRow> {
  return selectPayments(db)
    .where((eb) => eb.and({ 'payments.id': id, 'payments.orgId': orgId }))
    .executeTakeFirstOrThrow(notFound);
}

export const retryDebt: Action<typeof api.retryDebt> = async (context, { params, caller }) => {
  await payDebt(context, await readSellersPayment(context.db, params), caller.userId);
  return {};
};

export const recordRepayment: Action<typeof api.recordRepayment> = async (
  context,
  { params, body: { requestId, amountOre }, caller: { userId } },
) => {
  const found = await readSellersPayment(context.db, params);
  const repayment: Return = {
    reference: `repayment:${found.id}:${requestId}`,
    kind: 'repayment',
    status: 'completed',
    amountOre,
    key: requestId,
    requestedBy: userId,
    licenseIds: [],
    at: context.now().toISOString(),
  };

  await refunding(context, found, requestId, async ({ read }) => {
    await unlessDisconnected(read());
    await withPayment(context, found.id, async (trx, payment) => {
      const earlier = (await readReturns(trx, payment.id)).find(
        ({ reference }) => reference === repayment.reference,
      );
      if (earlier?.amountOre === amountOre) return;
      if (earlier) throw new Refusal('request_changed');
      const debt = await trx
        .selectFrom('debts')
        .select(['unsentOre', 'holderName'])
        .where('paymentId', '=', payment.id)
        .executeTakeFirst();
      if (debt?.unsentOre !== amountOre) throw new Refusal('refund_changed');

      const lines = await readLines(trx, payment.orderId);
      await applyReturns(
        trx,
        context,
        { ...payment, lines },
        { returns: [repayment], sealedOrder: null },
      );
      await tellOfReturn(trx, context, payment, { news: 'repaid', amountOre });
      await recordEvent(trx, {
        orgId: payment.orgId,
        actorId: userId,
        action: 'debt_repaid',
        subject: debt.holderName ?? '',
        note: formatOre(amountOre),
        happenedAt: repayment.at,
      });
    });
  });
  return {};
};

export const listOwnDebts: Action<typeof api.listOwnDebts> = async ({ db }, { caller }) => ({
  debts: await db
    .selectFrom('debts')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('organizations', 'organizations.id', 'payments.orgId')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['paymentId', 'licenseId', 'organizations.name as sellerName'])
    .select(sql<number>`unsent_ore + waiting_ore`.as('amountOre'))
    .where(ownsOrder(caller))
    .orderBy('debts.createdAt')
    .execute(),
});

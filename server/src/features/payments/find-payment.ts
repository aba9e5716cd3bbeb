import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import type { Db, Trx } from '../../db/database.ts';
import type { CapturedPayment, ProviderPayment } from '../../providers/payment/provider.ts';
import { type PaymentRow, selectPayments } from './payment-row.ts';
import { rebuildCheckout } from './rebuild-checkout.ts';
import { openOrder, type SealedOrder } from './sealed-order.ts';

export interface AtProvider {
  account: string;
  providerRef: string;
}

export function findPayment(db: Db, at: AtProvider): Promise<PaymentRow | undefined> {
  return selectPayments(db)
    .where((eb) => eb.and(at))
    .executeTakeFirst();
}

/** A second charge for one order gets an order of its own, so that refunding it spares the licenses. */
async function recordDuplicate(trx: Trx, { payment }: SealedOrder, at: AtProvider): Promise<void> {
  const { orgId, amountOre, vatRate, createdAt } = payment;
  const first = await trx
    .selectFrom('orders')
    .select(['channel', 'userId', 'email', 'language', 'buyerName'])
    .where('id', '=', payment.orderId)
    .executeTakeFirstOrThrow();
  const orderId = randomUUID();
  await trx
    .insertInto('orders')
    .values({ ...first, id: orderId, orgId, createdAt })
    .execute();
  // It has no lines, so settling it opens a debt.
  await trx
    .insertInto('payments')
    .values({ ...at, orderId, orgId, amountOre, vatRate, createdAt, status: 'cancelled' })
    .execute();
}

/**
 * Makes a record, ready to be settled, for money that has none: a sale lost to a restore, or a
 * second charge for one order. Gives nothing for money that was not taken through this service.
 */
async function adoptPayment(
  context: Context,
  account: string,
  captured: CapturedPayment,
): Promise<PaymentRow | undefined> {
  const order = openOrder(context.keys, captured.sealedOrder);
  if (!order) return undefined;
  const at = { account, providerRef: captured.id };

  return context.db.transaction().execute(async (trx) => {
    // The seller's row stands in as the lock for a record that does not exist yet.
    const seller = await trx
      .selectFrom('organizations')
      .select('id')
      .where((eb) => eb.and({ id: order.payment.orgId, payoutAccount: account }))
      .forNoKeyUpdate()
      .executeTakeFirst();
    const adopted = await findPayment(trx, at);
    if (!seller || adopted) return adopted;

    const known = await trx
      .updateTable('payments')
      .set((eb) => ({ providerRef: eb.fn.coalesce('providerRef', eb.val(captured.id)) }))
      .where('id', '=', order.payment.id)
      .returning('providerRef')
      .executeTakeFirst();
    if (!known) await rebuildCheckout(trx, context, order, { ...at, paidAt: captured.paidAt });
    else if (known.providerRef !== captured.id) await recordDuplicate(trx, order, at);
    return findPayment(trx, at);
  });
}

/** Our record of what the provider has told of, made first if money came without one. */
export async function recordOf(
  context: Context,
  account: string,
  found: ProviderPayment,
): Promise<PaymentRow | undefined> {
  const known = await findPayment(context.db, { account, providerRef: found.id });
  return known ?? (found.state === 'succeeded' ? adoptPayment(context, account, found) : undefined);
}

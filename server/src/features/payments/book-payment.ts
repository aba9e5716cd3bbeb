/** What a payment's money does to our records. Nothing here calls the provider. */
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { CapturedPayment, ProviderPayment } from '../../providers/payment/provider.ts';
import { readLines } from '../licenses/write-license.ts';
import { purchaseMail } from '../receipts/mail-jobs.ts';
import { queueSms } from '../sms/queue-sms.ts';
import { applyReturns } from './apply-returns.ts';
import { oweEverything, wasTurnedDown } from './debts.ts';
import { fulfilPayment } from './fulfil-payment.ts';
import { bookSale } from './money-rows.ts';
import { type PaymentAndLines, type PaymentRow, setStatus, withPayment } from './payment-row.ts';

/** Pending licenses last only while their payment is open. */
async function closeUnpaid(
  trx: Trx,
  payment: PaymentRow,
  status: 'cancelled' | 'returning',
): Promise<PaymentAndLines> {
  await trx.deleteFrom('licenses').where('orderId', '=', payment.orderId).execute();
  return { ...(await setStatus(trx, payment, status)), lines: [] };
}

async function deliver(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  money: Pick<
    CapturedPayment,
    'amountOre' | 'currency' | 'paidAt' | 'paidWith' | 'sealedOrder' | 'returns'
  >,
): Promise<PaymentAndLines> {
  const isExact = money.currency === 'SEK' && money.amountOre === payment.amountOre;
  const lines =
    isExact && !wasTurnedDown(money) ? await fulfilPayment(trx, context.keys, payment, money) : [];
  const [first] = lines;
  if (!first) {
    if (money.amountOre === 0) return closeUnpaid(trx, payment, 'cancelled');
    await oweEverything(trx, context, payment, money);
    return closeUnpaid(trx, payment, 'returning');
  }

  await context.jobs.enqueue(trx, purchaseMail, { licenseId: first.id });
  await queueSms(context, trx, lines, payment.amountOre);
  // The receipt takes the first card's number, which a restored database gives again.
  await trx
    .with('numbered', (db) =>
      db
        .updateTable('orders')
        .set({ receiptNumber: first.cardNumber })
        .where('id', '=', payment.orderId),
    )
    .updateTable('payments')
    .set({ status: 'paid', paidWith: money.paidWith })
    .where('id', '=', payment.id)
    .execute();
  return { ...payment, status: 'paid', lines };
}

/** Gives the licenses or opens a debt, and books the sale with all that has happened to it since. */
export function bookPayment(
  context: Context,
  paymentId: string,
  found: ProviderPayment,
): Promise<PaymentRow> {
  return withPayment(context, paymentId, async (trx, locked) => {
    if (found.state !== 'succeeded') return locked;
    const isNew = locked.status === 'open' || locked.status === 'cancelled';
    const payment = isNew
      ? await deliver(trx, context, locked, found)
      : { ...locked, lines: await readLines(trx, locked.orderId) };
    await bookSale(trx, payment, found);
    return found.returns.length > 0 ? applyReturns(trx, context, payment, found) : payment;
  });
}

export function bookFreePayment(context: Context, paymentId: string): Promise<PaymentRow> {
  const paidAt = context.now().toISOString();
  const nothing = {
    amountOre: 0,
    currency: 'SEK',
    paidAt,
    paidWith: null,
    sealedOrder: null,
    returns: [],
  };
  return withPayment(context, paymentId, async (trx, payment) =>
    payment.status === 'open' ? deliver(trx, context, payment, nothing) : payment,
  );
}

/** Only for a payment that can no longer be paid. `providerRef` is what the caller made sure of. */
export function dropCheckout(
  context: Context,
  { id, providerRef }: Pick<PaymentRow, 'id' | 'providerRef'>,
): Promise<PaymentRow> {
  return withPayment(context, id, async (trx, payment) =>
    payment.status === 'open' && payment.providerRef === providerRef
      ? closeUnpaid(trx, payment, 'cancelled')
      : payment,
  );
}

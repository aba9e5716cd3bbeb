import type { PaymentOutcome } from '@fishing-permits/domain/api/payments';
import type { Context } from '../../context.ts';
import { batchedLookup } from '../../db/batched-lookup.ts';
import { notFound } from '../../http/errors.ts';
import { isOwnOrder, type Owner } from '../licenses/ownership.ts';
import { withPassUrl } from '../licenses/pass-link.ts';
import { selectOwnLicenses } from '../licenses/read-licenses.ts';
import { type PaymentRow, selectPayments } from './payment-row.ts';
import type { Settlement } from './settle-payment.ts';

interface OwnPayment {
  paymentId: string;
  owner: Owner;
}

const findPayment = batchedLookup('payments.id', selectPayments);
const findLicenses = batchedLookup('licenses.orderId', (db) =>
  selectOwnLicenses(db).orderBy('line'),
);

/** Takes one step with the caller's own payment, unless it is paid, and says how it then stands. */
export async function outcomeAfter(
  step: (context: Context, payment: PaymentRow) => Promise<Settlement>,
  context: Context,
  { paymentId, owner }: OwnPayment,
): Promise<PaymentOutcome> {
  const { db } = context;
  const [payment] = await findPayment(db, paymentId);
  if (!payment || !isOwnOrder(owner, payment)) throw notFound();
  if (payment.status !== 'paid') {
    const settlement = await step(context, payment);
    if (settlement.status !== 'paid') return settlement;
  }
  const rows = await findLicenses(db, payment.orderId);
  const licenses = rows.map((row) => withPassUrl(context, row));
  return { status: 'paid', license: licenses[0], licenses };
}

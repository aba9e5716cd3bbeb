import type { PaymentOutcome } from '@fishing-permits/domain/api/payments';
import type { Context } from '../../context.ts';
import { compileOnce } from '../../db/compile-once.ts';
import { notFound } from '../../http/errors.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { PAYMENT_COLUMNS, type PaymentRow } from './payment-row.ts';
import type { Settlement } from './settle-payment.ts';

interface OwnPayment {
  paymentId: string;
  userId: string;
}

const findOwnPayment = compileOnce((db, { paymentId: id, userId }: OwnPayment) =>
  db
    .selectFrom('payments')
    .select(PAYMENT_COLUMNS)
    .where((eb) => eb.and({ id, userId })),
);
const findLicense = compileOnce((db, { id }: { id: string }) =>
  selectLicenses(db).where('licenses.id', '=', id),
);

/** Takes one step with the caller's own payment, unless it is paid, and says how it then stands. */
export async function outcomeAfter(
  step: (context: Context, payment: PaymentRow) => Promise<Settlement>,
  context: Context,
  own: OwnPayment,
): Promise<PaymentOutcome> {
  const { db } = context;
  const [payment] = await findOwnPayment(db, own);
  if (!payment) throw notFound();
  if (payment.status !== 'paid') {
    const settlement = await step(context, payment);
    if (settlement.status !== 'paid') return settlement;
  }
  const [license] = await findLicense(db, { id: payment.licenseId });
  return { status: 'paid', license };
}

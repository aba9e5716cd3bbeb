import type { PaymentOutcome } from '@fishing-permits/domain/api/payments';
import type { Context } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import type { PaymentRow } from './payment-row.ts';
import type { Settlement } from './settle-payment.ts';

/** Takes one step with the caller's own payment, unless it is paid, and says how it then stands. */
export async function outcomeAfter(
  step: (context: Context, payment: PaymentRow) => Promise<Settlement>,
  context: Context,
  { paymentId, userId }: { paymentId: string; userId: string },
): Promise<PaymentOutcome> {
  const { db } = context;
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and({ id: paymentId, userId }))
    .executeTakeFirstOrThrow(notFound);
  if (payment.status !== 'paid') {
    const settlement = await step(context, payment);
    if (settlement.status !== 'paid') return settlement;
  }
  const license = await selectLicenses(db)
    .where('licenses.id', '=', payment.licenseId)
    .executeTakeFirstOrThrow();
  return { status: 'paid', license };
}

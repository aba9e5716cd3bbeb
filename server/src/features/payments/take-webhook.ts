import type * as api from '@fishing-permits/domain/api/payments';
import type { Context } from '../../context.ts';
import type { Action } from '../../http/route.ts';
import { refreshAccount } from '../payouts/refresh-account.ts';
import { recordOf } from './find-payment.ts';
import { settlePayment } from './settle-payment.ts';

async function readAgain(context: Context, account: string, providerRef: string): Promise<void> {
  const found = await context.payments.forAccount(account).confirm(providerRef);
  const payment = await recordOf(context, account, found);
  if (payment) await settlePayment(context, payment, found);
}

/** A failure answers 5xx, and the provider then sends the event again. */
export const takeWebhook: Action<typeof api.paymentWebhook> = async (context, { request }) => {
  const rawBody = typeof request.body === 'string' ? request.body : '';
  const event = context.payments.readWebhook(rawBody, request.headers);
  if (event?.paymentId) await readAgain(context, event.account, event.paymentId);
  else if (event) await refreshAccount(context, event.account);
  return {};
};

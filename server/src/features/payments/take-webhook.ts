import type * as api from '@fishing-permits/domain/api/payments';
import type { Context } from '../../context.ts';
import type { Action } from '../../http/route.ts';
import { type ProviderEvent, unlessDisconnected } from '../../providers/payment/provider.ts';
import { refreshAccount } from '../payouts/refresh-account.ts';
import { recordOf } from './find-payment.ts';
import { settlePayment } from './settle-payment.ts';

async function readAgain(
  context: Context,
  { account, paid }: ProviderEvent,
  providerRef: string,
): Promise<void> {
  // Once a seller has disconnected, the signed event is the only proof that its buyer paid.
  const found =
    (await unlessDisconnected(context.payments.forAccount(account).confirm(providerRef))) ?? paid;
  if (!found) return;
  const payment = await recordOf(context, account, found);
  if (payment) await settlePayment(context, payment, found);
}

/** A failure answers 5xx, and the provider then sends the event again. */
export const takeWebhook: Action<typeof api.paymentWebhook> = async (context, { request }) => {
  const rawBody = typeof request.body === 'string' ? request.body : '';
  const event = context.payments.readWebhook(rawBody, request.headers);
  if (event?.paymentId) await readAgain(context, event, event.paymentId);
  else if (event) await refreshAccount(context, event.account);
  return {};
};

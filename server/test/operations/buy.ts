import { createCheckout } from '@fishing-permits/domain/api/checkout';
import type { ApiClient } from '@fishing-permits/domain/api/client';
import { confirmPayment } from '@fishing-permits/domain/api/payments';
import { orderOf } from '../purchases.ts';
import type { TestServer } from '../server.ts';
import type { StripeStandIn } from '../stripe/stand-in.ts';

/** Checks out and pays at Stripe. The function that it gives is the app's confirmation. */
export async function payAtStripe(
  server: TestServer,
  stripe: StripeStandIn,
  { api }: { api: ApiClient },
  ...[productId, ...others]: [string, ...string[]]
) {
  const { paymentId, sheet } = await api(createCheckout, {
    body: orderOf(server, productId, others),
  });
  stripe.pay(sheet!.clientSecret.split('_secret')[0]!);
  return async () => (await api(confirmPayment, { body: { paymentId } })).license!;
}

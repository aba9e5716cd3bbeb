import { createCheckout } from '@fishing-permits/domain/api/checkout';
import type { Reply } from '@fishing-permits/domain/api/endpoint';
import { confirmPayment } from '@fishing-permits/domain/api/payments';
import { getPayouts, startOnboarding } from '@fishing-permits/domain/api/payouts';
import { afterAll } from 'vitest';
import { createLog } from '../../src/log.ts';
import { sweepPayments } from '../../src/features/payments/sweep.ts';
import { createStripeGateway, type StripeSettings } from '../../src/providers/payment/stripe.ts';
import { createSeller, createUser } from '../factories.ts';
import { loseOrder, orderOf } from '../purchases.ts';
import { startServer } from '../server.ts';
import { startStripe } from './stand-in.ts';

/** The API with Stripe's SDK aimed at the stand-in. Call it at a test file's top level. */
export async function startServerOnStripe(settings: Partial<StripeSettings> = {}) {
  const stripe = await startStripe(() => server.clock.now());
  const log = createLog('silent');
  const server = await startServer({
    payments: createStripeGateway({ ...stripe.settings, timeoutMs: 30_000, ...settings }, log),
  });
  afterAll(stripe.stop);

  /** What a test needs to pay a checkout and to see what came of it. */
  function followCheckout(
    buyer: Awaited<ReturnType<typeof createUser>>,
    { orderId, paymentId, licenseId, sheet }: Reply<typeof createCheckout>,
  ) {
    return {
      buyer,
      orderId,
      paymentId,
      licenseId,
      intentId: sheet!.clientSecret.split('_secret')[0]!,
      confirm: () => buyer.api(confirmPayment, { body: { paymentId } }),
      license: () =>
        server.db.selectFrom('licenses').selectAll().where('id', '=', licenseId).executeTakeFirst(),
      licenses: () =>
        server.db
          .selectFrom('licenses')
          .selectAll()
          .where('orderId', '=', orderId)
          .orderBy('line')
          .execute(),
      lose: () => loseOrder(server, orderId),
    };
  }

  /** A new buyer's checkout, not yet paid. `others` are the products of more lines. */
  async function checkOut(productId: string, others: string[] = []) {
    const buyer = await createUser(server);
    const body = orderOf(server, productId, others);
    return followCheckout(buyer, await buyer.api(createCheckout, { body }));
  }

  /** A purchase that has been paid and confirmed. */
  async function buy(productId: string, method?: 'pm_swish') {
    const checkout = await checkOut(productId);
    stripe.pay(checkout.intentId, method);
    await checkout.confirm();
    return checkout;
  }

  /** A seller whose account Stripe knows of and has approved. */
  async function connectedSeller(columns: Parameters<typeof createSeller>[1] = {}) {
    const seller = await createSeller(server, {
      ...columns,
      org: { payoutAccount: null, takesPayments: false },
    });
    const { url } = await seller.admin.api(startOnboarding, { params: seller });
    const account = url!.split('/').at(-1)!;
    stripe.setAccountStatus(account, 'active');
    const payouts = () => seller.admin.api(getPayouts, { params: seller });
    await payouts();
    return { ...seller, account, payouts };
  }

  const post = (event: object) =>
    server.guest.send({ method: 'POST', path: '/api/payment-webhook', ...stripe.signed(event) });

  /** Posts all that Stripe has to tell, the newest first and each twice. */
  async function deliverEvents() {
    while (stripe.events.length > 0) {
      const event = stripe.events.pop()!;
      for (const { statusCode, body } of await Promise.all([post(event), post(event)])) {
        if (statusCode !== 200) throw new Error(`The webhook answered ${body}`);
      }
    }
  }

  return {
    server,
    stripe,
    checkOut,
    followCheckout,
    buy,
    connectedSeller,
    post,
    deliverEvents,
    sweep: () => sweepPayments.run(server.context, {}),
  };
}

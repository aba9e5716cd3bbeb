/** What Stripe's documentation says that it does, beyond a plain payment and a plain refund. */
import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import {
  cancelPayment,
  recordRepayment,
  refundLicense,
} from '@fishing-permits/domain/api/payments';
import { startOnboarding } from '@fishing-permits/domain/api/payouts';
import { afterEach, describe, expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { purchaseOf } from '../../../test/purchases.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { reconcile } from './reconcile.ts';

const { server, stripe, checkOut, buy, connectedSeller, post, deliverEvents, sweep } =
  await startServerOnStripe({ fee: { percent: 2, fixedOre: 500 } });
const seller = await connectedSeller();
const refund = (id: string, body = {}) => seller.admin.api(refundLicense, { params: { id }, body });
const differences = () => reconcile(server.context, { since: new Date(0), repair: false });

afterEach(async () => {
  stripe.rateLimit.perSecond = Infinity;
  await deliverEvents();
  await expectMoneyAccountedFor(server.db, stripe);
});

describe('a key that has given 500', () => {
  test('does not hold up a checkout', async () => {
    const buyer = await createUser(server);
    const body = purchaseOf(server, { productId: seller.productId });
    stripe.crashes.push('before', 'before');
    await expect(buyer.api(createCheckout, { body })).rejects.toMatchObject({ status: 503 });
    expect((await buyer.api(createCheckout, { body })).sheet).not.toBeNull();
  });

  test.for(['before', 'after'] as const)(
    '%s the refund was made leads to one refund',
    async (when) => {
      const { licenseId, intentId } = await buy(seller.productId);
      stripe.crashes.push(when);
      await refund(licenseId, { requestId: randomUUID(), amountOre: 2000 });
      expect(stripe.refundedOre(stripe.get(intentId))).toBe(2000);
    },
  );
});

describe('a seller who has disconnected', () => {
  test('keeps no buyer from cancelling, deleting their account or getting an answer', async () => {
    const { account, productId } = await connectedSeller();
    const open = await Promise.all([1, 2, 3, 4].map(() => checkOut(productId)));
    const [cancelling, leaving, asking] = open;
    stripe.disconnect(account);
    const stopped = { status: 'declined', reason: 'seller_disconnected' };

    expect(await cancelling!.buyer.api(cancelPayment, { body: cancelling! })).toEqual(stopped);
    await leaving!.buyer.api(deleteAccount);
    expect(await asking!.confirm()).toEqual(stopped);
    await expect(checkOut(productId)).rejects.toMatchObject({ code: 'payments_paused' });
    server.clock.advance(2 * 60_000);
    await sweep();
    for (const { license } of open) expect(await license()).toBeUndefined();
  });

  test('still gives a permit for money that came just before, on the word of the signed event', async () => {
    const { account, productId } = await connectedSeller();
    const { intentId, confirm, license } = await checkOut(productId);
    stripe.pay(intentId);
    stripe.disconnect(account);
    await confirm();
    await deliverEvents();
    expect((await license())!.status).toBe('paid');
  });

  test('can record what it owed as paid, and connect a new account', async () => {
    const { account, productId, admin, orgId, payouts } = await connectedSeller();
    const { licenseId: id, paymentId } = await buy(productId);
    await admin.api(refundLicense, { params: { id }, body: { amountOre: 2000 } });
    stripe.conclude(stripe.all('refund').at(-1)!, 'failed');
    await deliverEvents();
    stripe.disconnect(account);
    await deliverEvents();
    expect(await payouts()).toMatchObject({
      status: 'disconnected',
      problems: [{ amountOre: 2000 }],
    });
    await expect(admin.api(refundLicense, { params: { id }, body: {} })).rejects.toMatchObject({
      code: 'seller_disconnected',
    });
    await admin.api(recordRepayment, {
      params: { orgId, id: paymentId },
      body: { requestId: randomUUID(), amountOre: 2000 },
    });

    const urls = await Promise.all(
      [1, 2].map(() => admin.api(startOnboarding, { params: { orgId } })),
    );
    expect([urls[0], (await payouts()).status]).toEqual([urls[1], 'incomplete']);
    stripe.setAccountStatus(urls[0]!.url!.split('/').at(-1)!, 'active');
    await deliverEvents();
    expect((await (await buy(productId)).license())!.status).toBe('paid');
    expect(await differences()).toEqual([]);
  });
});

test('Swish is offered only once Stripe allows it, and the admin sees when payouts are stopped', async () => {
  const { account, productId, payouts } = await connectedSeller();
  stripe.setAccountStatus(account, 'active', { swish: 'restricted', payouts: 'restricted' });
  await deliverEvents();
  expect(stripe.get((await checkOut(productId)).intentId).allowed_payment_method_types).toEqual([
    'card',
  ]);
  expect(await payouts()).toMatchObject({ status: 'active', takesSwish: false, paysOut: false });

  stripe.setAccountStatus(account, 'active');
  expect(await payouts()).toMatchObject({ takesSwish: true, paysOut: true });
});

test('a lost dispute on a partly refunded payment takes only what was left', async () => {
  const { licenseId, paymentId, intentId } = await buy(seller.productId);
  await refund(licenseId, { amountOre: 2000 });
  const dispute = stripe.dispute(intentId);
  await deliverEvents();
  stripe.conclude(dispute, 'lost');
  await deliverEvents();
  const rows = await server.db
    .selectFrom('moneyRows')
    .select('amountOre')
    .where('paymentId', '=', paymentId)
    .where('kind', '<>', 'fee')
    .orderBy('id')
    .execute();
  expect(rows.map(({ amountOre }) => amountOre)).toEqual([12_500, -2000, -12_500, 2000]);
});

test('the platform’s fee is always less than the price', async () => {
  const { productId } = await connectedSeller({ product: { priceOre: 500 } });
  expect(stripe.get((await checkOut(productId)).intentId).application_fee_amount).toBe(499);
});

test('an event of the other mode is ignored, and a thin event is refused with the reason', async () => {
  const { intentId, license } = await checkOut(seller.productId);
  stripe.pay(intentId);
  expect((await post({ ...stripe.events.at(-1), livemode: true })).statusCode).toBe(200);
  expect((await license())!.status).toBe('pending');
  const thin = await post({ object: 'v2.core.event', type: 'v1.payment_intent.succeeded' });
  expect([thin.statusCode, thin.json().message]).toEqual([
    400,
    expect.stringContaining('snapshot'),
  ]);
});

test('the site is registered once on each seller’s account, for Apple Pay and Google Pay', async () => {
  const { account } = await connectedSeller();
  stripe.setAccountStatus(account, 'active');
  await deliverEvents();
  expect(
    stripe.all('payment_method_domain').filter((item) => item.account === account),
  ).toMatchObject([{ domain_name: new URL(server.context.settings.publicUrl).hostname }]);
});

test('work in the background keeps under the rate limit, and a buyer who meets it waits it out', async () => {
  await Promise.all(Array.from({ length: 25 }, () => buy(seller.productId)));
  const checkout = await checkOut(seller.productId);
  stripe.rateLimit.perSecond = 25;
  expect([await differences(), stripe.rateLimit.refused]).toEqual([[], 0]);

  stripe.rateLimit.perSecond = 1;
  stripe.pay(checkout.intentId);
  expect((await checkout.confirm()).status).toBe('paid');
  expect(stripe.rateLimit.refused).toBe(1);
});

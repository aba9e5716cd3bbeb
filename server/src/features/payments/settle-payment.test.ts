import { getArea } from '@fishing-permits/domain/api/catalogue';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { getPayouts, startOnboarding, setSwish } from '@fishing-permits/domain/api/payouts';
import { afterEach, expect, test } from 'vitest';
import { createSeller, createUser } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { purchaseOf } from '../../../test/purchases.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { publishAreas } from '../catalogue/publish-areas.ts';

const { server, stripe, checkOut, post, deliverEvents, sweep } = await startServerOnStripe();
const seller = await createSeller(server);
const LAPSE_MS = 31 * 60_000;

async function bought() {
  const checkout = await checkOut(seller.productId);
  stripe.pay(checkout.intentId);
  await checkout.confirm();
  return checkout;
}
const refund = (id: string, body = {}) => seller.admin.api(refundLicense, { params: { id }, body });
const problems = async () => (await seller.admin.api(getPayouts, { params: seller })).problems;

afterEach(async () => {
  stripe.network.state = 'up';
  await deliverEvents();
  await expectMoneyAccountedFor(server.db, stripe);
});

test('webhooks that come twice and out of order issue one license, with its fees and one mail', async () => {
  const { intentId, license, buyer, paymentId } = await checkOut(seller.productId);
  expect(() => stripe.pay(intentId, 'pm_card_chargeDeclined')).toThrow('card_declined');
  stripe.pay(intentId);
  await deliverEvents();
  await server.runJobs();

  const { status, cardNumber } = (await license())!;
  const rows = await server.db
    .selectFrom('moneyRows')
    .select(['kind', 'moneyRows.amountOre', 'vatOre', 'feeTo'])
    .where('paymentId', '=', paymentId)
    .orderBy('moneyRows.id')
    .execute();
  expect(status).toBe('paid');
  expect(rows).toMatchObject([
    { kind: 'sale', amountOre: 12_500, vatOre: 2500 },
    { amountOre: -368, feeTo: 'provider' },
    { amountOre: -350, feeTo: 'platform' },
  ]);
  expect((await mailTo(server, buyer.email)).map(({ text }) => text.replace(/\s/g, ''))).toEqual([
    expect.stringContaining(cardNumber),
  ]);
});

test('a webhook is only a hint: a false or altered one pays for nothing', async () => {
  const { intentId, license } = await checkOut(seller.productId);
  const intent = stripe.get(intentId);
  const event = {
    object: 'event',
    livemode: false,
    created: intent.created,
    type: 'payment_intent.succeeded',
    account: intent.account,
    data: { object: { ...intent, status: 'succeeded' } },
  };
  const { headers, body } = stripe.signed(event);
  const altered = await server.guest.send({
    method: 'POST',
    path: '/api/payment-webhook',
    headers,
    body: `${body} `,
  });
  expect([altered.statusCode, altered.json().code]).toEqual([400, 'bad_signature']);
  expect((await post(event)).statusCode).toBe(200);
  expect((await license())!.status).toBe('pending');
});

test('with no webhook and no app, the sweep issues what was paid and removes the rest after 30 minutes', async () => {
  const [paid, abandoned] = [await checkOut(seller.productId), await checkOut(seller.productId)];
  stripe.pay(paid.intentId);
  server.clock.advance(LAPSE_MS);
  stripe.network.state = 'failing';
  await sweep();
  expect((await abandoned.license())!.status).toBe('pending');

  stripe.network.state = 'up';
  await sweep();
  expect([
    (await paid.license())!.status,
    await abandoned.license(),
    stripe.get(abandoned.intentId).status,
  ]).toEqual(['paid', undefined, 'canceled']);
});

test('money after the order was cancelled yields the license, or a refund if its share is taken', async () => {
  const scarce = await createSeller(server, { product: { dailyQuota: 1 } });
  const [lucky, unlucky] = [await checkOut(seller.productId), await checkOut(scarce.productId)];
  const { cardNumber } = (await lucky.license())!;
  server.clock.advance(LAPSE_MS);
  await sweep();
  await checkOut(scarce.productId);

  for (const { intentId } of [lucky, unlucky]) stripe.capture(stripe.get(intentId));
  await deliverEvents();
  expect(await lucky.license()).toMatchObject({ status: 'paid', cardNumber });
  expect([await unlucky.license(), stripe.refundedOre(stripe.get(unlucky.intentId))]).toEqual([
    undefined,
    12_500,
  ]);
});

test('a checkout whose reply from Stripe was lost can be repeated after its water is renamed', async () => {
  const { areaId, productId } = await createSeller(server);
  const buyer = await createUser(server);
  const body = purchaseOf(server, { productId });
  const first = await buyer.api(createCheckout, { body });
  await server.db.transaction().execute(async (trx) => {
    await trx
      .updateTable('payments')
      .set({ providerRef: null })
      .where('id', '=', first.paymentId)
      .execute();
    await trx.updateTable('areas').set({ name: 'Nya sjön' }).where('id', '=', areaId).execute();
    await publishAreas(trx, [areaId]);
  });
  expect(await buyer.api(createCheckout, { body })).toEqual(first);
});

test('a wrong amount and a duplicate charge are returned, and the paid license stays valid', async () => {
  const short = await checkOut(seller.productId);
  stripe.capture(Object.assign(stripe.get(short.intentId), { amount: 300 }));
  const { intentId, license } = await bought();
  const { id: _id, account, ...copy } = stripe.get(intentId);
  const duplicate = stripe.add('pi', 'payment_intent', account, copy);
  stripe.capture(duplicate);
  await deliverEvents();

  expect([await short.license(), stripe.refundedOre(stripe.get(short.intentId))]).toEqual([
    undefined,
    300,
  ]);
  expect([(await license())!.status, stripe.refundedOre(duplicate)]).toEqual(['paid', 12_500]);
});

test('a partial refund keeps the license, and the rest, made in Stripe’s dashboard, revokes it', async () => {
  const { licenseId, intentId, license, buyer } = await bought();
  const stranger = await createSeller(server);
  await expect(
    stranger.admin.api(refundLicense, { params: { id: licenseId }, body: {} }),
  ).rejects.toMatchObject({ status: 404 });
  expect(await refund(licenseId, { amountOre: 2501 })).toMatchObject({
    status: 'paid',
    refundedOre: 2501,
  });
  stripe.refund(intentId);
  await deliverEvents();
  await server.runJobs();

  expect(await license()).toMatchObject({ status: 'revoked', refundedOre: 12_500 });
  expect(await mailTo(server, buyer.email)).toHaveLength(3);
  await expect(server.db.updateTable('moneyRows').set({ amountOre: 0 }).execute()).rejects.toThrow(
    'only ever added',
  );
});

test('a refund that fails later, and a dispute, are shown to the admin; only a lost dispute revokes', async () => {
  const [failed, won, lost] = [await bought(), await bought(), await bought()];
  await refund(failed.licenseId);
  stripe.conclude(stripe.all('refund').at(-1)!, 'failed');
  const disputes = [won, lost].map(({ intentId }) => stripe.dispute(intentId));
  await deliverEvents();
  expect((await problems()).map(({ kind }) => kind).toSorted()).toEqual([
    'failed_refund',
    'open_dispute',
    'open_dispute',
  ]);
  expect((await lost.license())!.status).toBe('paid');

  stripe.conclude(disputes[0]!, 'won');
  stripe.conclude(disputes[1]!, 'lost');
  await deliverEvents();
  expect([(await won.license())!.status, (await lost.license())!.status]).toEqual([
    'paid',
    'revoked',
  ]);
  expect(await refund(failed.licenseId)).toMatchObject({ refundedOre: 12_500 });
});

test('VAT comes back to the öre when a failed refund is made again', async () => {
  const reduced = await createSeller(server, { org: { vatRate: 6 } });
  const { intentId, confirm, licenseId: id } = await checkOut(reduced.productId);
  stripe.pay(intentId);
  await confirm();
  await reduced.admin.api(refundLicense, { params: { id }, body: {} });
  stripe.conclude(stripe.all('refund').at(-1)!, 'failed');
  await reduced.admin.api(refundLicense, { params: { id }, body: {} });

  const rows = await server.db
    .selectFrom('moneyRows')
    .select('vatOre')
    .where((eb) => eb.and({ orgId: reduced.orgId, vatRate: 6 }))
    .orderBy('id')
    .execute();
  expect(rows.map(({ vatOre }) => vatOre)).toEqual([708, -708, 708, -708]);
});

test('a provider that is down gives a clear error, and the same request then goes through', async () => {
  const buyer = await createUser(server);
  const body = purchaseOf(server, { productId: seller.productId });
  stripe.network.state = 'failing';
  await expect(buyer.api(createCheckout, { body })).rejects.toMatchObject({
    status: 503,
    code: 'payment_unavailable',
  });
  stripe.network.state = 'up';
  expect(await buyer.api(createCheckout, { body })).toMatchObject({
    sheet: { provider: 'stripe', publishableKey: 'pk_test_stand_in' },
  });
});

test('a seller sells only while Stripe allows it, and may switch Swish off', async () => {
  const { admin, orgId, areaId, productId } = await createSeller(server, {
    org: { payoutAccount: null, takesPayments: false },
  });
  const { url } = await admin.api(startOnboarding, { params: { orgId } });
  const account = url!.split('/').at(-1)!;
  await expect(checkOut(productId)).rejects.toMatchObject({ code: 'payments_paused' });

  stripe.setAccountStatus(account, 'active');
  await deliverEvents();
  const methods = async () =>
    stripe.get((await checkOut(productId)).intentId, account).allowed_payment_method_types;
  expect(await methods()).toEqual(['card', 'swish']);
  await admin.api(setSwish, { params: { orgId }, body: { offersSwish: false } });
  expect(await methods()).toEqual(['card']);

  stripe.setAccountStatus(account, 'restricted');
  await deliverEvents();
  expect(await server.guest.api(getArea, { params: { id: areaId } })).toMatchObject({
    takesPayments: false,
  });
});

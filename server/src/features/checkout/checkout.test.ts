import { createCheckout, getAvailability } from '@fishing-permits/domain/api/checkout';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import {
  cancelPayment,
  confirmPayment,
  refundLicense,
  testApproval,
  testPayment,
} from '@fishing-permits/domain/api/payments';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSeller, createUser } from '../../../test/factories.ts';
import { buy, purchaseOf } from '../../../test/purchases.ts';
import { onPostgres, startServer } from '../../../test/server.ts';
import { json } from '../../db/columns.ts';
import { publishAreas } from '../catalogue/publish-areas.ts';
import { sweepPayments } from '../payments/sweep.ts';

const server = await startServer();
const { db, clock } = server;
beforeEach(() => clock.set('2027-06-10T12:00:00Z'));

async function shop(columns = {}) {
  const seller = await createSeller(server, columns);
  const buyer = await createUser(server);
  const body = (details = {}) => purchaseOf(server, { productId: seller.productId, ...details });
  return {
    ...seller,
    buyer,
    body,
    start: (details = {}, user = buyer) => user.api(createCheckout, { body: body(details) }),
    buy: (details = {}, user = buyer) => buy(server, user, body(details)),
    pay: (paymentId, cardNumber = TEST_CARDS.approved) =>
      buyer.api(testPayment, { body: { paymentId, cardNumber } }),
    confirm: (paymentId) => buyer.api(confirmPayment, { body: { paymentId } }),
    owned: async () => (await buyer.api(listLicenses)).licenses,
  };
}

const refused = (promise, code, field?) =>
  expect(promise).rejects.toMatchObject({ code, ...(field && { field }) });

describe('a purchase', () => {
  test('starts at the payment, lasts 24 hours and is hidden until it is paid', async () => {
    const s = await shop();
    const { paymentId, licenseId } = await s.start({ holderPhone: '070-123 45 67' });
    expect(await s.confirm(paymentId)).toEqual({ status: 'pending' });
    expect(await s.owned()).toEqual([]);

    clock.set('2027-06-10T12:10:00Z');
    await s.pay(paymentId, '4242 4242 4242 4242');
    clock.set('2027-06-10T12:20:00Z');
    const { license } = await s.confirm(paymentId);
    expect(license).toMatchObject({ id: licenseId, status: 'paid', holderPhone: '0701234567' });
    expect(license.validFrom).toMatch(/^2027-06-10T12:10:0/);
    expect(Date.parse(license.validTo) - Date.parse(license.validFrom)).toBe(86_400_000);
    expect(await s.owned()).toEqual([license]);
  });

  test('repeated taps make one charge and one license', async () => {
    const s = await shop();
    const body = s.body();
    const four = (call) => Promise.all([1, 2, 3, 4].map(call));
    const [first, ...rest] = await four(() => s.buyer.api(createCheckout, { body }));
    expect(rest).toEqual([first, first, first]);
    await four(() => s.pay(first.paymentId));
    await four(() => s.confirm(first.paymentId));

    expect(await s.owned()).toHaveLength(1);
    const rows = await db
      .selectFrom('moneyRows')
      .selectAll()
      .where('orgId', '=', s.orgId)
      .execute();
    expect(rows.filter(({ kind }) => kind === 'sale')).toMatchObject([
      { amountOre: 12_500, vatOre: 2500 },
    ]);
    expect(await s.buyer.api(createCheckout, { body })).toEqual({ ...first, sheet: null });
    await refused(s.start({ ...body, holderName: 'Någon Annan' }), 'request_changed');
  });

  test.for([
    [TEST_CARDS.card_declined, 'card_declined'],
    [TEST_CARDS.lost_card, 'card_declined'],
    [TEST_CARDS.insufficient_funds, 'insufficient_funds'],
    [TEST_CARDS.expired_card, 'expired_card'],
    [TEST_CARDS.incorrect_cvc, 'incorrect_cvc'],
    [TEST_CARDS.processing_error, 'processing_error'],
    ['5555444433331111', 'incorrect_number'],
  ])('card %s is declined as %s, and another card then works', async ([card, reason]) => {
    const s = await shop();
    const { paymentId } = await s.start();
    await s.pay(paymentId, card);
    expect(await s.confirm(paymentId)).toEqual({ status: 'declined', reason });
    expect(await s.owned()).toEqual([]);
    await s.pay(paymentId);
    expect((await s.confirm(paymentId)).status).toBe('paid');
  });

  test('waits for 3-D Secure or Swish to be approved', async () => {
    const s = await shop();
    const { paymentId } = await s.start();
    const answer = async (method, approved) => {
      await s.buyer.api(testApproval, { body: { paymentId, method, approved } });
      return s.confirm(paymentId);
    };
    expect((await answer('card', true)).status).toBe('pending');
    expect(await s.pay(paymentId, TEST_CARDS.needs_approval)).toEqual({ needsApproval: true });
    expect((await s.confirm(paymentId)).status).toBe('pending');
    expect((await answer('card', false)).reason).toBe('authentication_failed');
    expect((await answer('swish', false)).reason).toBe('swish_declined');
    expect((await answer('swish', true)).status).toBe('paid');
  });

  test('is nobody else’s to confirm or cancel', async () => {
    const s = await shop();
    const body = { paymentId: (await s.start()).paymentId };
    await refused(s.admin.api(confirmPayment, { body }), 'not_found');
    await refused(s.admin.api(cancelPayment, { body }), 'not_found');
    await refused(server.guest.api(createCheckout, { body: s.body() }), 'unauthenticated');
  });

  test('keeps the price and rules that the buyer saw, or says that they changed', async () => {
    const s = await shop();
    const { snapshotId } = await db
      .selectFrom('currentSnapshots')
      .selectAll()
      .where('productId', '=', s.productId)
      .executeTakeFirstOrThrow();
    const seen = s.body({ expectedPriceOre: 12_500, expectedSnapshotId: snapshotId });
    const started = await s.start(seen);
    await db.transaction().execute(async (trx) => {
      await trx.updateTable('areas').set({ rules: 'Nya.' }).where('id', '=', s.areaId).execute();
      await trx
        .updateTable('permitProducts')
        .set({ priceOre: 20_000, durationHours: 48 })
        .where('id', '=', s.productId)
        .execute();
      await publishAreas(trx, [s.areaId]);
    });

    await refused(s.start({ expectedPriceOre: 12_500 }), 'price_changed');
    await refused(s.start({ expectedSnapshotId: snapshotId }), 'terms_changed');
    expect(await s.start(seen)).toEqual(started);
    const license = await s.buy(seen);
    expect(license.pricePaidOre).toBe(12_500);
    expect(license.snapshot.area.rules).toBe('Högst två spön.');
    expect(Date.parse(license.validTo) - Date.parse(license.validFrom)).toBe(86_400_000);
  });

  test('is refused when the product, area or seller is off sale', async () => {
    await refused((await shop({ product: { active: false } })).start(), 'not_on_sale');
    await refused((await shop({ area: { published: false } })).start(), 'not_on_sale');
    await refused((await shop({ org: { status: 'suspended' } })).start(), 'not_on_sale');
    await refused((await shop({ org: { takesPayments: false } })).start(), 'payments_paused');
  });
});

describe('products', () => {
  const notHours = { durationHours: null };
  const season = { ...notHours, kind: 'season', season: json({ from: '01-01', to: '08-31' }) };

  test.for([
    [{}, { startDate: '2028-06-09' }, '2028-06-08T22:00', '2028-06-09T22:00'],
    [
      { buyerChoosesHour: true },
      { startDate: '2027-06-12', startHour: 18 },
      '2027-06-12T16:00',
      '2027-06-13T16:00',
    ],
    [
      { ...notHours, kind: 'days', durationDays: 1 },
      { startDate: '2027-10-31' },
      '2027-10-30T22:00',
      '2027-10-31T23:00',
    ],
    [season, {}, '2027-06-10T12:00', '2027-08-31T22:00'],
    [season, { startDate: '2027-09-01' }, '2027-12-31T23:00', '2028-08-31T22:00'],
  ])('kind %# runs from its start to its end', async ([product, choice, from, to]) => {
    const { validFrom, validTo } = await (await shop({ product })).buy(choice);
    expect([validFrom.slice(0, 16), validTo.slice(0, 16)]).toEqual([from, to]);
  });

  test('details that do not suit the product are refused by name', async () => {
    const s = await shop({ product: { question: 'Bilens nummer?', maxCompanions: 1 } });
    const answer = 'ABC 123';
    await refused(s.start(), 'invalid_input', 'answer');
    await refused(s.start({ answer, startDate: '2027-06-09' }), 'invalid_input', 'startDate');
    await refused(s.start({ answer, startDate: '2028-06-10' }), 'invalid_input', 'startDate');
    await refused(s.start({ answer, startHour: 6 }), 'invalid_input', 'startHour');
    await refused(s.start({ answer, companions: ['A', 'B'] }), 'invalid_input', 'companions');
    const details = { answer, companions: ['Bo'] };
    expect(await s.buy(details)).toMatchObject(details);
  });

  test('a permit wholly inside a closed period is not sold, but one that overlaps is', async () => {
    const closedPeriods = json([{ from: '12-20', to: '01-10' }]);
    const s = await shop({ product: { durationHours: 48, closedPeriods } });
    await refused(s.start({ startDate: '2027-12-31' }), 'closed_period', 'startDate');
    expect((await s.buy({ startDate: '2028-01-10' })).status).toBe('paid');
  });

  test('a free permit needs no provider and moves no money', async () => {
    const org = { takesPayments: false, payoutAccount: null };
    const s = await shop({ org, product: { priceOre: 0 } });
    const { paymentId, sheet } = await s.start();
    expect(sheet).toBeNull();
    const { license } = await s.confirm(paymentId);
    expect(license).toMatchObject({ status: 'paid', pricePaidOre: 0 });
    const rows = db.selectFrom('moneyRows').select('id').where('orgId', '=', s.orgId);
    expect(await rows.execute()).toEqual([]);
    const params = { id: license.id };
    await refused(s.admin.api(refundLicense, { params, body: {} }), 'nothing_to_refund');
  });
});

describe('a daily quota', () => {
  const startDate = '2027-06-15';

  test('is held during payment, and freed by a cancel, a lapse or a refund', async () => {
    const s = await shop({ product: { dailyQuota: 1 } });
    const other = await createUser(server);
    const daysFor = async (user) =>
      (await user.api(getAvailability, { params: { id: s.productId } })).days;

    const { paymentId } = await s.start({ startDate });
    await refused(s.start({ startDate }, other), 'sold_out', 'startDate');
    expect(await daysFor(other)).toEqual([{ day: startDate, placesLeft: 0, held: 1 }]);
    expect(await daysFor(s.buyer)).toEqual([]);
    await s.buyer.api(cancelPayment, { body: { paymentId } });
    await refused(s.pay(paymentId), 'checkout_lapsed');

    const abandoned = s.body({ startDate });
    await s.start(abandoned, other);
    clock.advance(31 * 60_000);
    await sweepPayments.run(server.context, {});
    await refused(s.start(abandoned, other), 'checkout_lapsed');

    const { id } = await s.buy({ startDate });
    await refused(s.start({ startDate }), 'sold_out');
    await s.admin.api(refundLicense, { params: { id }, body: {} });
    expect((await s.buy({ startDate }, other)).status).toBe('paid');
  });

  test('a buyer who abandoned a payment retries at once, and holds one share only', async () => {
    const s = await shop({ product: { dailyQuota: 1 } });
    const first = await s.start({ startDate });
    await s.start({ startDate: '2027-06-16' });
    await s.buy({ startDate });
    expect(await s.confirm(first.paymentId)).toEqual({ status: 'declined', reason: 'lapsed' });
    expect(await s.owned()).toHaveLength(1);
    await s.buy({ startDate: '2027-06-16' }, await createUser(server));
  });

  test('an old request that arrives again leaves the newer checkout open', async () => {
    const s = await shop({ product: { dailyQuota: 5 } });
    const [paid, abandoned] = [s.body({ startDate }), s.body({ startDate })];
    await buy(server, s.buyer, paid);
    await s.start(abandoned);
    const { paymentId } = await s.start({ startDate });

    await s.start(paid);
    await refused(s.start(abandoned), 'checkout_lapsed');
    await s.pay(paymentId);
    expect((await s.confirm(paymentId)).status).toBe('paid');
  });

  test('one account cannot take all the free shares', async () => {
    const s = await shop({ product: { dailyQuota: 50, priceOre: 0 } });
    for (let taken = 0; taken < 5; taken++) await s.buy({ startDate });
    await refused(s.start({ startDate }), 'too_many_permits');
  });

  test('a payment that slips past midnight into a full day is refunded', async () => {
    const product = { kind: 'days', durationHours: null, durationDays: 1, dailyQuota: 1 };
    const s = await shop({ product });
    await s.buy({ startDate: '2027-06-11' }, await createUser(server));
    clock.set('2027-06-10T21:55:00Z');
    const { paymentId } = await s.start();
    clock.set('2027-06-10T22:05:00Z');
    await s.pay(paymentId);

    expect(await s.confirm(paymentId)).toEqual({ status: 'declined', reason: 'returned' });
    const rows = await db
      .selectFrom('moneyRows')
      .select('amountOre')
      .where('paymentId', '=', paymentId)
      .where('kind', '<>', 'fee')
      .orderBy('id')
      .execute();
    expect(rows).toEqual([{ amountOre: 12_500 }, { amountOre: -12_500 }]);
  });

  test.runIf(onPostgres)(
    'one share, twenty buyers: one sale, nineteen told it is sold out, none charged',
    async () => {
      const s = await shop({ product: { dailyQuota: 1 } });
      const buyers = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));
      const results = await Promise.allSettled(buyers.map((user) => s.buy({ startDate }, user)));

      const endings = results.map((one) => (one.status === 'rejected' ? one.reason.code : 'sold'));
      expect(endings.filter((ending) => ending !== 'sold_out')).toEqual(['sold']);
      const atProvider = db.selectFrom('localPayments').where('account', '=', `acct_${s.orgId}`);
      expect(await atProvider.select('state').execute()).toEqual([{ state: 'succeeded' }]);
    },
  );
});

import { refundLicense } from '@fishing-permits/domain/api/payments';
import { getPayouts } from '@fishing-permits/domain/api/payouts';
import { DAY_MS, swedishDay } from '@fishing-permits/domain/swedish-time';
import { afterEach, expect, test } from 'vitest';
import { createSeller } from '../../../test/factories.ts';
import { StripeFault } from '../../../test/stripe/ledger.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { deriveKeys, newSecrets } from '../../keys.ts';
import { catchUp, catchUpSeller } from './catch-up.ts';
import { reconcile } from './reconcile.ts';

const { server, stripe, checkOut, sweep } = await startServerOnStripe();
const payoutAccount = await server.context.payments.createAccount({
  orgId: 'any',
  name: 'Testsjöns FVOF',
  email: 'kassor@example.com',
});
stripe.setAccountStatus(payoutAccount, 'active');
const seller = await createSeller(server, { org: { payoutAccount } });

async function bought() {
  const checkout = await checkOut(seller.productId);
  stripe.pay(checkout.intentId);
  await checkout.confirm();
  return checkout;
}

async function nightsLater(nights) {
  server.clock.advance(nights * DAY_MS);
  await catchUp.run(server.context, {});
  await server.runJobs();
}

afterEach(async () => {
  stripe.network.state = 'up';
  stripe.faults.clear();
  await expectMoneyAccountedFor(server.db, stripe);
});

test('with no webhook at all, the nights bring late money, refunds, failures and disputes', async () => {
  const [refunded, failed, disputed] = [await bought(), await bought(), await bought()];
  const late = await checkOut(seller.productId);
  await seller.admin.api(refundLicense, { params: { id: failed.licenseId }, body: {} });
  const doomed = stripe.all('refund').at(-1)!;
  server.clock.advance(31 * 60_000);
  await sweep();
  stripe.capture(stripe.get(late.intentId));
  await nightsLater(1);
  expect((await late.license())!.status).toBe('paid');

  await nightsLater(10);
  stripe.refund(refunded.intentId);
  stripe.conclude(doomed, 'failed');
  const dispute = stripe.dispute(disputed.intentId);
  await nightsLater(5);
  const { problems } = await seller.admin.api(getPayouts, { params: seller });
  expect(problems.map(({ kind }) => kind).toSorted()).toEqual(['failed_refund', 'open_dispute']);
  expect((await refunded.license())!.status).toBe('revoked');

  await nightsLater(60);
  await sweep();
  stripe.conclude(dispute, 'lost');
  await nightsLater(1);
  expect((await disputed.license())!.status).toBe('revoked');
});

test('a lost sale is rebuilt under a rotated key, and named when its key is gone', async () => {
  const [old, next] = [newSecrets(), newSecrets()];
  const { keys } = server.context;
  server.context.keys = deriveKeys(old);
  const { intentId, license, lose } = await checkOut(seller.productId);
  server.context.keys = keys;
  const { cardNumber } = (await license())!;
  await lose();
  stripe.pay(intentId);
  const repairWith = (hmac) =>
    reconcile(
      { ...server.context, keys: deriveKeys({ ...next, hmac }) },
      { since: new Date(0), repair: true },
    );

  expect(await repairWith(next.hmac)).toMatchObject([
    { problem: expect.stringContaining('HMAC_SECRETS'), isRepaired: false },
  ]);
  expect(await repairWith([...next.hmac, ...old.hmac])).toMatchObject([{ isRepaired: true }]);
  expect(await license()).toMatchObject({ status: 'paid', cardNumber });
});

test('reconciling lists what no webhook told of, and changes it only when asked to', async () => {
  const { intentId, license } = await bought();
  const { id } = stripe.refund(intentId);
  const since = new Date(0);
  const difference = {
    providerRef: intentId,
    problem: `refund ${id} of -125,00 kr is missing here`,
  };

  expect(await reconcile(server.context, { since, repair: false })).toMatchObject([
    { ...difference, isRepaired: false },
  ]);
  expect((await license())!.status).toBe('paid');
  expect(await reconcile(server.context, { since, repair: true })).toMatchObject([
    { ...difference, isRepaired: true },
  ]);
  expect([
    (await license())!.status,
    await reconcile(server.context, { since, repair: false }),
  ]).toEqual(['revoked', []]);
});

test('an inquiry that turns into a chargeback is found without a webhook, and booked on that day', async () => {
  const inquiry = stripe.inquire((await bought()).intentId);
  for (const nights of [1, 1, 50]) await nightsLater(nights);
  stripe.escalate(inquiry);
  const escalatedAt = server.clock.now();
  await nightsLater(1);
  const rows = server.db.selectFrom('moneyRows').selectAll().where('reference', '=', inquiry.id);
  const [row] = await rows.execute();
  expect(swedishDay(row!.bookedAt)).toBe(swedishDay(escalatedAt));
});

test('a payment that cannot be read stops no other, and is read again', async () => {
  const [unread, read] = [await bought(), await bought()];
  for (const { intentId } of [unread, read]) stripe.refund(intentId);
  stripe.faults.set(unread.intentId, new StripeFault(429, 'rate_limit'));
  server.clock.advance(DAY_MS);
  await expect(catchUpSeller.run(server.context, seller)).rejects.toThrow(/cannot be reached/);
  expect((await read.license())!.status).toBe('revoked');
  expect(await reconcile(server.context, { since: new Date(0), repair: true })).toMatchObject([
    { providerRef: unread.intentId, isRepaired: false },
  ]);

  stripe.faults.clear();
  await nightsLater(1);
  expect((await unread.license())!.status).toBe('revoked');
});

test('a seller who has disconnected raises no alarm, and is caught up on return', async () => {
  const { intentId, license } = await bought();
  stripe.refund(intentId);
  stripe.faults.set(payoutAccount, new StripeFault(403, 'account_invalid'));
  expect(await reconcile(server.context, { since: new Date(0), repair: true })).toEqual([]);
  server.clock.advance(5 * DAY_MS);
  await catchUpSeller.run(server.context, seller);

  stripe.faults.clear();
  await nightsLater(1);
  expect((await license())!.status).toBe('revoked');
});

test('reconciling names each account that it cannot read, and goes on', async () => {
  await createSeller(server);
  stripe.network.state = 'failing';
  const differences = await reconcile(server.context, { since: new Date(0), repair: false });
  expect(differences.length).toBeGreaterThan(1);
  expect(differences).toContainEqual(
    expect.objectContaining({ providerRef: payoutAccount, isRepaired: false }),
  );
});

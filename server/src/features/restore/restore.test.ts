import {
  confirmEmail,
  forgotPassword,
  resetPassword,
  signUp,
} from '@fishing-permits/domain/api/accounts';
import { issueLicenses } from '@fishing-permits/domain/api/issuing';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { dismissRestoreNotice, getSeller } from '@fishing-permits/domain/api/sellers';
import { getMe, signOut } from '@fishing-permits/domain/api/session';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { afterEach, expect, test } from 'vitest';
import { createMember, createSeller, createUser, createWater } from '../../../test/factories.ts';
import { checkOutAsGuest } from '../../../test/guests.ts';
import { loseOrder } from '../../../test/purchases.ts';
import { latestCode, mailTo } from '../../../test/mailbox.ts';
import { StripeFault } from '../../../test/stripe/ledger.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { deriveKeys, newSecrets } from '../../keys.ts';
import { markRestored } from './mark-restored.ts';
import { repairSeller, resumeRepairs } from './repair.ts';

const { server, stripe, checkOut, deliverEvents } = await startServerOnStripe();
const { context, db, guest } = server;
const HOUR_MS = 3_600_000;
const password = 'ett långt lösenord';

const sellerWithQuota = (dailyQuota: number) => createSeller(server, { product: { dailyQuota } });
const refusal = (code: string) => ({ code });

/** A checkout that Stripe knows of and the database does not. */
async function lostCheckout(productId: string) {
  const checkout = await checkOut(productId);
  await checkout.lose();
  return checkout;
}

async function lostSale(productId: string) {
  const checkout = await lostCheckout(productId);
  stripe.pay(checkout.intentId);
  stripe.events.length = 0;
  return checkout;
}

async function restore() {
  server.clock.advance(5 * 60_000);
  await markRestored(context);
}

async function makeAccount(email: string) {
  await guest.api(signUp, { body: { email, password, displayName: 'Åsa' } });
  const code = await latestCode(server, email);
  return server.as((await guest.api(confirmEmail, { body: { email, code } })).token);
}

afterEach(() => stripe.faults.clear());

test('sales and the board’s shares wait until the service has rebuilt the lost sales', async () => {
  const { orgId, productId } = await sellerWithQuota(2);
  const unlimited = await createWater(server, orgId);
  const lost = await lostSale(productId);
  await restore();

  const admin = await createMember(server, orgId, 'admin');
  const issue = (product: { productId: string }) =>
    admin.api(issueLicenses, {
      params: { orgId },
      body: { ...product, startDate: swedishDay(context.now()), holders: [{ holderName: 'Bo' }] },
    });
  await expect(checkOut(productId)).rejects.toMatchObject(refusal('sales_wait'));
  await expect(checkOut(unlimited.productId)).rejects.toMatchObject(refusal('sales_wait'));
  await expect(issue({ productId })).rejects.toMatchObject(refusal('sales_wait'));
  expect((await issue({ productId: unlimited.productId })).licenseIds).toHaveLength(1);

  await server.runJobs();
  expect(await lost.license()).toMatchObject({ status: 'paid', userId: lost.buyer.userId });
  await checkOut(productId);
  await expect(checkOut(productId)).rejects.toMatchObject(refusal('sold_out'));
});

test('a lost checkout that is paid later gets a permit while there is room, or else its money back', async () => {
  const { productId } = await sellerWithQuota(3);
  const [early, inTime, tooLate] = [
    await lostCheckout(productId),
    await lostCheckout(productId),
    await lostCheckout(productId),
  ];
  await restore();
  stripe.pay(early.intentId);
  await deliverEvents();
  await server.runJobs();
  await checkOut(productId);

  for (const { intentId } of [inTime, tooLate]) {
    stripe.pay(intentId);
    await deliverEvents();
  }
  const licenses = await Promise.all([early, inTime, tooLate].map(({ license }) => license()));
  expect(licenses.map((license) => license?.status)).toEqual(['paid', 'paid', undefined]);
  expect(stripe.refundedOre(stripe.get(tooLate.intentId))).toBe(12_500);
});

test('a seller who cannot be read waits alone, and for six hours at most', async () => {
  const [unread, gone, other] = [
    await sellerWithQuota(1),
    await sellerWithQuota(1),
    await sellerWithQuota(1),
  ];
  const lost = await lostSale(unread.productId);
  stripe.faults.set(lost.intentId, new StripeFault(429, 'rate_limit'));
  stripe.faults.set(`acct_${gone.orgId}`, new StripeFault(403, 'account_invalid'));
  await restore();
  await server.runJobs();
  await checkOut(other.productId);
  const { orgId } = gone;
  const admin = await createMember(server, orgId, 'admin');
  expect(await admin.api(getSeller, { params: { orgId } })).toMatchObject({ salesWait: false });

  server.clock.advance(5 * HOUR_MS);
  await expect(repairSeller.run(context, unread)).rejects.toThrow(lost.intentId);
  await expect(checkOut(unread.productId)).rejects.toMatchObject(refusal('sales_wait'));

  server.clock.advance(HOUR_MS);
  await resumeRepairs.run(context, {});
  await server.runJobs();
  await checkOut(unread.productId);

  // Its holder has been fishing on it, so a sale that turns up after all is never refunded.
  stripe.faults.clear();
  await markRestored(context);
  await server.runJobs();
  expect(await lost.license()).toMatchObject({ status: 'paid' });
});

test('sales stay closed when the service was started without the key to the lost orders', async () => {
  const seller = await sellerWithQuota(1);
  await lostSale(seller.productId);
  await restore();
  const withNewKeys = { ...context, keys: deriveKeys(newSecrets()) };
  await expect(repairSeller.run(withNewKeys, seller)).rejects.toThrow('HMAC_SECRETS');
  await expect(checkOut(seller.productId)).rejects.toMatchObject(refusal('sales_wait'));
});

test('sessions and mailed codes end', async () => {
  await createSeller(server);
  const { email, api } = await createUser(server);
  await guest.api(forgotPassword, { body: { email } });
  const code = await latestCode(server, email);
  await markRestored(context);

  await expect(api(getMe)).rejects.toMatchObject({ status: 401, reason: 'restored' });
  await expect(guest.api(resetPassword, { body: { email, code, password } })).rejects.toMatchObject(
    refusal('wrong_code'),
  );

  server.clock.advance(2000);
  const later = await createUser(server);
  await later.api(signOut);
  await expect(later.api(getMe)).rejects.toMatchObject({ status: 401, reason: undefined });
});

test('a rebuilt license finds a buyer who makes their account again, before the repair or after it', async () => {
  const { productId } = await createSeller(server);
  const [quick, slow] = [await lostSale(productId), await lostSale(productId)];
  for (const { buyer } of [quick, slow])
    await db.deleteFrom('users').where('id', '=', buyer.userId).execute();
  await restore();

  const quickBuyer = await makeAccount(quick.buyer.email);
  await server.runJobs();
  const stranger = await makeAccount('stranger@example.com');
  const slowBuyer = await makeAccount(slow.buyer.email);

  expect((await quickBuyer.api(listLicenses)).licenses).toMatchObject([{ id: quick.licenseId }]);
  expect((await slowBuyer.api(listLicenses)).licenses).toMatchObject([{ id: slow.licenseId }]);
  expect((await stranger.api(listLicenses)).licenses).toEqual([]);
});

test('a guest’s token waits for the repair, and then works again', async () => {
  const { productId } = await createSeller(server);
  const { orderId, licenseId, sheet, api } = await checkOutAsGuest(server, { productId });
  await loseOrder(server, orderId);
  stripe.pay(sheet!.clientSecret.split('_secret')[0]!);
  stripe.events.length = 0;
  await restore();
  await expect(api(listLicenses)).rejects.toMatchObject({ status: 401, reason: 'order_missing' });
  await server.runJobs();
  expect((await api(listLicenses)).licenses).toMatchObject([{ id: licenseId, status: 'paid' }]);
});

test('admins are told once by mail, and on their home page until they have checked', async () => {
  const { orgId, admin, inspector, productId } = await createSeller(server);
  stripe.faults.set((await lostSale(productId)).intentId, new StripeFault(429, 'rate_limit'));
  await restore();
  await expect(repairSeller.run(context, { orgId })).rejects.toThrow('could not be rebuilt');
  const { api } = await createMember(server, orgId, 'admin');
  const params = { orgId };
  expect(await api(getSeller, { params })).toMatchObject({
    mustCheckRestore: true,
    salesWait: true,
  });

  stripe.faults.clear();
  await server.runJobs();
  expect(await mailTo(server, admin.email)).toMatchObject([
    { text: expect.stringMatching(`Återkalla på nytt[^]*/orgs/${orgId}`) },
  ]);
  expect(await mailTo(server, inspector.email)).toEqual([]);
  expect(await api(getSeller, { params })).toMatchObject({
    mustCheckRestore: true,
    salesWait: false,
  });
  await api(dismissRestoreNotice, { params });
  expect(await api(getSeller, { params })).toMatchObject({ mustCheckRestore: false });
});

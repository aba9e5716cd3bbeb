/** What erasure does to payments, repairs and mail that are still under way. */
import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { eraseGuest, requestErasureCode } from '@fishing-permits/domain/api/guests';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { afterEach, expect, test, vi } from 'vitest';
import { createSeller, createUser } from '../../../test/factories.ts';
import { checkOutAsGuest } from '../../../test/guests.ts';
import { latestCode, mailTo } from '../../../test/mailbox.ts';
import { loseOrder, purchaseOf } from '../../../test/purchases.ts';
import { everythingStored } from '../../../test/stored-text.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { reconcile } from '../payments/reconcile.ts';
import { purchaseMail } from '../receipts/mail-jobs.ts';

const { server, stripe, buy, deliverEvents } = await startServerOnStripe();
const { guest, context, db } = server;
const { productId } = await createSeller(server);
const asking = await createSeller(server, { product: { question: 'Regnummer' } });

const pay = ({ sheet }: { sheet: { clientSecret: string } | null }) =>
  stripe.pay(sheet!.clientSecret.split('_secret')[0]!);
const licensesOf = ({ orderId }: { orderId: string }) =>
  db.selectFrom('licenses').selectAll().where('orderId', '=', orderId).execute();
const repair = () => reconcile(context, { since: server.clock.now(), repair: true });

/** Gives the second step, which erases. */
async function askToErase(email: string) {
  await guest.api(requestErasureCode, { body: { email } });
  const code = await latestCode(server, email);
  return () => guest.api(eraseGuest, { body: { email, code } });
}

afterEach(async () => {
  vi.restoreAllMocks();
  await deliverEvents();
  await expectMoneyAccountedFor(db, stripe);
});

test('a payment that could not be cancelled is refunded, since nobody would get its permits', async () => {
  const order = await checkOutAsGuest(server, { productId });
  const provider = context.payments.forAccount(order.sheet!.account);
  // Stripe does not cancel a payment that the bank is working on.
  const busy = { ...provider, cancel: (id: string) => provider.confirm(id) };
  vi.spyOn(context.payments, 'forAccount').mockReturnValue(busy);
  const erase = await askToErase(order.email);
  await erase();

  pay(order);
  await deliverEvents();
  expect(await licensesOf(order)).toEqual([]);
  expect(stripe.all('refund')).toMatchObject([{ amount: 12_500 }]);
});

test('a repair brings back the sale of an erased buyer, and nothing that was erased', async () => {
  const details = { productId: asking.productId, answer: 'XYZ789' };
  const user = await createUser(server);
  const order = await checkOutAsGuest(server, details);
  const lost = [
    order,
    await user.api(createCheckout, { body: purchaseOf(server, details) }),
    await checkOutAsGuest(server, { ...details, email: user.email }),
  ];
  for (const each of lost) {
    await loseOrder(server, each.orderId);
    pay(each);
  }
  const erase = await askToErase(order.email);
  await erase();
  await user.api(deleteAccount);

  await repair();
  await server.runJobs();
  for (const each of lost)
    expect(await licensesOf(each)).toMatchObject([{ status: 'paid', passEdition: null }]);
  expect(await everythingStored(db)).not.toMatch(new RegExp(`${order.email}|${user.email}|XYZ789`));
  await expect(order.api(listLicenses)).rejects.toMatchObject({ reason: 'order_ended' });

  server.clock.advance(1000);
  const later = await checkOutAsGuest(server, { productId, email: order.email });
  await loseOrder(server, later.orderId);
  pay(later);
  await repair();
  expect((await later.api(listLicenses)).licenses).toMatchObject([{ passUrl: expect.any(String) }]);
});

test('erasing a guest cancels the receipts of its orders, and no mail to the address’s account', async () => {
  const { buyer, licenseId } = await buy(productId);
  await server.runJobs();
  const erase = await askToErase(buyer.email);
  const order = await checkOutAsGuest(server, { productId, email: buyer.email });
  pay(order);
  await deliverEvents();
  // The mail server is down, so both receipts wait.
  await db.deleteFrom('demoMail').execute();
  for (const id of [licenseId, order.licenseId]) await purchaseMail.run(context, { licenseId: id });
  await erase();
  expect(await db.selectFrom('queuedMail').select('permitId').execute()).toEqual([
    { permitId: licenseId },
  ]);
  await server.runJobs();
  expect(await mailTo(server, buyer.email)).toHaveLength(1);
});

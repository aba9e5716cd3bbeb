import { randomUUID } from 'node:crypto';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { confirmPayment, testPayment } from '@fishing-permits/domain/api/payments';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import { DEMO_ACCOUNTS } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { signIn } from './support/page.ts';
import { demoProduct } from './support/purchase.ts';
import { look, shows, tap } from './support/steps.ts';

test.use({ serviceWorkers: 'block' });

test('an admin sees a family’s whole order, and refunds one permit of it', async ({
  page,
  api,
}) => {
  const parent = await api.as(await api.createUser());
  const { id: productId } = await demoProduct(parent);
  const lineOf = (holderName: string) => ({
    productId,
    holderName,
    startDate: swedishDay(new Date()),
  });
  const others = ['Bo Lind', 'Mia Lind'].map(lineOf);
  const { paymentId } = await parent(createCheckout, {
    body: { ...lineOf('Åsa Lind'), requestId: randomUUID(), others },
  });
  await parent(testPayment, { body: { paymentId, cardNumber: TEST_CARDS.approved } });
  const confirm = () => parent(confirmPayment, { body: { paymentId } });
  const { orgId, id } = (await confirm()).license!;

  await signIn(page, DEMO_ACCOUNTS.admin, `/orgs/${orgId}/licenses/${id}`);
  await shows(page, /3 permits in one payment of 375,00/);
  await page.getByRole('link', { name: /^Bo Lind/ }).click();
  await tap(page, 'Refund');
  await tap(page, /^Refund 125,00/);
  await shows(page, 'Revoked');
  await page.getByRole('link', { name: /^Åsa Lind/ }).click();
  await shows(page, /· Revoked$/);
  await look(page, 'sold-order');
  expect((await confirm()).licenses!.map(({ status }) => status)).toEqual([
    'paid',
    'revoked',
    'paid',
  ]);
});

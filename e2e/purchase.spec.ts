import type { ApiClient } from '@fishing-permits/domain/api/client';
import type { License } from '@fishing-permits/domain/schemas/license';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { testApproval } from '@fishing-permits/domain/api/payments';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import type { Page } from '@playwright/test';
import { DEMO_PASSWORD } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { capture, expectAccessible, signIn } from './support/page.ts';
import { buyThroughScreens, demoProduct, payWith } from './support/purchase.ts';

/** A new angler at Checkout for Vänern. */
const atCheckout = test.extend<{ angler: { licenses: () => Promise<License[]>; call: ApiClient } }>(
  {
    angler: async ({ page, api }, provide) => {
      const account = await api.createUser('Åsa Öberg');
      const call = await api.as(account);
      await signIn(page, account, `/checkout/${(await demoProduct(call)).areaId}`);
      await provide({ call, licenses: async () => (await call(listLicenses)).licenses });
    },
  },
);
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('acceptance check 3: sign-in required to buy', async ({ page, api }) => {
  const { email } = await api.createUser();
  await page.goto('/');
  await page.getByRole('searchbox').fill('vanern');
  await page.getByRole('link', { name: /^Vänern/ }).click();
  await capture(page, 'area');
  await page.getByRole('link', { name: 'Buy', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await capture(page, 'sign-in');
  await page.getByLabel('Email').fill(email);
  await page.locator('input[type=password]').fill(DEMO_PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'checkout');
});

atCheckout('acceptance check 4: successful purchase', async ({ page, angler }) => {
  await buyThroughScreens(page);
  const [license] = await angler.licenses();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByText(/^\d{3} \d{3} \d{3}$/)).toHaveText(
    license.cardNumber.replace(/(\d{3})(?=\d)/g, '$1 '),
  );
  expect(Date.parse(license.validTo) - Date.parse(license.validFrom)).toBe(24 * 3_600_000);
  const swedishTime = new Date(license.validTo).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Stockholm',
    timeStyle: 'short',
  });
  await expect(page.getByText(swedishTime).last()).toBeVisible();
  await capture(page, 'license');

  await expect(page.getByRole('button', { name: /^Navigate: Båtramp/ })).toBeVisible();

  // A returning angler needs four taps from the first screen, the card's digits aside.
  await page.goto('/');
  await page.getByRole('tab', { name: 'My licenses' }).click();
  await page.getByRole('link', { name: /^Buy again/ }).click();
  await buyThroughScreens(page); // Buy, then Pay
  await expect
    .poll(angler.licenses)
    .toMatchObject([{ holderName: 'Åsa Öberg' }, { holderName: 'Åsa Öberg' }]);
});

atCheckout('acceptance check 5: declined payment', async ({ page, angler }) => {
  await page.getByLabel('Holder name').fill('Bo Ek');
  await payWith(page, TEST_CARDS.card_declined);
  await expect(page.getByRole('alert')).toContainText('declined');
  await expect(page.getByLabel('Holder name')).toHaveValue('Bo Ek');
  await capture(page, 'declined');
  expect(await angler.licenses()).toEqual([]);
  await page.goto('/licenses');
  await expect(page.getByText('No licenses yet')).toBeVisible();
});

atCheckout(
  'a buyer who cancels, fails 3-D Secure and then taps Swish twice gets one license',
  async ({ page, angler }) => {
    await button(page, /^Buy for /).click();
    await expectAccessible(page);
    await capture(page, 'payment-sheet');
    await page.keyboard.press('Escape');
    await payWith(page, TEST_CARDS.needs_approval);
    await button(page, 'Reject').click();

    await button(page, /^Buy for /).click();
    await page.getByRole('tab', { name: 'Swish' }).click();
    await button(page, /^Pay /).click();
    await button(page, 'Approve').dblclick();
    await expect(page.getByText('Active', { exact: true })).toBeVisible();
    expect(await angler.licenses()).toHaveLength(1);
  },
);

atCheckout(
  'a buyer whose app is killed during BankID finds the license on return',
  async ({ page, context, angler }) => {
    const started = page.waitForResponse('**/api/create-checkout');
    await payWith(page, TEST_CARDS.needs_approval);
    const { paymentId } = await (await started).json();
    await expect(button(page, 'Approve')).toBeVisible();
    await page.close();

    await angler.call(testApproval, { body: { paymentId, method: 'card', approved: true } });
    const reopened = await context.newPage();
    await reopened.goto('/licenses');
    await expect(reopened.getByText('Vänern').last()).toBeVisible();
    expect(await angler.licenses()).toHaveLength(1);
  },
);

atCheckout(
  'a buyer who loses the network after paying can buy for someone else, and keeps both',
  async ({ page, angler }) => {
    await page.route('**/api/{confirm,cancel}-payment', (route) => route.abort());
    await payWith(page, TEST_CARDS.approved);
    await button(page, 'Cancel payment').click();
    await expect(page.getByText('has not finished')).toBeVisible();
    await page.unrouteAll();
    await page.evaluate(() => dispatchEvent(new Event('online')));

    await page.getByLabel('Holder name').fill('Bo Ek');
    await button(page, /^Buy for /).click();
    await expect(page.getByRole('dialog').getByText(/went through.*Åsa Öberg/)).toBeVisible();
    await capture(page, 'earlier-payment');
    await button(page, 'Google Pay').click();
    await expect(page).toHaveURL(/\/licenses\/[\w-]+$/);
    await expect(page.getByText('Bo Ek', { exact: true })).toBeVisible();
    expect(await angler.licenses()).toHaveLength(2);
  },
);

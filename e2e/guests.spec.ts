import { randomUUID } from 'node:crypto';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import type { Page } from '@playwright/test';
import { DEMO_ACCOUNTS } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { capture, expectAccessible, goOffline, goOnline, signIn } from './support/page.ts';
import { demoProduct, payWith } from './support/purchase.ts';

const HOLDER = 'Greta Gäst';
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const passes = (page: Page) => page.getByRole('link', { name: new RegExp(HOLDER) });

async function buyAsGuest(page: Page, areaId: string, email: string) {
  await page.goto(`/areas/${areaId}`);
  await link(page, 'Buy').click();
  await link(page, 'Continue without an account').click();
  await page.getByLabel('Holder name').fill(HOLDER);
  await page.getByRole('textbox', { name: /^Email/ }).fill(email);
  await payWith(page, TEST_CARDS.approved);
  await expect(page).toHaveURL(/\/licenses\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

test('a guest keeps a permit offline, reports a catch, signs in and hears of a refund', async ({
  page,
  api,
}) => {
  const account = await api.createUser();
  const id = await buyAsGuest(page, (await demoProduct(api.guest)).areaId, account.email);

  await goOffline(page);
  await page.goto('/licenses');
  await expect(passes(page)).toHaveCount(1);
  await expect(page.getByText('You are signed out')).toBeHidden();
  await capture(page, 'guest-licenses');
  await page.goto(`/licenses/${id}/report`);
  await page.getByRole('button', { name: /no catch/i }).click();
  await expect(page).toHaveURL(new RegExp(`/licenses/${id}$`));
  const sent = page.waitForResponse((reply) => reply.request().method() === 'PUT' && reply.ok());
  await goOnline(page);
  await sent;

  await signIn(page, account, '/licenses');
  await expect(passes(page)).toHaveCount(1);
  expect((await (await api.as(account))(listLicenses)).licenses).toMatchObject([{ id }]);
  await page.goto('/account');
  await button(page, 'Sign out').click();
  await expect(link(page, 'Sign in')).toBeVisible();

  await (
    await api.as(DEMO_ACCOUNTS.admin)
  )(refundLicense, { params: { id }, body: {} });
  await page.goto(`/licenses/${id}`);
  await expect(page.getByText('Revoked', { exact: true }).first()).toBeVisible();
});

test('a guest gets a permit onto another device, and erasure empties both', async ({
  page,
  api,
  browser,
  baseURL,
}) => {
  const email = `${randomUUID()}@example.com`;
  await buyAsGuest(page, (await demoProduct(api.guest)).areaId, email);

  const other = await browser.newPage({ baseURL, locale: 'en-GB', viewport: page.viewportSize() });
  await other.goto('/licenses');
  await expect(link(other, 'Mail my permits again')).toBeVisible();
  await capture(other, 'guest-empty');
  await link(other, 'Mail my permits again').click();
  await other.getByRole('textbox', { name: /^Email/ }).fill(email);
  await button(other, 'Mail my permits').click();
  await expect(other.getByText('Your fishing permits', { exact: true })).toBeVisible();
  await expectAccessible(other);
  await capture(other, 'guest-mail-again');
  const mailed = await api.findInMail(email, /\/guest\/open\S+/);
  await other.goto(mailed);
  await expect(passes(other)).toHaveCount(1);
  await expect(other).toHaveURL(/\/licenses$/);

  await page.goto('/licenses');
  await link(page, 'Erase my data').click();
  await expect(page.getByRole('textbox', { name: /^Email/ })).toHaveValue(email);
  await expectAccessible(page);
  await capture(page, 'guest-erase');
  await button(page, 'Send code').click();
  await page.getByRole('textbox', { name: /^Code/ }).fill(await api.findInMail(email, /^\d{6}$/m));
  await capture(page, 'guest-erase-code');
  await button(page, 'Erase my data').click();
  await expect(page.getByText('No licenses yet')).toBeVisible();

  await other.reload();
  await expect(other.getByText('No licenses yet')).toBeVisible();
  await other.goto(mailed);
  await expect(other.getByText('This link does not work')).toBeVisible();
  await capture(other, 'guest-link-ended');
  await other.close();
});

import { revokeSoldLicense } from '@fishing-permits/domain/api/issuing';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { DEMO_ACCOUNTS } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { capture, expectAccessible, goOffline, goOnline, signIn } from './support/page.ts';
import { buyThroughApi, demoProduct } from './support/purchase.ts';

const QR_CODE = { name: /^QR code/ };

test.describe('with no script', () => {
  test.use({ javaScriptEnabled: false });

  test('a pass link shows its license, in any of the languages, and gives a wallet pass', async ({
    page,
    api,
  }) => {
    const { passUrl } = await buyThroughApi(await api.as(await api.createUser()));
    await page.goto(passUrl!);
    await expect(page.getByRole('img', QR_CODE)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Åsa Testsson')).toBeVisible();

    const download = page.waitForEvent('download');
    await page.getByRole('link', { name: 'Add to Apple Wallet' }).click();
    expect((await download).suggestedFilename()).toMatch(/^\d{9}\.pkpass$/);
    await page.getByRole('link', { name: 'Deutsch' }).click();
    await expect(page.getByText('Kartennummer')).toBeVisible();
  });
});

test('a holder keeps a license, opens its link offline, and learns that it is revoked', async ({
  page,
  api,
}) => {
  const { id, orgId, passUrl = '' } = await buyThroughApi(await api.as(await api.createUser()));
  await page.goto(passUrl);
  await expectAccessible(page);
  await capture(page, 'pass-page');
  await page.getByRole('link', { name: /^Keep on this device/ }).click();
  await expect(page).toHaveURL(`/licenses/${id}`);
  await expect(page.getByRole('button', { name: 'Remove from this device' })).toBeVisible();
  await capture(page, 'kept-pass');

  await goOffline(page);
  await page.goto(passUrl);
  await expect(page).toHaveURL(`/licenses/${id}`);
  await expect(page.getByRole('img', QR_CODE)).toBeVisible();

  const admin = await api.as(DEMO_ACCOUNTS.admin);
  await admin(revokeSoldLicense, { params: { orgId, id }, body: { reason: 'Test' } });
  await goOnline(page);
  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();

  // The service worker leaves the page to the server.
  await page.goto(passUrl);
  await expect(page.getByText(/^Up to date as of/)).toBeVisible();
  await capture(page, 'pass-page-revoked');

  // On one bar of coverage the server never answers.
  await page.context().route(passUrl, () => {});
  await page.goto(passUrl);
  await expect(page).toHaveURL(`/licenses/${id}`);
});

test('a buyer hands out each link of an order, and replaces one', async ({
  page,
  api,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const angler = await api.createUser();
  const client = await api.as(angler);
  const line = { productId: (await demoProduct(client)).id, startDate: swedishDay(new Date()) };
  const { orderId } = await buyThroughApi(client, {
    others: [
      { ...line, holderName: 'Bo Testsson', holderPhone: '070-174 06 05' },
      { ...line, holderName: 'Cia Testsson' },
    ],
  });
  await signIn(page, angler, `/orders/${orderId}`);
  const share = page.getByRole('button', { name: 'Share with Bo Testsson' });
  await expect(share).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'order');
  await share.click();
  await expect(page.getByText('The link for Bo Testsson is copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  await page.getByRole('link', { name: 'Show the license of Bo Testsson' }).click();
  await page.getByRole('button', { name: 'Replace link' }).scrollIntoViewIfNeeded();
  await capture(page, 'own-pass');
  await page.goto('/mailbox');
  await page.getByRole('textbox', { name: 'Email or phone number' }).fill('0701740605');
  await expect(page.getByText(link)).toBeVisible();
  await capture(page, 'demo-sms');

  await page.goBack();
  await page.getByRole('button', { name: 'Replace link' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Replace link' }).click();
  await expect(page.getByText('The link is replaced')).toBeVisible();
  expect((await page.goto(link))?.status()).toBe(404);
  await expect(page.getByRole('heading', { name: 'This link shows no license' })).toBeVisible();
  await capture(page, 'pass-page-ended');
});

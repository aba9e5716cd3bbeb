import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { listSales } from '@fishing-permits/domain/api/sales';
import { getMe } from '@fishing-permits/domain/api/session';
import type { Browser } from '@playwright/test';
import config from '../playwright.config.ts';
import { type Account, DEMO_ACCOUNTS } from './support/api.ts';
import { fakeCameraFlags, holdUpCode, holdUpToCamera } from './support/camera.ts';
import { expect, test } from './support/fixtures.ts';
import { typeNumber, untilCached, verdictOn } from './support/inspection.ts';
import { capture, expectAccessible, goOffline, goOnline, signIn } from './support/page.ts';
import { buyThroughApi } from './support/purchase.ts';

const VIDEO = join(tmpdir(), `fishing-permits-camera-${process.pid}.y4m`);
const { launchOptions } = config.use!;
test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions!.args!, ...fakeCameraFlags(VIDEO)] },
});
test.afterAll(() => rm(VIDEO, { force: true }));

/** Points the camera at the QR code as the angler's own phone draws it, in dark mode. */
async function showPermit(browser: Browser, angler: Account, licenseId: string) {
  const phone = await browser.newContext({ colorScheme: 'dark', serviceWorkers: 'block' });
  const page = await phone.newPage();
  await signIn(page, angler, `/licenses/${licenseId}`);
  await holdUpToCamera(VIDEO, await page.getByRole('img', { name: /^QR code/ }).screenshot());
  await phone.close();
}

test('acceptance check 7: valid QR scan', async ({ page, context, browser, api }) => {
  const angler = await api.createUser();
  const license = await buyThroughApi(await api.as(angler), { holderName: 'Åsa Öberg' });
  await showPermit(browser, angler, license.id);
  await context.grantPermissions(['camera']);

  await signIn(page, DEMO_ACCOUNTS.inspector, '/inspect');
  await expect(verdictOn(page)).toHaveText(/^Valid\s*Åsa Öberg$/);
  await expect(verdictOn(page)).toHaveCSS('background-color', 'rgb(10, 92, 43)');
  await expectAccessible(page);
  await capture(page, 'verdict-valid');
  await page.getByRole('button', { name: 'Scan next' }).click();
  await expect(page.getByRole('button', { name: 'Turn the torch on' })).toBeVisible();
  await capture(page, 'inspect');
});

test('a permit bought after the inspector lost coverage scans as Valid, with its holder', async ({
  page,
  context,
  browser,
  api,
}) => {
  await signIn(page, DEMO_ACCOUNTS.inspector, '/inspect');
  await untilCached(page);
  await goOffline(page);

  const online = await api.createUser();
  const license = await buyThroughApi(await api.as(online), { holderName: 'Nyss Köpt' });
  await showPermit(browser, online, license.id);
  await typeNumber(page, license.cardNumber);
  await expect(verdictOn(page)).toContainText('cannot be confirmed offline');
  await capture(page, 'verdict-unconfirmed');

  await context.grantPermissions(['camera']);
  await page.goto('/inspect');
  await expect(verdictOn(page)).toHaveText(/^Valid\s*Nyss Köpt\s*offline check$/);
});

test('twenty people in a row are checked offline, with one tap for each', async ({
  page,
  context,
  api,
}) => {
  const angler = await api.as(await api.createUser());
  const admin = await api.as(DEMO_ACCOUNTS.admin);
  const buy = (holderName: string) => buyThroughApi(angler, { holderName });
  const queue: [code: string, verdict: RegExp][] = [];
  for (let place = 1; place <= 17; place += 1)
    queue.push([(await buy(`Person ${place}`)).qrCode, new RegExp(`^ValidPerson ${place}offline`)]);
  const refunded = await buy('Återbetald');
  await admin(refundLicense, { params: refunded, body: {} });
  const prolonged = (await buy('Ändrad')).qrCode.replace(/\.1/, '.2');

  await signIn(page, DEMO_ACCOUNTS.inspector, '/inspect');
  await untilCached(page);
  await page.getByRole('switch', { name: /^Log every check/ }).click();
  await goOffline(page);
  queue.splice(3, 0, [refunded.qrCode, /^Revoked/]);
  queue.splice(9, 0, [prolonged, /has been altered/]);
  queue.splice(15, 0, [(await buy('Nyss Köpt')).qrCode, /^ValidNyss Köptoffline/]);

  await holdUpCode(VIDEO, queue[0]![0]);
  await context.grantPermissions(['camera']);
  await page.reload();
  for (const [place, [, verdict]] of queue.entries()) {
    await expect(verdictOn(page)).toHaveText(verdict);
    await holdUpCode(VIDEO, queue[place + 1]?.[0] ?? 'the shore is empty');
    await page.getByRole('button', { name: 'Log and scan next' }).click();
  }
  await expect(page.getByText('20 logs waiting')).toBeVisible();
  await goOnline(page);
  await expect(page.getByText(/logs? waiting/)).toHaveCount(0);
});

test('acceptance check 8: wrong organization', async ({ page, api }) => {
  const license = await buyThroughApi(await api.as(await api.createUser()), {
    holderName: 'Hemlig Person',
  });
  await signIn(page, DEMO_ACCOUNTS.otherInspector, '/inspect');
  await expectAccessible(page);
  await typeNumber(page, license.cardNumber);
  await expect(verdictOn(page)).toContainText('Wrong organization');
  await expect(page.getByText('Hemlig Person')).toHaveCount(0);
  await capture(page, 'verdict-wrong');
  await page.keyboard.press('Escape');
  await expect(verdictOn(page)).toHaveCount(0);
  await expect(page).toHaveTitle('Inspect · Fishing Permits');
});

test('a verdict that is left by the browser’s Back is gone on return', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.inspector);
  await page.getByText('Inspect', { exact: true }).click();
  await typeNumber(page, '555555555');
  await expect(verdictOn(page)).toContainText('Not found');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('textbox', { name: 'Card number' })).toBeVisible();
  await expect(verdictOn(page)).toHaveCount(0);
});

test('acceptance check 10: offline inspection log', async ({ page, api }) => {
  const inspector = await api.as(DEMO_ACCOUNTS.inspector);
  const { orgId } = (await inspector(getMe)).memberships[0]!;
  const [expired] = (
    await inspector(listSales, { params: { orgId }, query: { status: 'expired' } })
  ).licenses;
  await signIn(page, DEMO_ACCOUNTS.inspector, '/inspect');
  await untilCached(page);
  await goOffline(page);

  await typeNumber(page, expired!.cardNumber);
  await expect(verdictOn(page)).toHaveText(/^Expired.*offline check$/);
  await page.getByLabel('Note').fill('Vid bryggan');
  await page.getByRole('button', { name: 'Log check' }).click();
  await expect(page.getByRole('button', { name: 'Check logged' })).toBeVisible();
  await page.getByRole('button', { name: 'Scan next' }).click();
  await page.getByText('1 log waiting').click();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('Synced')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Whole organization' }).click();
  await expect(page.getByText(/Vid bryggan/)).toHaveCount(1);
  await capture(page, 'inspection-log');
});

test('an inspector finds a sale by its holder, and its number gives a green Valid', async ({
  page,
  api,
}) => {
  const { cardNumber } = await buyThroughApi(await api.as(await api.createUser()), {
    holderName: 'Bjørn Särskild',
  });
  await signIn(page, DEMO_ACCOUNTS.inspector, '/inspect');
  await typeNumber(page, cardNumber);
  await expect(verdictOn(page)).toHaveText(/^Valid\s*Bjørn Särskild$/);
  await page.getByRole('button', { name: 'Scan next' }).click();

  await page.getByText('Who may fish').click();
  await expect(page.getByText('Bjørn Särskild')).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'holders');
  await page.goBack();
  await page.getByText('Sales list').click();
  await expect(page.getByText(/^\d+ licenses$/)).toBeVisible();
  await capture(page, 'sales');
  await page.getByLabel('Card number or holder').fill('sarskild bjorn');
  await expect(page.getByText('1 license', { exact: true })).toBeVisible();
  await expect(page.getByText('125,00 kr')).toHaveCount(2);
  await expectAccessible(page);
});

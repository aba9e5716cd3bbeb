/** Checks with a slow server, a wrong clock, or an inspector who has been removed. */
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { acceptInvitation, inviteMember, removeMember } from '@fishing-permits/domain/api/members';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import { getMe } from '@fishing-permits/domain/api/session';
import { DEMO_ACCOUNTS } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { typeNumber, untilCached, verdictOn } from './support/inspection.ts';
import { capture, expectAccessible, goOffline, goOnline, signIn } from './support/page.ts';
import { buyThroughApi, buyThroughScreens, demoProduct } from './support/purchase.ts';

test('a refunded permit turns red when a slow server answers', async ({ page, context, api }) => {
  const license = await buyThroughApi(await api.as(await api.createUser()));
  await signIn(page, DEMO_ACCOUNTS.inspector, '/inspect');
  await untilCached(page);
  await context.route('**/api/sync**', () => {});
  await context.route('**/api/verify-card', (route) => sleep(3000).then(() => route.continue()));
  await (
    await api.as(DEMO_ACCOUNTS.admin)
  )(refundLicense, { params: license, body: {} });

  await typeNumber(page, license.cardNumber);
  await expect(page.getByText('from “Valid” to “Revoked”')).toBeVisible();
  await expect(verdictOn(page)).toHaveText(/^Revoked\s*Åsa Testsson$/);
  await expectAccessible(page);
  await capture(page, 'verdict-overturned');
});

test('a permit is active as it is bought, on a phone whose clock has just fallen behind', async ({
  page,
  context,
  api,
}) => {
  const { areaId, id } = await demoProduct(api.guest);
  await signIn(page, await api.createUser(), `/checkout/${areaId}?productId=${id}`);
  await expect(page.getByRole('button', { name: /^Buy for / })).toBeVisible();
  await context.route('**/api/sync**', () => {});
  await context.clock.setSystemTime(Date.now() - 120_000);
  await buyThroughScreens(page);
  const state = page.getByText(/^(Active|Upcoming)$/).filter({ visible: true });
  expect(await state.textContent()).toBe('Active');

  await goOffline(page);
  await page.reload();
  await expect(state).toHaveText('Active');
});

test('a note outlives Escape and the browser’s Back, and its inspector’s removal', async ({
  page,
  api,
}) => {
  const admin = await api.as(DEMO_ACCOUNTS.admin);
  const { orgId } = (await admin(getMe)).memberships[0]!;
  const account = await api.createUser();
  const inspector = await api.as(account);
  await admin(inviteMember, {
    params: { orgId },
    body: { email: account.email, role: 'inspector' },
  });
  const token = await api.findInMail(account.email, /(?<=\/invitations\/)[\w-]+/);
  await inspector(acceptInvitation, { body: { token } });
  const { cardNumber } = await buyThroughApi(inspector);

  await signIn(page, account);
  await page.getByText('Inspect', { exact: true }).click();
  await untilCached(page);
  await goOffline(page);
  await typeNumber(page, cardNumber);
  await page.getByLabel('Note').fill('Två spön');
  await capture(page, 'verdict-noted');
  await page.keyboard.press('Escape');
  await expect(page.getByText('1 log waiting')).toBeVisible();
  await typeNumber(page, cardNumber);
  await page.getByLabel('Note').fill('Tre spön');
  await page.goBack();

  await admin(removeMember, { params: { orgId, id: (await inspector(getMe)).userId } });
  await goOnline(page);
  await expect(
    page.getByText('2 checks were not accepted').filter({ visible: true }),
  ).toBeVisible();
  await capture(page, 'stranded-notice');
  await page.getByRole('link', { name: 'Show the log' }).click();
  await expect(page.getByText('Not accepted', { exact: true })).toHaveCount(2);
  await expectAccessible(page);
  await capture(page, 'stranded-logs');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save as a file' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Tre spön.*Två spön/s);
});

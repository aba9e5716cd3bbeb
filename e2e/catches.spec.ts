import { getCatchStatistics } from '@fishing-permits/domain/api/catch-reports';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { DEMO_ACCOUNTS } from './support/api.ts';
import { expect, test } from './support/fixtures.ts';
import { capture, expectAccessible, goOffline, goOnline, signIn } from './support/page.ts';
import { buyThroughApi } from './support/purchase.ts';

test('a report made offline survives a restart and a lost reply, and counts once', async ({
  page,
  browser,
  baseURL,
  api,
}) => {
  const angler = await api.createUser();
  const { id: licenseId, orgId } = await buyThroughApi(await api.as(angler));
  const admin = await api.as(DEMO_ACCOUNTS.admin);
  const input = { params: { orgId }, query: { year: Number(swedishDay(new Date()).slice(0, 4)) } };
  const before = await admin(getCatchStatistics, input);

  await signIn(page, angler, `/licenses/${licenseId}`);
  await expect(page.getByText('Report catch')).toBeVisible();
  await goOffline(page);
  await page.getByText('Report catch').click();
  await capture(page, 'report-empty');
  // No sample report has a burbot.
  await page.getByRole('button', { name: 'Burbot' }).click();
  await page.getByLabel('Number of fish').click();
  await page.keyboard.type('39');
  await page.getByRole('button', { name: 'One more' }).click();
  await page.getByLabel('Weight of the largest').fill('2,5');
  await page.getByLabel('Hours fished').fill('3.5');
  await expectAccessible(page);
  await capture(page, 'report');
  await page.getByRole('button', { name: 'Save report' }).click();
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await page.goto('/logbook');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expect(page.getByText('Largest: 2.5 kg')).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'logbook');

  let arrivals = 0;
  await page.context().route('**/api/catch-reports/*', async (route) => {
    const response = await route.fetch();
    arrivals += 1;
    await (arrivals === 1 ? route.abort() : route.fulfill({ response }));
  });
  await goOnline(page);
  await page.reload();
  await expect.poll(() => arrivals, { timeout: 40_000 }).toBeGreaterThan(1);
  await expect(page.getByText('40 × Burbot')).toBeVisible();
  await expect(page.getByText('Waiting to send')).toBeHidden();
  expect((await admin(getCatchStatistics, input)).reports).toBe(before.reports + 1);

  const sellersPage = await (
    await browser.newContext({ baseURL, serviceWorkers: 'block' })
  ).newPage();
  await signIn(sellersPage, DEMO_ACCOUNTS.admin, `/orgs/${orgId}/catches`);
  await expect(
    sellersPage
      .getByRole('list', { name: 'By species' })
      .getByRole('listitem')
      .filter({ hasText: 'Burbot' }),
  ).toHaveText(/^Burbot\s*40$/);
  await expectAccessible(sellersPage);
  await capture(sellersPage, 'catches');
  await sellersPage.context().close();
});

import { getArea, listAreas } from '@fishing-permits/domain/api/catalogue';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { capture, doubleText, expectAccessible, goOffline } from './support/page.ts';

const card = (page: Page, name: string) =>
  page.getByRole('link').filter({ has: page.getByRole('heading', { name, exact: true }) });

async function readVanern(api) {
  const { areas } = await api.guest(listAreas, { query: { q: 'vanern' } });
  return api.guest(getArea, { params: { id: areas[0].id } });
}

test('acceptance check 1: search', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(/^\d+ waters$/)).toBeVisible();
  await capture(page, 'explore');
  await expectAccessible(page);

  await page.getByRole('searchbox').pressSequentially('vanern');
  await expect(card(page, 'Vänern')).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Favourite: Vänern' }).click();

  await test.step('offline and after a restart, by species, place and favourites', async () => {
    await goOffline(page);
    await page.reload();
    await expect(page.getByText(/last updated/)).toBeVisible();
    await page.getByRole('searchbox').fill('gädda jämtland');
    await expect(card(page, 'Storsjön').filter({ hasText: 'Jämtland' })).toBeVisible();
    await expect(card(page, 'Vänern')).toBeHidden();
    await capture(page, 'explore-search');

    await page.getByRole('searchbox').clear();
    await page.getByRole('checkbox', { name: 'Favourites' }).click();
    await expect(page.getByText('1 water', { exact: true })).toBeVisible();
    await page.getByRole('checkbox', { name: 'Species' }).click();
    await page.getByRole('checkbox', { name: /pike$/i }).click();
    await capture(page, 'explore-species');
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Show 1 water' }).click();
    await card(page, 'Vänern').click();
    await expect(page.getByText('Purchase needs a connection')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });
});

test('acceptance check 11: file download', async ({ page, context, api }) => {
  const area = await readVanern(api);
  const [depthMap] = area.files;
  await page.goto(`/areas/${area.id}`);
  await expect(page.getByRole('heading', { name: 'Vänern', level: 1 })).toBeVisible();
  await capture(page, 'area');
  await expectAccessible(page);

  await context.route(`**${depthMap.url}`, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: `Download ${depthMap.title}` }).click();
  const retry = page.getByText('Download failed – retry');
  await expect(retry).toBeVisible();
  const signInPage = { contentType: 'text/html', body: '<h1>Campsite Wi-Fi</h1>' };
  await context.route(`**${depthMap.url}`, (route) => route.fulfill(signInPage), { times: 1 });
  await Promise.all([page.waitForResponse(`**${depthMap.url}`), retry.click()]);
  await retry.click();
  await expect(page.getByText('Available offline')).toBeVisible();
  await capture(page, 'area-files');
  await page.getByRole('button', { name: area.pointsOfInterest[0].name, exact: true }).click();
  await expect(page.getByRole('button', { name: 'Navigate' })).toBeVisible();
  await capture(page, 'area-map');

  await goOffline(page);
  await page.reload();
  const [tab] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('button', { name: `Open ${depthMap.title}` }).click(),
  ]);
  await tab.waitForURL(/^blob:/);
  await capture(tab, 'area-pdf');
  expect(await tab.evaluate(() => document.contentType)).toBe('application/pdf');
  await tab.close();

  await page.getByRole('button', { name: /^Remove the download/ }).click();
  await expect(page.getByText('Available offline')).toBeHidden();
});

test('with large text and a position, the nearest water leads to its places and its link', async ({
  page,
  context,
  api,
}) => {
  const area = await readVanern(api);
  const [place] = area.pointsOfInterest;
  await context.grantPermissions(['geolocation', 'clipboard-read', 'clipboard-write']);
  await context.setGeolocation({ latitude: area.center.lat, longitude: area.center.lon + 0.02 });
  await doubleText(page);
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'Nearest' }).click();
  await expect(card(page, 'Vänern')).toBeInViewport();
  await expect(card(page, 'Vänern')).toContainText(/1\.\d\skm/);
  await capture(page, 'explore-large');
  await card(page, 'Vänern').click();

  await page.getByRole('button', { name: 'Next picture' }).click();
  await expect(page.getByText(`2 / ${area.photos.length}`)).toBeVisible();
  await capture(page, 'area-large');
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.getByRole('button', { name: 'Share' }).click();
  await expect.poll(clipboard).toBe(page.url());

  await page
    .getByRole('button', { name: place.name })
    .filter({ hasText: /\d\sk?m/ })
    .click();
  await page.getByRole('button', { name: 'Navigate' }).click();
  await expect.poll(clipboard).toBe(`${place.lat.toFixed(5)}, ${place.lon.toFixed(5)}`);
  await capture(page, 'area-places-large');
});

test('when the network hangs, Explore answers from the cache and says how old it is', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByText(/^\d+ waters$/)).toBeVisible();
  await context.route('**/api/**', () => {});
  await page.reload();
  await page.getByRole('searchbox').fill('vätetrn');
  await expect(card(page, 'Vättern')).toBeVisible();
  await expect(page.getByText(/last updated/)).toBeVisible();
});

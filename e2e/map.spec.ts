import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from './support/fixtures.ts';
import { capture, doubleText, expectAccessible, goOffline } from './support/page.ts';

const ON_VANERN = { latitude: 59.05, longitude: 13.6 };
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** The colours on screen, as `#rrggbb`, by how much of the map they cover. */
async function mapColours(page: Page) {
  const pixels = await sharp(await page.getByRole('main').screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  const counts = new Map<string, number>();
  for (let at = 0; at < pixels.length; at += 3 * 7) {
    const colour = `#${pixels.toString('hex', at, at + 3)}`;
    counts.set(colour, (counts.get(colour) ?? 0) + 1);
  }
  return [...counts]
    .sort((a, b) => b[1] - a[1])
    .slice(0, 3)
    .map(([colour]) => colour);
}
const BASE_MAP = expect.arrayContaining(['#b4d7f0', '#eaf2dc']);

test('acceptance check 2: map to detail', async ({ page }) => {
  await page.goto('/map');
  await expect(button(page, /^\d+ waters$/).first()).toBeVisible();
  // No tile can be reached from a test, so this is the bundled sea and land.
  await expect.poll(() => mapColours(page)).toEqual(BASE_MAP);
  await expectAccessible(page);
  await capture(page, 'map');

  await button(page, 'Search this region').click();
  await expect(page.getByRole('heading', { name: '44 waters in this region' })).toBeVisible();
  await expectAccessible(page);
  await capture(page, 'map-region');
  await page.keyboard.press('Escape');

  await button(page, 'Where am I?').click();
  await expect(page.getByText('Your location is needed')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText(/Location is turned off for this app/)).toBeVisible();
  await capture(page, 'map-denied');
  await button(page, 'Got it').click();

  await button(page, 'Luleälven').click();
  await expectAccessible(page);
  await capture(page, 'map-pin');
  await page
    .getByRole('dialog')
    .getByRole('link', { name: /Luleälven/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Luleälven', level: 1 })).toBeVisible();
  await expect(page.locator('img[src*="lulealven-1"]').last()).toBeVisible();
  await expect(page.getByText(/Salmon: at least 60 cm/)).toBeVisible();
  await expect(page.getByRole('link', { name: /salmon/i }).first()).toBeVisible();

  // Back on the map, a cluster opens into its pins.
  await page.goBack();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await button(page, '4 waters').click();
  await expect(button(page, 'Luleälven')).not.toBeInViewport();
  await expect(button(page, 'Storsjön')).toBeInViewport();
  await page
    .getByRole('link', { name: 'Guides' })
    .or(page.getByRole('tab', { name: 'Guides' }))
    .click();
  await page
    .getByRole('link', { name: 'Map' })
    .or(page.getByRole('tab', { name: 'Map' }))
    .click();
  await expect(button(page, 'Storsjön')).toBeInViewport();
  await capture(page, 'map-zoomed');
});

test.describe('at the water', () => {
  test.use({ geolocation: ON_VANERN, permissions: ['geolocation'] });

  test('the map and "Where am I?" work offline after a restart, in doubled text', async ({
    page,
    context,
  }) => {
    await doubleText(page);
    await page.goto('/map');
    await button(page, 'Where am I?').click();
    await expect(page.getByRole('heading', { name: 'You are on Vänern' })).toBeVisible();

    await goOffline(page);
    await page.reload();
    await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
    await expect(button(page, 'Vänern')).toBeInViewport();
    await capture(page, 'map-offline');

    await button(page, 'Where am I?').click();
    await expect(page.getByText('No license on this device covers this water now.')).toBeVisible();
    await expectAccessible(page);
    await capture(page, 'map-where');

    await context.setGeolocation({ latitude: 60.35, longitude: 13.9 });
    await expect(
      page.getByRole('heading', { name: 'You are not at a listed water' }),
    ).toBeVisible();
    await expect(page.getByText(/The nearest is Väsman, \d+\skm away/)).toBeVisible();
  });
});

test.describe('with a tile server', () => {
  test.use({ serviceWorkers: 'block' });

  test('tiles show with their credit, and the base map returns when they hang', async ({
    page,
  }) => {
    let isHanging = false;
    await page.route('https://tiles.openfreemap.org/**', async (route) => {
      const path = new URL(route.request().url()).pathname;
      const headers = { 'access-control-allow-origin': '*' };
      const tiles = {
        tiles: ['https://tiles.openfreemap.org/{z}/{x}/{y}.pbf'],
        attribution: '<a href="#">Test tiles</a> &copy; Somebody',
      };
      const style = {
        version: 8,
        sources: { planet: { type: 'vector', url: 'https://tiles.openfreemap.org/planet' } },
        layers: [{ id: 'land', type: 'background', paint: { 'background-color': '#ffeedd' } }],
      };
      if (!path.endsWith('.pbf'))
        await route.fulfill({ headers, json: path === '/planet' ? tiles : style });
      else if (!isHanging) await route.fulfill({ headers, body: '' });
    });

    await page.goto('/map');
    await expect(page.getByText('Test tiles © Somebody')).toBeVisible();
    await expect.poll(() => mapColours(page)).toContain('#ffeedd');

    isHanging = true;
    await button(page, 'Zoom in').click();
    await expect(page.getByText(/Natural Earth/)).toBeVisible();
    await expect.poll(() => mapColours(page)).toEqual(BASE_MAP);
  });
});

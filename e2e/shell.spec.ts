import { expect, test } from './support/fixtures.ts';
import { doubleText, expectAccessible, goOffline } from './support/page.ts';

const SCRIPT_BUDGET_BYTES = 450_000;

test.describe('on a first visit', () => {
  // The service worker fetches the rest of the app afterwards, while the page is in use.
  test.use({ serviceWorkers: 'block' });

  test('the first page’s script is under 450 KB compressed', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await page.waitForLoadState('networkidle');
    const bytes = await page.evaluate(() =>
      (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
        .filter(({ name }) => /\.m?js$/.test(name))
        .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
    );
    process.stdout.write(`The first page loads ${Math.round(bytes / 1000)} KB of script.\n`);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes, 'needs a build without --quick').toBeLessThan(SCRIPT_BUDGET_BYTES);
  });
});

test('an unknown address leads home, and the app opens again offline', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page).toHaveTitle('Page not found · Fishing Permits');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Go to Explore' }).click();
  await expect(page.getByRole('tab', { name: 'Explore' })).toHaveAttribute('aria-selected', 'true');

  await goOffline(page);
  await page.goto('/guides');
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Guides' })).toHaveAttribute('aria-selected', 'true');
});

test.describe('on a small German phone', () => {
  test.use({ locale: 'de-DE', viewport: { width: 360, height: 640 } });

  test('text follows the browser’s size, and no tab’s name is cut', async ({ page }) => {
    await doubleText(page);
    await page.goto('/no/such/page');
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
    await expect(page.getByText('Zu Entdecken')).toHaveCSS('font-size', '34px');
    await page.getByText('Zu Entdecken').click();
    await expect(page.getByRole('tab', { name: 'Angelkarten' })).toBeVisible();
    const cut = await page
      .getByRole('navigation')
      .getByText(/\w/)
      .evaluateAll((names) => names.filter((name) => name.scrollWidth > name.clientWidth).length);
    expect(cut).toBe(0);
  });
});

import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'block' });

const textColors = (page: Page) =>
  page
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      new Set(texts.map((text) => getComputedStyle(text).color)).values().toArray(),
    );

test('the whole page follows a change of theme that comes while it is redrawn', async ({
  page,
}) => {
  const colors = new Map<'light' | 'dark', string[]>();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.goto('/account');
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    colors.set(colorScheme, await textColors(page));
  }
  expect(colors.get('dark')).not.toEqual(colors.get('light'));

  await page.evaluate(() => setInterval(() => visualViewport!.dispatchEvent(new Event('resize'))));
  for (const [colorScheme, expected] of [...colors, ...colors, ...colors]) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => textColors(page)).toEqual(expected);
  }
});

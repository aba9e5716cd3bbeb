import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { goOffline, signIn } from './support/page.ts';

test.use({ locale: 'de-DE', viewport: { width: 360, height: 640 } });

/** Tabs to the control, so that the journey also proves that it needs no pointer. */
async function press(page: Page, control: Locator, key = 'Enter') {
  await expect(control).toBeVisible();
  for (let tabs = 0; tabs < 60; tabs += 1) {
    if (await control.evaluate((element) => element === document.activeElement))
      return page.keyboard.press(key);
    await page.keyboard.press('Tab');
  }
  throw new Error(`The keyboard does not reach ${String(control)}`);
}

test('a German visitor finds pike, buys for tomorrow, and fishes without coverage', async ({
  page,
  context,
  api,
}) => {
  const visitor = await api.createUser('Jürgen Weiß');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const link = (name: RegExp) => page.getByRole('link', { name }).first();
  const button = (name: RegExp) => page.getByRole('button', { name }).first();
  await signIn(page, visitor);

  await page.getByRole('searchbox').fill('Hecht bei Karlstad');
  await press(page, link(/^Vänern/));
  await press(page, link(/^Kaufen/));
  await press(page, page.getByRole('checkbox', { name: 'Morgen' }), 'Space');
  await press(page, button(/kr kaufen$/));
  await page.getByRole('textbox', { name: 'Kartennummer' }).fill(TEST_CARDS.approved);
  await press(page, button(/kr zahlen$/));
  await expect(page.getByText('Künftig', { exact: true })).toBeVisible();
  await expect(button(/^Navigieren: Båtramp/)).toBeVisible();

  await goOffline(page);
  const { licenses } = await (await api.as(visitor))(listLicenses);
  await context.clock.setSystemTime(Date.parse(licenses[0]!.validFrom) + DAY_MS / 3);
  await page.goto('/');
  await press(page, page.getByRole('tab', { name: 'Angelkarten' }));
  await press(page, link(/^Vänern/));
  await expect(page.getByRole('img', { name: /^QR-Code/ })).toBeVisible();
  await expect(page.getByText('Gültig', { exact: true }).filter({ visible: true })).toBeVisible();
  await press(page, button(/^Navigieren: Båtramp/));
  await expect(page.getByText('Koordinaten kopiert')).toBeVisible();

  await press(page, link(/^Fang melden/));
  await press(page, button(/^Hecht$/));
  await press(page, button(/^Meldung speichern$/));
  await expect(page.getByText('Wartet auf Versand')).toBeVisible();
});

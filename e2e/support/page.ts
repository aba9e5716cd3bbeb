import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { type Account, DEMO_PASSWORD } from './api.ts';

/** Signs in through the screen, and ends on `next`. */
export async function signIn(page: Page, { email, password = DEMO_PASSWORD }: Account, next = '/') {
  await page.goto(`/sign-in?next=${encodeURIComponent(next)}`);
  await page.locator('input[inputmode=email]').fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
  await expect(page).not.toHaveURL(/\/sign-in/);
}

/** Airplane mode, once the app is installed in the browser and so survives a reload. */
export async function goOffline(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

/** Sets the browser's own font size, as a reader would. Call it before opening a page. */
export async function doubleText(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** No serious or critical finding by axe, in the light theme or the dark. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await nextFrames(page);
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await (
      colorScheme === 'dark' ? axe.withRules('color-contrast') : axe
    ).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`));
    expect(serious).toEqual([]);
  }
}

/** A QR code's pixels in grey, without its rounded corners but with most of its margin. */
export async function shadesOfCode(code: Locator) {
  const picture = sharp(await code.screenshot());
  const { width } = await picture.metadata();
  const inside = { left: 8, top: 8, width: width - 16, height: width - 16 };
  return picture.extract(inside).greyscale().raw().toBuffer();
}

/** With `SCREENSHOTS` set to a folder, saves the page there in light, dark and wide. */
export async function capture(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const phone = page.viewportSize()!;
  for (const [look, colorScheme, viewport] of [
    ['wide', 'light', { width: 1440, height: 900 }],
    ['dark', 'dark', phone],
    ['light', 'light', phone],
  ] as const) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await nextFrames(page);
    // Pictures fade in, and the map draws its tiles.
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${folder}/${name}-${look}.png` });
  }
}

function nextFrames(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Makes `docs/screenshots.png` from the running demo: `npm run screenshots`. */
import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';
import { connect, DEMO_ACCOUNTS } from '../e2e/support/api.ts';
import { startDemoServer } from '../e2e/support/demo-server.ts';
import { signIn } from '../e2e/support/page.ts';
import { buyThroughApi } from '../e2e/support/purchase.ts';
import playwrightConfig from '../playwright.config.ts';

await using running = new AsyncDisposableStack();
const { url: baseURL } = running.adopt(await startDemoServer(), (server) => server.stop());
const browser = running.use(await chromium.launch(playwrightConfig.use?.launchOptions));
const { angler, inspector } = DEMO_ACCOUNTS;
const license = await buyThroughApi(await connect(baseURL).as(angler), {
  holderName: 'Anna Exempel',
});

const SCENES = [
  { account: angler, path: '/', shows: /^\d+ waters$/ },
  { account: angler, path: `/areas/${license.areaId}`, shows: /^Permits$/ },
  { account: angler, path: `/licenses/${license.id}`, shows: /^Active$/ },
  { account: inspector, path: `/inspection/result?code=${license.cardNumber}`, shows: /^Valid$/ },
];

const pictures = [];
for (const { account, path, shows } of SCENES) {
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 390, height: 780 },
    locale: 'en-GB',
    serviceWorkers: 'block',
  });
  await signIn(page, account, path);
  await expect(page.getByText(shows)).toBeVisible({ timeout: 30_000 });
  // Pictures fade in.
  await page.waitForTimeout(2000);
  pictures.push(await page.screenshot());
}
await sharp(pictures, { join: { across: pictures.length, shim: 16, background: '#8E8E93' } })
  .png({ palette: true })
  .toFile('docs/screenshots.png');

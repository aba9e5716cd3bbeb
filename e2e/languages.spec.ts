import type { Page } from '@playwright/test';
import { test as base, expect } from './support/fixtures.ts';
import { capture, signIn } from './support/page.ts';
import { buyThroughApi } from './support/purchase.ts';
import { startRelay } from './support/relay.ts';

const test = base.extend<{ relay: Awaited<ReturnType<typeof startRelay>>; permitPath: string }>({
  async relay({ serverUrl }, provide) {
    const relay = await startRelay(serverUrl);
    await provide(relay);
    relay.stop();
  },
  baseURL: ({ relay }, provide) => provide(relay.url),
  /** A permit that `page` has shown in English, with the app installed. */
  async permitPath({ api, page }, provide) {
    const angler = await api.createUser();
    const path = `/licenses/${(await buyThroughApi(await api.as(angler))).id}`;
    await signIn(page, angler, path);
    await expect(page.getByText('Valid from')).toBeVisible();
    await expectWorker(page, 'active', '/sw-en.js');
    await provide(path);
  },
});

async function expectWorker(page: Page, stage: 'active' | 'waiting', script: string) {
  const find = async (stage: 'active' | 'waiting') => {
    const worker = (await navigator.serviceWorker.getRegistration())?.[stage];
    return worker?.state === 'activating' ? undefined : worker?.scriptURL;
  };
  await expect
    .poll(() => page.evaluate(find, stage), { timeout: 60_000 })
    .toBe(new URL(script, page.url()).href);
}

async function chooseLanguage(page: Page, name: string) {
  await page.goto('/account');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name }).click();
}

/** Leaves the app, which lets the waiting worker take over, and comes back. */
async function reopen(page: Page, path: string) {
  await expect(async () => {
    await page.goto('about:blank');
    await page.waitForTimeout(250);
    await page.goto(path);
    const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
    expect(await page.evaluate(isWaiting)).toBe(false);
  }).toPass({ timeout: 30_000 });
}

const cataloguesIn = (paths: string[]) =>
  new Set(paths.flatMap((path) => /\/([a-z]{2})-[\da-f]{12}\.js$/.exec(path)?.[1] ?? []));

test.describe('a Swedish visitor', () => {
  test.use({ locale: 'sv-SE' });

  test('downloads Swedish alone, and cannot change language offline', async ({ page, relay }) => {
    await page.goto('/account');
    await expectWorker(page, 'active', '/sw-sv.js');
    expect(cataloguesIn(relay.paths)).toEqual(new Set(['sv']));

    relay.isCut = true;
    await page.reload();
    await page.getByRole('button', { name: /^Språk/ }).click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await expect(page.getByText(/^Språket gick inte att hämta/)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Svenska' })).toBeChecked();
    await capture(page, 'language-offline');

    relay.isCut = false;
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await expect(page.getByRole('tab', { name: 'Entdecken' })).toBeVisible();
  });
});

test('a permit opens offline straight after a change of language', async ({
  page,
  relay,
  permitPath,
}) => {
  await chooseLanguage(page, 'Deutsch');
  await expect(page.getByRole('tab', { name: 'Entdecken' })).toBeVisible();
  relay.isCut = true;
  await page.goto(permitPath);
  await expect(page.getByText('Gültig ab')).toBeVisible();
});

test('a permit opens offline in the chosen language straight after an update', async ({
  page,
  relay,
  permitPath,
}) => {
  await chooseLanguage(page, 'Deutsch');
  await expectWorker(page, 'waiting', '/sw-de.js');
  await reopen(page, permitPath);

  Object.assign(relay, { isUpdated: true, paths: [] });
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expectWorker(page, 'waiting', '/sw-de.js');
  expect(cataloguesIn(relay.paths)).toEqual(new Set(['de']));
  const entry = () => page.locator('script[src*="/entry-"]').getAttribute('src');
  const oldEntry = await entry();

  relay.isCut = true;
  await reopen(page, permitPath);
  await expect(page.getByText('Gültig ab')).toBeVisible();
  expect(await entry()).not.toBe(oldEntry);
});

test('a browser that updates from /sw.js opens a permit offline in any language', async ({
  page,
  relay,
  permitPath,
}) => {
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js'));
  await expectWorker(page, 'waiting', '/sw.js');
  await page.evaluate(() => localStorage.setItem('language', 'sv'));
  relay.isCut = true;
  await reopen(page, permitPath);
  await expect(page.getByText('Gäller från')).toBeVisible();
});

test('a permit opens offline in the language at hand when the chosen one is missing', async ({
  page,
  relay,
  permitPath,
}) => {
  await page.evaluate(() => localStorage.setItem('language', 'de'));
  relay.isCut = true;
  await page.goto(permitPath);
  await expect(page.getByText('Valid from')).toBeVisible();

  relay.isCut = false;
  await page.reload();
  await expect(page.getByText('Gültig ab')).toBeVisible();
});

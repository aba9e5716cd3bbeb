/** What a volunteer does on a seller's pages, by the words on screen. */
import { readFile } from 'node:fs/promises';
import { type Browser, expect, type Page } from '@playwright/test';
import type { Account } from './api.ts';
import { capture, expectAccessible, signIn } from './page.ts';

export const tap = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last().click();
export const fill = (page: Page, label: string, text: string) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);
export const shows = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();
export const back = (page: Page) => page.getByRole('button', { name: 'Back' }).click();

export async function look(page: Page, name: string) {
  await expectAccessible(page);
  await capture(page, name);
}

export async function choose(page: Page, text: string, name: string, content: Buffer | string) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, text);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function downloaded(page: Page, text: string) {
  const download = page.waitForEvent('download');
  await tap(page, text);
  return readFile(await (await download).path(), 'latin1');
}

export async function anotherPhone(browser: Browser, account: Account, path: string) {
  const page = await (await browser.newContext({ serviceWorkers: 'block' })).newPage();
  await signIn(page, account, path);
  return page;
}

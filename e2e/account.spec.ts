import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import {
  capture,
  doubleText,
  expectAccessible,
  goOffline,
  shadesOfCode,
  signIn,
} from './support/page.ts';
import { buyThroughApi, buyThroughScreens, demoProduct } from './support/purchase.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const tab = (page: Page, name: string) =>
  page.getByRole('navigation').getByText(name, { exact: true });

async function review(page: Page, name: string) {
  await capture(page, name);
  await expectAccessible(page);
}

async function downloadBy(page: Page, name: RegExp) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a buyer who signs up in the middle of a purchase comes back to it', async ({ page, api }) => {
  const { areaId, id } = await demoProduct(api.guest);
  const checkout = `/checkout/${areaId}?productId=${id}`;
  await page.goto(checkout);
  await expect(page.getByText('Demo accounts')).toBeVisible();
  await review(page, 'sign-in');

  await link(page, 'Create an account').click();
  await field(page, 'Name').fill('Áile Šiljá');
  await field(page, 'Email').fill(`${randomUUID()}@Example.com `);
  await field(page, 'Password').fill('en lång gädda');
  await review(page, 'sign-up');
  await button(page, 'Continue').click();
  const subject = await page.getByText(/^\d{6} is your code$/).innerText();
  await review(page, 'sign-up-code');
  await field(page, 'Code').fill(subject.slice(0, 6));
  await button(page, 'Confirm').click();

  await expect(page).toHaveURL(checkout);
  await expect(field(page, 'Holder name')).toHaveValue('Áile Šiljá');
  await buyThroughScreens(page);
  expect(await downloadBy(page, /Printable PDF/)).toMatch(/^%PDF/);
  await capture(page, 'license-end');
  await goOffline(page);
  await link(page, 'Receipt').click();
  await expect(page.getByText('Organization number')).toBeVisible();
  await expect(page.getByText('Paid with')).toBeVisible();
  await review(page, 'receipt');
});

test('a sign-up outlives a reload, and its address with å then signs in by code', async ({
  page,
  api,
}) => {
  const [email, password] = [`${randomUUID().slice(0, 8)}@fiskevård.example`, 'en lång gädda'];
  async function enterCode(submit: string) {
    await expect(page.getByText(`We have written to ${email}.`)).toBeVisible();
    await field(page, 'Code').fill(await api.findInMail(email, /\b\d{6}\b/));
    await button(page, submit).click();
    await expect(page).toHaveURL('/account');
    await button(page, 'Sign out').click();
    await link(page, 'Sign in').click();
    await expect(field(page, 'Email')).toHaveValue('');
  }

  await page.goto('/sign-up');
  await field(page, 'Name').fill('Kassören');
  await field(page, 'Password').fill(password);
  await field(page, 'Email').fill('kassor@gmial.com');
  await button(page, 'Continue').click();
  await expect(button(page, 'Use kassor@gmail.com')).toBeVisible();
  await review(page, 'sign-up-doubt');
  await button(page, 'Close').click();
  await field(page, 'Email').clear();
  await field(page, 'Email').pressSequentially(email);
  await capture(page, 'sign-up-typed');
  await button(page, 'Continue').click();
  await expect(field(page, 'Code')).toBeVisible();
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect([stored.includes('Kassören'), stored.includes(password)]).toEqual([true, false]);
  await page.reload();
  await button(page, 'Send the code again').click();
  await expect(page.getByText('Sent again')).toBeVisible();
  await enterCode('Confirm');
  await api.as({ email, password });

  await field(page, 'Email').fill(email);
  await button(page, 'Mail me a code instead').click();
  await expect(page.getByText(/^\d{6} is your sign-in code$/)).toBeVisible();
  await page.reload();
  await expect(field(page, 'Code')).toBeVisible();
  await review(page, 'sign-in-code');
  await enterCode('Sign in');
});

test('acceptance check 6: offline license', async ({ page, api }) => {
  const angler = await api.createUser();
  const { cardNumber } = await buyThroughApi(await api.as(angler));
  await signIn(page, angler);
  await goOffline(page);
  await page.reload();

  await tab(page, 'My licenses').click();
  await expect(page.getByText(/last updated/)).toBeVisible();
  await review(page, 'licenses');
  await page.getByRole('link', { name: /Vänern.*Active/ }).click();
  const qrCode = page.getByRole('img', {
    name: `QR code for card number ${formatCardNumber(cardNumber)}`,
  });
  await expect(qrCode).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: 'Rules' })).toBeVisible();
  await review(page, 'license');

  await test.step('the code is black on white in dark mode, and fits with doubled text', async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await doubleText(page);
    await page.reload();
    await qrCode.scrollIntoViewIfNeeded();
    await expect(qrCode).toBeInViewport({ ratio: 0.99 });
    const shades = await shadesOfCode(qrCode);
    expect(shades[0]).toBe(255);
    expect(shades).toContain(0);
    await capture(page, 'license-doubled');
  });

  await test.step('signing out works offline, and takes the license along', async () => {
    await page.goto('/account');
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await tab(page, 'My licenses').click();
    await expect(page.getByText('No licenses yet')).toBeVisible();
  });
});

test('acceptance check 9: hidden inspection tools', async ({ page, api }) => {
  await signIn(page, await api.createUser(), '/account');
  await expect(page.getByText('Test Angler')).toBeVisible();
  await expect(tab(page, 'Account')).toBeVisible();
  await expect(tab(page, 'Inspect')).toHaveCount(0);
  await expect(link(page, 'Sales list')).toHaveCount(0);
  await page.goto('/inspect');
  await expect(page).not.toHaveURL(/inspect/);

  await test.step('an inspector gets them', async () => {
    await tab(page, 'Account').click();
    await button(page, 'Sign out').click();
    await capture(page, 'account-guest');
    await link(page, 'Sign in').click();
    await page.getByRole('button', { name: /Inspector for Vänern/ }).click();
    // The Inspect tab, visited above, lies behind this one with a link of the same name.
    const account = page.getByRole('main').filter({ has: button(page, 'Sign out') });
    await expect(account.getByRole('link', { name: 'Sales list' })).toBeVisible();
    await expect(tab(page, 'Inspect')).toBeVisible();
    await review(page, 'account');
  });
});

test('acceptance check 12: account deletion', async ({ page, api }) => {
  const angler = await api.createUser();
  const { cardNumber } = await buyThroughApi(await api.as(angler));
  await signIn(page, angler, '/account');
  expect(JSON.parse(await downloadBy(page, /Download my data/))).toMatchObject({
    licenses: [{ cardNumber }],
  });

  await link(page, 'Delete account').click();
  await expect(page.getByText(/1 license that has not expired/)).toBeVisible();
  await expect(button(page, 'Delete account')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await review(page, 'delete-account');
  await button(page, 'Delete account').click();

  await expect(page).toHaveURL('/account');
  await link(page, 'Sign in').click();
  await field(page, 'Email').fill(angler.email);
  await field(page, 'Password').fill(angler.password);
  await button(page, 'Sign in').click();
  await expect(page.getByText('The email address or password is wrong.')).toBeVisible();
});

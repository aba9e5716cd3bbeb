import { randomUUID } from 'node:crypto';
import { getArea, listAreas } from '@fishing-permits/domain/api/catalogue';
import { testApproval } from '@fishing-permits/domain/api/payments';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { capture, expectAccessible } from './support/page.ts';
import { demoProduct, payWith } from './support/purchase.ts';

const FAMILY = ['Anna Ek', 'Bo Ek', 'Cia Ek'] as const;
const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** The page counts for itself: every press of a finger, and every key that types no character. */
async function countTaps(page: Page) {
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.addInitScript(`
    addEventListener('pointerdown', () => countTap(), true);
    addEventListener('keydown', ({ key }) => key.length > 1 && countTap(), true);
  `);
  return () => taps;
}

/** Types where the app has put the focus, which `fill` would move for free. */
async function typeInto(page: Page, label: string, text: string) {
  await expect(page.getByRole('textbox', { name: label, exact: true })).toBeFocused();
  await page.keyboard.type(text);
}

test('a stranger buys three permits in seven taps from the water’s page', async ({ page, api }) => {
  const taps = await countTaps(page);
  await page.goto(`/areas/${(await demoProduct(api.guest)).areaId}`);
  await page.getByRole('link', { name: 'Buy', exact: true }).click();
  await page.getByRole('link', { name: 'Continue without an account' }).click();
  await typeInto(page, 'Holder name', FAMILY[0]);
  await capture(page, 'family-first');
  await button(page, 'Add a person').click();
  await typeInto(page, 'Name of person 2', FAMILY[1]);
  await button(page, 'Add a person').click();
  await typeInto(page, 'Name of person 3', FAMILY[2]);
  await page.keyboard.press('Enter');
  await typeInto(page, 'Email', newAddress());
  await expectAccessible(page);
  await capture(page, 'family');
  await button(page, 'Buy for 375,00 kr').click();
  await expect(page.getByRole('dialog').getByText(FAMILY.join(', '))).toBeVisible();
  await capture(page, 'family-sheet');
  await typeInto(page, 'Card number', TEST_CARDS.approved);
  await button(page, 'Pay 375,00 kr').click();

  await expect(page).toHaveURL(/\/orders\/[\w-]+$/);
  for (const name of FAMILY) await expect(page.getByText(name).first()).toBeVisible();
  expect(taps()).toBe(7);
});

test('a guest’s form outlasts a reload, and their payment a redirect to the bank', async ({
  page,
  api,
}) => {
  await page.goto(`/checkout/${(await demoProduct(api.guest)).areaId}?guest=1`);
  await page.getByLabel('Holder name').fill(FAMILY[0]);
  await page.getByLabel('Email').fill(newAddress());
  await button(page, 'Add a person').click();
  await page.getByLabel('Name of person 2').fill(FAMILY[1]);
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByLabel('Name of person 2')).toHaveValue(FAMILY[1]);

  const started = page.waitForResponse('**/api/create-checkout');
  await payWith(page, TEST_CARDS.needs_approval);
  const { paymentId } = await (await started).json();
  await expect(button(page, 'Approve')).toBeVisible();
  const returnUrl = `${page.url()}&redirect_status=succeeded`;
  await page.goto('/api/health');
  await api.guest(testApproval, { body: { paymentId, method: 'card', approved: true } });
  await page.goto(returnUrl);
  await expect(page).toHaveURL(/\/orders\/[\w-]+$/);
  await expect(page.getByText(FAMILY[1]).first()).toBeVisible();
});

test('a guest confirms their address where reports are required, also across a reload', async ({
  page,
  api,
}) => {
  const { areas } = await api.guest(listAreas, { query: { q: 'älv' } });
  const details = await Promise.all(areas.map(({ id }) => api.guest(getArea, { params: { id } })));
  const river = details.find(({ catchReporting }) => catchReporting === 'required')!;
  const address = newAddress();
  // A season can be bought also on a day when the river is closed.
  const season = river.products.find(({ kind }) => kind === 'season')!;
  await page.goto(`/checkout/${river.id}?productId=${season.id}&guest=1`);
  await page.getByLabel('Holder name').fill(FAMILY[0]);
  await page.getByLabel('Email').fill(address);
  await button(page, /^Buy for /).click();
  await expect(page.getByRole('heading', { name: 'Check your mail' })).toBeVisible();
  await capture(page, 'guest-code');

  await page.reload();
  await typeInto(page, 'Code', await api.findInMail(address, /\b\d{6}\b/));
  await page.keyboard.press('Enter');
  await button(page, 'Apple Pay').click();
  await expect(page).toHaveURL(/\/licenses\/[\w-]+$/);
});

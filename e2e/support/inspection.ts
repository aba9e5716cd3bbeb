import { expect, type Page } from '@playwright/test';

export async function typeNumber(page: Page, cardNumber: string) {
  await page
    .getByRole('textbox', { name: 'Card number' })
    .fill(cardNumber.replace(/\d{3}/g, '$& '));
  await page.getByRole('button', { name: 'Check', exact: true }).click();
}

export const verdictOn = (page: Page) =>
  page.getByRole('alert').filter({ has: page.getByRole('heading') });
export const untilCached = (page: Page) => expect(page.getByText(/^Updated /)).toBeVisible();

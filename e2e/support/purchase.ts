import { randomUUID } from 'node:crypto';
import { getArea, listAreas } from '@fishing-permits/domain/api/catalogue';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import type { ApiClient, Input } from '@fishing-permits/domain/api/client';
import { confirmPayment, testPayment } from '@fishing-permits/domain/api/payments';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import { expect, type Page } from '@playwright/test';

/** Vänern's 24-hour trolling permit. */
export async function demoProduct(client: ApiClient) {
  const { areas } = await client(listAreas, { query: { q: 'Vänern' } });
  const { products } = await client(getArea, { params: { id: areas[0]!.id } });
  return products.find(({ durationHours }) => durationHours === 24)!;
}

/** Buys as the signed-in `client`: the demo's product from today, unless `details` say otherwise. */
export async function buyThroughApi(
  client: ApiClient,
  details: Partial<Input<typeof createCheckout>['body']> = {},
  cardNumber: string = TEST_CARDS.approved,
) {
  const productId = details.productId ?? (await demoProduct(client)).id;
  const defaults = { startDate: swedishDay(new Date()), holderName: 'Åsa Testsson' };
  const body = { requestId: randomUUID(), ...defaults, ...details, productId };
  const { paymentId } = await client(createCheckout, { body });
  await client(testPayment, { body: { paymentId, cardNumber } });
  const { license } = await client(confirmPayment, { body: { paymentId } });
  return license!;
}

/** From Checkout: opens the payment sheet and hands it a card. */
export async function payWith(page: Page, cardNumber: string) {
  await page.getByRole('button', { name: /^Buy for / }).click();
  await page.getByRole('textbox', { name: 'Card number' }).fill(cardNumber);
  await page.getByRole('button', { name: /^Pay / }).click();
}

/** From Checkout to License detail. Gives the license's id. */
export async function buyThroughScreens(page: Page) {
  await payWith(page, TEST_CARDS.approved);
  await expect(page).toHaveURL(/\/licenses\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

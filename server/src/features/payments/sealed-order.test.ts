import { createCheckout, MAX_ORDER_LINES } from '@fishing-permits/domain/api/checkout';
import { LIMITS } from '@fishing-permits/domain/schemas/fields';
import { afterEach, expect, test } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { purchaseOf } from '../../../test/purchases.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { seededRandom } from '../../demo/sample-random.ts';

const { server, stripe, checkOut, followCheckout, deliverEvents, sweep } =
  await startServerOnStripe();
const { between } = seededRandom('sealed');

/** Characters of three bytes each, which hardly compress. */
function longest(length: number) {
  return Array.from({ length }, () =>
    String.fromCodePoint(Math.floor(between(0x4e00, 0x9fa0))),
  ).join('');
}

/** The most lines that an order holds, each of another water, with texts made by `textOf`. */
async function largestOrder(textOf: (limit: number) => string) {
  const { orgId } = await createSeller(server);
  const lines = [];
  for (let line = 0; line < MAX_ORDER_LINES; line += 1) {
    const { productId } = await createWater(server, orgId, {
      area: { name: textOf(LIMITS.name) },
      product: { name: textOf(LIMITS.name), maxCompanions: 10, question: 'Båt?' },
    });
    const companions = Array.from({ length: 10 }, () => textOf(LIMITS.name));
    const details = { holderName: textOf(LIMITS.name), companions, answer: textOf(LIMITS.line) };
    lines.push(purchaseOf(server, { productId, ...details }));
  }
  const buyer = await createUser(server, { displayName: textOf(LIMITS.name) });
  const body = { ...lines[0]!, others: lines.slice(1) };
  return { lines, ...followCheckout(buyer, await buyer.api(createCheckout, { body })) };
}

async function payAfterCancelling(intentId: string) {
  server.clock.advance(31 * 60_000);
  await sweep();
  stripe.capture(stripe.get(intentId));
  await deliverEvents();
}

afterEach(() => expectMoneyAccountedFor(server.db, stripe));

test('late money for 30 lines of ordinary texts yields the whole order, word for word', async () => {
  const { lines, intentId, licenses } = await largestOrder((limit) => longest(limit / 10));
  await payAfterCancelling(intentId);
  expect(await licenses()).toMatchObject(
    lines.map(({ holderName, companions, answer }) => ({
      holderName,
      companions,
      answer,
      status: 'paid',
    })),
  );
});

test('30 lines of the longest texts fit at Stripe, and rebuild every holder’s license', async () => {
  const { intentId, licenses, lose } = await largestOrder(longest);
  const sold = await licenses();
  await lose();
  stripe.pay(intentId);
  await deliverEvents();
  expect(await licenses()).toMatchObject(
    sold.map(({ id, cardNumber, holderName }) => ({ id, cardNumber, holderName, status: 'paid' })),
  );
});

test('late money for an order that had to be abridged is refunded', async () => {
  const { intentId, licenses } = await largestOrder(longest);
  await payAfterCancelling(intentId);
  expect([await licenses(), stripe.refundedOre(stripe.get(intentId))]).toEqual([[], 30 * 12_500]);
});

test('late money is refunded in full when one line’s share has gone', async () => {
  const { orgId, productId } = await createSeller(server);
  const scarce = await createWater(server, orgId, { product: { dailyQuota: 2 } });
  const late = await checkOut(productId, [scarce.productId, scarce.productId]);
  server.clock.advance(31 * 60_000);
  await sweep();
  await checkOut(scarce.productId);
  stripe.capture(stripe.get(late.intentId));
  await deliverEvents();
  expect(await late.confirm()).toEqual({ status: 'declined', reason: 'returned' });
  expect([await late.licenses(), stripe.refundedOre(stripe.get(late.intentId))]).toEqual([
    [],
    37_500,
  ]);
});

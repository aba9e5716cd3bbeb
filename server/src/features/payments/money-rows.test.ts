import { getSoldLicense } from '@fishing-permits/domain/api/issuing';
import { assignRefund, refundLicense } from '@fishing-permits/domain/api/payments';
import { includedVatOre, totalOre, VAT_RATES } from '@fishing-permits/domain/money';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSeller, createWater } from '../../../test/factories.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { type MoneyRow, readMoneyRows } from './money-rows.ts';

const { server, stripe, checkOut, deliverEvents } = await startServerOnStripe();

const vatOf = (rows: MoneyRow[]) => rows.reduce((sum, { vatOre }) => sum + vatOre, 0);

const refundOfPart = fc.record({
  line: fc.nat(),
  amountOre: fc.integer({ min: 1, max: 100 }),
  isInDashboard: fc.boolean(),
});

test('however an order is priced and refunded, its lines’ money and VAT add up to the whole', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...VAT_RATES.filter(Boolean)),
      fc.array(fc.integer({ min: 300, max: 99_999 }), { minLength: 2, maxLength: 5 }),
      fc.array(refundOfPart, { maxLength: 2 }),
      async (vatRate, prices, refunds) => {
        const { orgId, admin } = await createSeller(server, { org: { vatRate } });
        const products = [];
        for (const priceOre of prices)
          products.push((await createWater(server, orgId, { product: { priceOre } })).productId);
        const { orderId, paymentId, intentId, confirm } = await checkOut(
          products[0]!,
          products.slice(1),
        );
        stripe.pay(intentId);
        const ids = (await confirm()).licenses!.map(({ id }) => id);
        const rows = () => readMoneyRows(server.db, paymentId);
        expect(vatOf(await rows())).toBe(includedVatOre(stripe.get(intentId).amount, vatRate));

        for (const { line, amountOre, isInDashboard } of refunds) {
          const id = ids[line % ids.length]!;
          if (isInDashboard) {
            const { id: reference } = stripe.refund(intentId, { amount: amountOre });
            await deliverEvents();
            const body = { reference, licenseIds: [id] };
            await admin.api(assignRefund, { params: { orgId, id: orderId }, body });
          } else {
            await admin.api(refundLicense, { params: { id }, body: { amountOre } });
          }
        }
        for (const id of ids) {
          await admin.api(refundLicense, { params: { id }, body: {} });
          const own = (await rows()).filter(({ licenseId }) => licenseId === id);
          expect([totalOre(own), vatOf(own)]).toEqual([0, 0]);
          const { orderLines } = await admin.api(getSoldLicense, { params: { orgId, id } });
          const revoked = orderLines.filter(({ status }) => status === 'revoked');
          expect(revoked.map((each) => each.id)).toEqual(ids.slice(0, ids.indexOf(id) + 1));
        }
        const unlessStripesFee = (await rows()).filter(({ feeTo }) => feeTo !== 'provider');
        expect([totalOre(unlessStripesFee), vatOf(unlessStripesFee)]).toEqual([0, 0]);
        stripe.events.length = 0;
      },
    ),
    { numRuns: 10 },
  );
  await expectMoneyAccountedFor(server.db, stripe);
}, 120_000);

import type * as api from '@fishing-permits/domain/api/checkout';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { MAX_ORDER_ORE } from '@fishing-permits/domain/money';
import { purchaseFault, quotePermit } from '@fishing-permits/domain/purchase';
import type { Period } from '@fishing-permits/domain/validity';
import type { Db } from '../../db/database.ts';
import type { Call } from '../../http/route.ts';
import { type Offer, readOffer } from '../orders/read-offer.ts';

export type Purchase = Call<typeof api.createCheckout>['body'];

/** A line of a purchase, with its product and the period that the buyer would get. */
export interface CheckedLine extends api.PurchaseLine, Period {
  line: number;
  offer: Offer;
}

/** Says which of `others` a refusal is about. The first line's fields are the request's own. */
export function aboutLine(line: number, error: unknown): unknown {
  if (line === 0 || !(error instanceof Refusal)) return error;
  const { code, message, reason, field = 'productId' } = error;
  return new Refusal(code, { message, reason, field: `others[${line - 1}].${field}` });
}

/** Refuses what is not sold, or not as the buyer saw it. */
function checkLine(offer: Offer, wanted: api.PurchaseLine, now: Date): Period {
  if (!offer.isListed) throw new Refusal('not_on_sale');
  if (offer.salesWait) throw new Refusal('sales_wait');
  if (offer.priceOre > 0 && !offer.takesPayments) throw new Refusal('payments_paused');
  if ((wanted.expectedPriceOre ?? offer.priceOre) !== offer.priceOre)
    throw new Refusal('price_changed');
  if ((wanted.expectedSnapshotId ?? offer.snapshotId) !== offer.snapshotId)
    throw new Refusal('terms_changed');

  const fault = purchaseFault({ ...offer, question: offer.terms.question }, wanted, now);
  if (fault) throw new Refusal('invalid_input', fault);
  const quote = quotePermit(offer.terms, wanted, now);
  if (!quote) throw new Refusal('closed_period', { field: 'startDate' });
  return quote.period;
}

export function amountOf(lines: CheckedLine[]): number {
  return lines.reduce((sum, { offer }) => sum + offer.priceOre, 0);
}

/** Every line of a purchase, or the refusal of the first that cannot be sold. */
export async function checkPurchase(
  db: Db,
  purchase: Purchase,
  now: Date,
): Promise<[CheckedLine, ...CheckedLine[]]> {
  const read = ({ productId }: api.PurchaseLine, line: number): Promise<Offer> =>
    readOffer(db, productId).catch((error: unknown) => Promise.reject(aboutLine(line, error)));
  const [offer, others] = await Promise.all([
    read(purchase, 0),
    Promise.all(
      (purchase.others ?? []).map(async (wanted, index) => ({
        ...wanted,
        line: index + 1,
        offer: await read(wanted, index + 1),
      })),
    ),
  ]);

  function check(wanted: Omit<CheckedLine, keyof Period>): CheckedLine {
    try {
      if (wanted.offer.orgId !== offer.orgId) {
        const message = 'All lines of an order must be from one seller';
        throw new Refusal('invalid_input', { field: 'productId', message });
      }
      return { ...wanted, ...checkLine(wanted.offer, wanted, now) };
    } catch (error) {
      throw aboutLine(wanted.line, error);
    }
  }
  const lines: [CheckedLine, ...CheckedLine[]] = [
    check({ ...purchase, line: 0, offer }),
    ...others.map(check),
  ];
  if (amountOf(lines) > MAX_ORDER_ORE) {
    const message = 'The order costs more than one payment can hold';
    throw new Refusal('invalid_input', { field: 'others', message });
  }
  return lines;
}

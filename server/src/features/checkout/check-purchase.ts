import type * as api from '@fishing-permits/domain/api/checkout';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { purchaseFault, quotePermit } from '@fishing-permits/domain/purchase';
import type { Period } from '@fishing-permits/domain/validity';
import type { Call } from '../../http/route.ts';
import type { Offer } from './read-offer.ts';

export type Purchase = Call<typeof api.createCheckout>['body'];

/** The period that the buyer would get. Refuses what is not sold, or not as the buyer saw it. */
export function checkPurchase(offer: Offer, purchase: Purchase, now: Date): Period {
  if (!offer.isListed) throw new Refusal('not_on_sale');
  if (offer.salesWait) throw new Refusal('sales_wait');
  if (offer.priceOre > 0 && !offer.takesPayments) throw new Refusal('payments_paused');
  if ((purchase.expectedPriceOre ?? offer.priceOre) !== offer.priceOre)
    throw new Refusal('price_changed');
  if ((purchase.expectedSnapshotId ?? offer.snapshotId) !== offer.snapshotId)
    throw new Refusal('terms_changed');

  const fault = purchaseFault({ ...offer, question: offer.terms.question }, purchase, now);
  if (fault) throw new Refusal('invalid_input', fault);
  const quote = quotePermit(offer.terms, purchase, now);
  if (!quote) throw new Refusal('closed_period', { field: 'startDate' });
  return quote.period;
}

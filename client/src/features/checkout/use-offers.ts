import { getAvailability } from '@fishing-permits/domain/api/checkout';
import { type Quote, quotePermit } from '@fishing-permits/domain/purchase';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import type { StartChoice } from '@fishing-permits/domain/validity';
import { useApiQuery } from '@/data/api-query';

const REFRESH_MS = 20_000;

export interface Offer {
  /** Null when the water is closed throughout. */
  quote: Quote | null;
  /** On its fullest day. Null without a quota, and until the server has said. */
  permitsLeft: number | null;
}

/** What each possible start would give. */
export function useOffers(product: PermitProduct, now: Date): (start: StartChoice) => Offer {
  const { data } = useApiQuery(
    getAvailability,
    { params: { id: product.id } },
    { enabled: product.dailyQuota !== null, refetchInterval: REFRESH_MS },
  );
  const leftOn = new Map(data?.days.map(({ day, placesLeft }) => [day, placesLeft]));
  const quota = data?.dailyQuota;

  return (start) => {
    const quote = quotePermit(product, start, now);
    if (!quote || !quota) return { quote, permitsLeft: null };
    return { quote, permitsLeft: Math.min(...quote.days.map((day) => leftOn.get(day) ?? quota)) };
  };
}

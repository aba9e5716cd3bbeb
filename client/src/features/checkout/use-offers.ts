import { getAvailability } from '@fishing-permits/domain/api/checkout';
import { type Quote, quotePermit } from '@fishing-permits/domain/purchase';
import type { StartChoice } from '@fishing-permits/domain/validity';
import { useApiQuery } from '@/data/api-query';
import type { Person } from './people';

const REFRESH_MS = 20_000;

export interface Offer {
  /** Null when the water is closed throughout. */
  quote: Quote | null;
  /** On its fullest day. Null without a quota, and until the server has said. */
  permitsLeft: number | null;
}

/** What each possible start would give this person, after those higher up in the form have theirs. */
export function useOffers(
  { index, product }: Person,
  people: Person[],
  now: Date,
): (start: StartChoice) => Offer {
  const { data } = useApiQuery(
    getAvailability,
    { params: { id: product.id } },
    { enabled: product.dailyQuota !== null, refetchInterval: REFRESH_MS },
  );
  const leftOn = new Map(data?.days.map(({ day, placesLeft }) => [day, placesLeft]));
  const quota = data?.dailyQuota;
  const ahead = people.slice(0, index).filter((other) => other.product.id === product.id);
  const takenOn = (day: string): number =>
    ahead.filter(({ quote }) => quote?.days.includes(day)).length;

  return (start) => {
    const quote = quotePermit(product, start, now);
    if (!quote || !quota) return { quote, permitsLeft: null };
    const left = quote.days.map((day) => (leftOn.get(day) ?? quota) - takenOn(day));
    return { quote, permitsLeft: Math.max(0, Math.min(...left)) };
  };
}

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
  /** None is left, but one comes back if a checkout that someone has open is not paid. */
  isHeld?: boolean;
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
  const counts = new Map(data?.days.map((count) => [count.day, count]));
  const quota = data?.dailyQuota;
  const ahead = people.slice(0, index).filter((other) => other.product.id === product.id);
  const takenOn = (day: string): number =>
    ahead.filter(({ quote }) => quote?.days.includes(day)).length;

  return (start) => {
    const quote = quotePermit(product, start, now);
    if (!quote || !quota) return { quote, permitsLeft: null };
    const days = quote.days.map((day) => {
      const { placesLeft = quota, held = 0 } = counts.get(day) ?? {};
      return { left: placesLeft - takenOn(day), held };
    });
    const permitsLeft = Math.max(0, Math.min(...days.map(({ left }) => left)));
    const isHeld = permitsLeft === 0 && days.every(({ left, held }) => left + held > 0);
    return { quote, permitsLeft, isHeld };
  };
}

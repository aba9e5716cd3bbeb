import { formatIn } from './format.ts';
import type { Language } from './languages.ts';
import { formatOre } from './money.ts';
import type { YearlyRange } from './schemas/product.ts';
import type { ProductLength } from './validity.ts';
import { wordsIn } from './words.ts';

/** Up to here people count in hours. */
const LONGEST_IN_HOURS = 72;
/** Any year with a 29 February. */
const LEAP_YEAR = 2028;

export interface ProductWords {
  /** "24 hours", "1 day, until midnight", "Season 1 May – 30 Sept" */
  length: (product: ProductLength) => string;
  /** The same, to go under a name that does not already say it. */
  lengthUnlessNamed: (product: ProductLength & { name: string }) => string | undefined;
  /** "Closed 1 Oct – 30 Nov", or null when it is never closed. */
  closed: (closedPeriods: readonly YearlyRange[]) => string | null;
  /** "1 Oct – 30 Nov" */
  range: (range: YearlyRange) => string;
  /** "125,00 kr" or "Free" */
  price: (priceOre: number) => string;
}

/** How a product's terms are worded, on an area, at checkout and on a license alike. */
export function productWordsIn(language: Language): ProductWords {
  const t = wordsIn(language, 'productTerms');
  const format = formatIn(language);
  const day = (dayOfYear: string): string => format.dayAndMonth(`${LEAP_YEAR}-${dayOfYear}`);
  const range = ({ from, to }: YearlyRange): string =>
    from === to ? day(from) : `${day(from)} – ${day(to)}`;

  function lengthOf({ kind, durationHours, durationDays, season }: ProductLength): string {
    if (kind === 'season' && season) {
      const isWholeYear = season.from === '01-01' && season.to === '12-31';
      return isWholeYear ? t('calendarYear') : t('season', { range: range(season) });
    }
    if (kind === 'days') return t('days', { count: durationDays ?? 0 });
    const hours = durationHours ?? 0;
    return hours > LONGEST_IN_HOURS && hours % 24 === 0
      ? t('fullDays', { count: hours / 24 })
      : t('hours', { count: hours });
  }

  return {
    range,
    lengthUnlessNamed(product) {
      const length = lengthOf(product);
      return product.name.endsWith(` ${length}`) ? undefined : length;
    },
    length: lengthOf,
    closed: (periods) =>
      periods.length > 0 ? t('closed', { ranges: periods.map(range).join(', ') }) : null,
    price: (priceOre) => (priceOre === 0 ? t('free') : formatOre(priceOre)),
  };
}

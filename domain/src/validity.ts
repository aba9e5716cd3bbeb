import type { ProductTerms, YearlyRange } from './schemas/product.ts';
import { addDays, daysThrough, HOUR_MS, swedishDay, swedishInstant } from './swedish-time.ts';

const MAX_DAYS_AHEAD = 365;

/** ISO timestamps. `validTo` is the first instant that is not covered. */
export interface Period {
  validFrom: string;
  validTo: string;
}

export interface StartChoice {
  startDate: string;
  startHour?: number | null;
}

export type ProductLength = Pick<
  ProductTerms,
  'kind' | 'durationHours' | 'durationDays' | 'season'
>;

/** The first and last day that a buyer may choose to start on. */
export function startDateRange(now: Date): { first: string; last: string } {
  const first = swedishDay(now);
  return { first, last: addDays(first, MAX_DAYS_AHEAD) };
}

/**
 * What a permit covers when it is paid for at `paidAt`. It never starts before the payment.
 * Null when nothing is left to cover: the chosen season ended before the money came.
 */
export function permitPeriod(
  product: ProductLength,
  choice: StartChoice,
  paidAt: Date,
): Period | null {
  // Whole seconds, because that is all the QR code holds.
  const paidMs = Math.floor(paidAt.getTime() / 1000) * 1000;
  const { fromMs, toMs } = periodMs(product, choice, paidMs);
  if (fromMs >= toMs) return null;
  return { validFrom: new Date(fromMs).toISOString(), validTo: new Date(toMs).toISOString() };
}

function periodMs(
  { kind, durationHours, durationDays, season }: ProductLength,
  { startDate, startHour }: StartChoice,
  paidMs: number,
): { fromMs: number; toMs: number } {
  const startMs = (day: string, hour = 0): number =>
    Math.max(swedishInstant(day, hour).getTime(), paidMs);

  if (kind === 'hours' && durationHours) {
    const fromMs = startMs(startDate, startHour ?? 0);
    // Elapsed hours, even when Sweden changes clocks.
    return { fromMs, toMs: fromMs + durationHours * HOUR_MS };
  }
  if (kind === 'days' && durationDays) {
    const fromMs = startMs(startDate);
    const dayAfter = addDays(swedishDay(new Date(fromMs)), durationDays);
    return { fromMs, toMs: swedishInstant(dayAfter).getTime() };
  }
  if (kind === 'season' && season) {
    const { first, last } = seasonAt(season, startDate);
    return { fromMs: startMs(first), toMs: swedishInstant(addDays(last, 1)).getTime() };
  }
  throw new Error(`A product of kind ${kind} lacks its length`);
}

/** The season that `day` falls in, or else the next one. */
function seasonAt({ from, to }: YearlyRange, day: string): { first: string; last: string } {
  const lastYear = Number(day.slice(0, 4)) + (day.slice(5) > to ? 1 : 0);
  const firstYear = lastYear - (from > to ? 1 : 0);
  // In a year without 29 February, a season that starts then starts on 1 March, and one that ends
  // then ends on 28 February.
  return {
    first: addDays(`${firstYear}-${from}`, 0),
    last: to === '02-29' ? addDays(`${lastYear}-03-01`, -1) : `${lastYear}-${to}`,
  };
}

export type LicenseState = 'upcoming' | 'active' | 'expired' | 'revoked';

export function licenseState(
  license: Period & { status: 'paid' | 'revoked' },
  now: Date,
): LicenseState {
  if (license.status === 'revoked') return 'revoked';
  if (now.getTime() >= Date.parse(license.validTo)) return 'expired';
  return now.getTime() < Date.parse(license.validFrom) ? 'upcoming' : 'active';
}

/** A period that ends at midnight does not touch the day that begins then. */
export function lastDay({ validTo }: Pick<Period, 'validTo'>): string {
  return swedishDay(new Date(Date.parse(validTo) - 1));
}

/** The Swedish days that a period touches, in order. */
export function daysCovered(period: Period): string[] {
  return daysThrough(swedishDay(period.validFrom), lastDay(period));
}

export function isClosed(closedPeriods: readonly YearlyRange[], day: string): boolean {
  const date = day.slice(5);
  return closedPeriods.some(({ from, to }) =>
    from <= to ? date >= from && date <= to : date >= from || date <= to,
  );
}

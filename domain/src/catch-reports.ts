import type { Area } from './schemas/area.ts';
import type { CatchReport, ReportedCatch } from './schemas/catch-report.ts';
import type { Species } from './schemas/guides.ts';
import { DAY_MS, swedishDay } from './swedish-time.ts';
import { daysCovered, type Period } from './validity.ts';

/** For how many days after a permit's end its missing report is asked for. */
const REPORT_DUE_DAYS: Record<Area['catchReporting'], number> = {
  off: 0,
  optional: 30,
  required: 400,
};

/** Fulton's condition factor. An eel is near 0.15 and the plumpest carp near 4. */
const PLUMPNESS = { least: 0.08, most: 6 };

/** The days that a license covers and that have begun, in order. */
export function reportableDays(license: Period, now: Date): string[] {
  const today = swedishDay(now);
  return daysCovered(license).filter((day) => day <= today);
}

/** Whether the seller is waiting for a report on a license that has none. */
export function isReportDue(
  license: { status: string; validTo: string },
  reporting: Area['catchReporting'],
  now: Date,
): boolean {
  const endedDaysAgo = (now.getTime() - Date.parse(license.validTo)) / DAY_MS;
  return (
    license.status === 'paid' && endedDaysAgo >= 0 && endedDaysAgo < REPORT_DUE_DAYS[reporting]
  );
}

/**
 * Whether a size is more likely a typing mistake than a record. The angler is asked, and may keep
 * it.
 */
export function isUnlikelySize(
  { lengthCm, weightGrams }: Pick<ReportedCatch, 'lengthCm' | 'weightGrams'>,
  species: Pick<Species, 'maxLengthCm' | 'maxWeightGrams'>,
): boolean {
  if ((lengthCm ?? 0) > species.maxLengthCm || (weightGrams ?? 0) > species.maxWeightGrams)
    return true;
  if (!lengthCm || !weightGrams) return false;
  const plumpness = (100 * weightGrams) / lengthCm ** 3;
  return plumpness < PLUMPNESS.least || plumpness > PLUMPNESS.most;
}

export interface SpeciesTotal {
  speciesId: string;
  count: number;
  released: number;
  longestCm: number;
  heaviestGrams: number;
}

/** Sorted with the most caught species first. A size that was never reported is 0. */
export function totalsBySpecies(reports: readonly Pick<CatchReport, 'catches'>[]): SpeciesTotal[] {
  const totals = new Map<string, SpeciesTotal>();
  for (const { speciesId, count, released, lengthCm, weightGrams } of reports.flatMap(
    ({ catches }) => catches,
  )) {
    const total = totals.get(speciesId) ?? {
      speciesId,
      count: 0,
      released: 0,
      longestCm: 0,
      heaviestGrams: 0,
    };
    total.count += count;
    total.released += released ? count : 0;
    total.longestCm = Math.max(total.longestCm, lengthCm ?? 0);
    total.heaviestGrams = Math.max(total.heaviestGrams, weightGrams ?? 0);
    totals.set(speciesId, total);
  }
  return [...totals.values()].sort((a, b) => b.count - a.count);
}

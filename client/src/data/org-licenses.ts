/** An inspector's cache of the licenses that their organizations have sold. */
import { foldText } from '@fishing-permits/domain/fold-text';
import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import { addDays, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { useMemo } from 'react';
import { map } from 'rxjs';
import { liveHook } from './store/live-hook';
import { orgCheckpoints, orgLicenses, valuesOf } from './store/tables';

/** Looks in the caches of all the user's organizations. */
export async function findLicenseRecord(cardNumber: string): Promise<LicenseRecord | undefined> {
  return (await orgLicenses.get(cardNumber))?.value;
}

/** The paid licenses that cover some part of a Swedish day (`YYYY-MM-DD`). */
export const useRecordsValidOn = liveHook((orgId: string, day: string) => {
  const dayEndMs = swedishInstant(addDays(day, 1)).getTime();
  const coversDay = ({ status, validFrom }: LicenseRecord): boolean =>
    status === 'paid' && Date.parse(validFrom) < dayEndMs;
  return orgLicenses
    .watch({ orgId, validTo: { $gt: swedishInstant(day).toISOString() } })
    .pipe(map((rows) => valuesOf(rows).filter(coversDay)));
});

const useSearchableRecords = liveHook((orgId: string) =>
  orgLicenses.watch({ orgId }).pipe(
    map((rows) =>
      valuesOf(rows)
        .sort((a, b) => Date.parse(b.validTo) - Date.parse(a.validTo))
        .map((record) => ({
          record,
          names: foldText([record.holderName, ...record.companions].join(' ')),
        })),
    ),
  ),
);

/**
 * Licenses whose holder or companions have every word of `text` in their names, the last to end
 * first. It keeps the whole cache in memory while mounted, so use it on the search screen only.
 */
export function useRecordsNamed(orgId: string, text: string): LicenseRecord[] | undefined {
  const searchable = useSearchableRecords(orgId);
  return useMemo(() => {
    const words = foldText(text).split(' ');
    return searchable
      ?.filter(({ names }) => words.every((word) => names.includes(word)))
      .map(({ record }) => record);
  }, [searchable, text]);
}

/** When the cache last equalled the server. Null until it has been pulled whole once. */
export const useCacheSyncedAt = liveHook((orgId: string) =>
  orgCheckpoints.watchOne(orgId).pipe(map((checkpoint) => checkpoint?.syncedAt ?? null)),
);

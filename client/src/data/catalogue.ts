/** Each hook gives `undefined` while the store is read. Text is Swedish until it is localized. */
import { getArea } from '@fishing-permits/domain/api/catalogue';
import type { Area } from '@fishing-permits/domain/schemas/area';
import { useEffect, useState } from 'react';
import { filter, map, type Observable, throttle, timer } from 'rxjs';
import { apiAs } from './http/send';
import { isOnline$ } from './http/transport';
import { liveHook } from './store/live-hook';
import * as tables from './store/tables';
import { detailsCheckpoint } from './sync/sync-state';
import { useIsOnline } from './sync-status';

const PAUSE_PER_AREA_MS = 1;

/** Every area's summary. The list grows page by page during the first sync. */
export const useAreas = liveHook(() =>
  tables.areaSummaries.watch().pipe(
    // Screens sort and index the whole list at each change, so a longer one changes less often.
    throttle((rows) => timer(rows.length * PAUSE_PER_AREA_MS), { leading: true, trailing: true }),
    map(tables.valuesOf),
  ),
);
export const useSpecies = liveHook(() => tables.species.watch().pipe(map(tables.valuesOf)));
export const useArticles = liveHook(() => tables.articles.watch().pipe(map(tables.valuesOf)));

/** Null if the device lacks the area. It never asks the server. */
export const useStoredArea = liveHook((id: string) =>
  tables.areas.watchOne(id).pipe(map((row) => row?.value ?? null)),
);

/** Emits as a sync changes the areas, once one that the device lacks is one that is not listed. */
export const areasSynced$: Observable<unknown> = detailsCheckpoint.value$.pipe(
  filter(({ isWhole }) => isWhole),
);

/** Those of the areas that the device holds whole. */
export async function readAreas(ids: string[]): Promise<Area[]> {
  const rows = await Promise.all(ids.map((id) => tables.areas.get(id)));
  return rows.flatMap((row) => row?.value ?? []);
}

/** Fetches and stores the area as it is now, as when Checkout learns that its price has changed. */
export async function refreshArea(id: string): Promise<Area> {
  const area = await apiAs(null)(getArea, { params: { id } });
  const { epoch } = await detailsCheckpoint.read();
  await tables.areas.put(tables.copiesOf([area], epoch), (fetched, stored) =>
    stored.value.updatedAt > area.updatedAt ? stored : fetched,
  );
  return area;
}

export interface AreaState {
  /** Undefined while it loads, or after a failure. */
  area: Area | undefined;
  /** Why it could not be fetched: `Unreachable`, or the refusal `not_found` once it is delisted. */
  error: unknown;
  retry: () => void;
}

/** The whole area: from the store, or fetched and stored if the sync has not brought it yet. */
export function useArea(id: string): AreaState {
  const area = useStoredArea(id);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ id: string; error: unknown; isOnline: boolean }>();
  const isMissing = area === null;
  // A failure stands until the user tries again, or a lost connection comes back.
  const error = isMissing && failure?.id === id ? failure.error : undefined;
  const shouldFetch = isMissing && (!error || (isOnline && !failure?.isOnline));

  useEffect(() => {
    if (!shouldFetch) return;
    refreshArea(id).catch((cause: unknown) =>
      setFailure({ id, error: cause, isOnline: isOnline$.value }),
    );
  }, [id, shouldFetch]);

  return {
    area: area ?? undefined,
    error: shouldFetch ? undefined : error,
    retry: () => setFailure(undefined),
  };
}

import { type ListedArea, listCatalogue } from '@fishing-permits/domain/catalogue-list';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import { isSearchable } from '@fishing-permits/domain/search';
import { useEffect, useMemo } from 'react';
import { useAreas, useSpecies } from '@/data/catalogue';
import { nearestFirst, reorderMatches } from './catalogue-list';
import { useFavouriteIds } from './favourites';

/** Long enough for the cards to have been drawn, and for a sync's next page to have come. */
const INDEX_DELAY_MS = 600;

export interface Filters {
  /** An area must hold all of them. */
  speciesIds: string[];
  onlyFavourites: boolean;
  /** Set while sorting by distance. Its position is null until the device has found one. */
  nearest: { position: Point | null } | null;
}

export const NO_FILTERS: Filters = { speciesIds: [], onlyFavourites: false, nearest: null };

interface Results {
  /** The whole catalogue, or undefined while it is read. */
  areas: ListedArea[] | undefined;
  results: ListedArea[];
}

/** What Explore lists: best match first, or nearest first once there is a position. */
export function useResults(query: string, filters: Filters): Results {
  const position = filters.nearest?.position;
  const summaries = useAreas();
  const species = useSpecies();
  const favouriteIds = useFavouriteIds();
  const requiredIds = filters.onlyFavourites ? favouriteIds : null;

  const list = useMemo(
    () => summaries && species && listCatalogue(summaries, species),
    [summaries, species],
  );
  const byDistance = useMemo(
    () => list && position && nearestFirst(list.areas, position),
    [list, position],
  );

  // The index is built after the first cards and, as a rule, before the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => list?.search(''), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [list]);

  const found = useMemo(() => {
    if (!list) return [];
    if (!isSearchable(query)) return byDistance ?? list.areas;
    const matches = list.search(query);
    return byDistance ? reorderMatches(matches, byDistance, query) : matches;
  }, [list, byDistance, query]);

  const results = useMemo(() => {
    if (!requiredIds && filters.speciesIds.length === 0) return found;
    return found.filter(
      ({ id, speciesIds }) =>
        (!requiredIds || requiredIds.includes(id)) &&
        filters.speciesIds.every((speciesId) => speciesIds.includes(speciesId)),
    );
  }, [found, requiredIds, filters.speciesIds]);

  return { areas: list?.areas, results };
}

import { isSearchable } from '@fishing-permits/domain/search';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { AreaList } from './area-list';
import { FilterChips } from './filter-chips';
import { LocateOnce } from './locate-once';
import { NoResults } from './no-results';
import { SpeciesSheet } from './species-sheet';
import { type Filters, NO_FILTERS, useResults } from './use-results';

export function ExploreScreen(): ReactNode {
  const t = useWords('explore');
  const { isFirstSyncPending } = useSyncStatus();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isChoosingSpecies, setIsChoosingSpecies] = useState(false);
  // A typed letter shows at once. The cards are redrawn when there is time.
  const query = useDeferredValue(typed);
  const { areas, results } = useResults(query, filters);
  const count = t('waters', { count: results.length });

  function change(changed: Partial<Filters>): void {
    setFilters((current) => ({ ...current, ...changed }));
  }

  function showAll(): void {
    setTyped('');
    setFilters(NO_FILTERS);
  }

  const header = (
    <VStack gap="xs" style={styles.header}>
      <FilterChips
        filters={filters}
        onChange={change}
        onChooseSpecies={() => setIsChoosingSpecies(true)}
      />
      {filters.nearest?.position === null && (
        <LocateOnce onFound={(position) => change({ nearest: { position } })} />
      )}
      {areas && areas.length > 0 && (
        <Text variant="caption" aria-live="polite" tabular>
          {isFirstSyncPending ? `${count} · ${t('moreComing')}` : count}
        </Text>
      )}
    </VStack>
  );
  const empty = areas ? (
    <NoResults
      hasAreas={areas.length > 0}
      onlyFavourites={filters.onlyFavourites}
      onShowAll={showAll}
    />
  ) : (
    <Loading />
  );

  return (
    <Screen title={t('tabs.explore')} tab width="page" scroll={false}>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={typed}
          onChange={setTyped}
        />
      </View>
      <AreaList
        areas={results}
        position={filters.nearest?.position ?? null}
        isSearching={isSearchable(query)}
        question={JSON.stringify([query, filters])}
        header={header}
        empty={empty}
      />
      {isChoosingSpecies && (
        <SpeciesSheet
          areas={areas ?? []}
          chosenIds={filters.speciesIds}
          resultCount={results.length}
          onChange={(speciesIds) => change({ speciesIds })}
          onClose={() => setIsChoosingSpecies(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  header: { paddingBottom: space.xs },
});

import { isSearchable } from '@fishing-permits/domain/search';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '@/data/sync-status';
import { useStrings } from '@/i18n/use-strings';
import { Banner } from '@/ui/banner';
import { Chip, Chips } from '@/ui/chips';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { AreaList } from './area-list';
import { NoResults } from './no-results';
import { SpeciesFilter } from './species-filter';
import { strings } from './strings';
import { useNearest } from './use-nearest';
import { NO_FILTERS, useResults } from './use-results';

export function ExploreScreen(): ReactNode {
  const t = useStrings(strings);
  const { isFirstSyncPending } = useSyncStatus();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const nearest = useNearest();
  // The letter shows at once, and the cards follow when there is time.
  const query = useDeferredValue(typed);
  const { areas, results } = useResults(query, filters, nearest.position);

  const status = [
    t('waters', { count: results.length }),
    isFirstSyncPending && t('moreComing'),
    nearest.isLocating && t('locating'),
  ];
  const header = (
    <VStack gap="xs" style={styles.header}>
      <Chips label={t('filters')} scroll>
        <SpeciesFilter
          areas={areas ?? []}
          chosenIds={filters.speciesIds}
          onChange={(speciesIds) => setFilters({ ...filters, speciesIds })}
          resultCount={results.length}
        />
        <Chip
          label={t('nearest')}
          icon={Navigation}
          selected={nearest.isOn}
          onPress={nearest.toggle}
        />
        <Chip
          label={t('favourites')}
          icon={Heart}
          selected={filters.onlyFavourites}
          onPress={() => setFilters({ ...filters, onlyFavourites: !filters.onlyFavourites })}
        />
      </Chips>
      {nearest.hasFailed && <Banner message={t('noLocation')} />}
      <Text variant="caption" aria-live="polite" tabular>
        {areas?.length ? status.filter(Boolean).join(' · ') : ''}
      </Text>
    </VStack>
  );
  const empty = areas ? (
    <NoResults
      hasAreas={areas.length > 0}
      onlyFavourites={filters.onlyFavourites}
      onShowAll={() => {
        setTyped('');
        setFilters(NO_FILTERS);
      }}
    />
  ) : (
    <Loading />
  );

  return (
    <Screen title={t('title')} tab width="page" scroll={false}>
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
        position={nearest.position}
        isSearching={isSearchable(query)}
        question={JSON.stringify([query, filters, nearest.isOn])}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  header: { paddingBottom: space.xs },
});

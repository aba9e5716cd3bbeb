import { speciesName } from '@fishing-permits/domain/species-name';
import Fish from 'lucide-react-native/icons/fish';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useSpecies } from '@/data/catalogue';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { askForLocation } from '@/platform/location';
import { Chip, Chips } from '@/ui/chips';
import type { Filters } from './use-results';

interface FilterChipsProps {
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
  onChooseSpecies: () => void;
}

export function FilterChips({ filters, onChange, onChooseSpecies }: FilterChipsProps): ReactNode {
  const t = useWords('explore');
  const language = useLanguage();
  const { speciesIds, onlyFavourites, nearest } = filters;
  const first = useSpecies()?.find(({ id }) => id === speciesIds[0]);
  const more = speciesIds.length > 1 ? ` ${t('more', { count: speciesIds.length - 1 })}` : '';

  function toggleNearest(): void {
    if (!nearest) askForLocation();
    onChange({ nearest: nearest ? null : { position: null } });
  }

  return (
    <Chips label={t('filters')} scroll>
      <Chip
        label={first ? speciesName(first, language) + more : t('species')}
        icon={Fish}
        selected={speciesIds.length > 0}
        onPress={onChooseSpecies}
      />
      <Chip
        label={t('nearest')}
        icon={Navigation}
        selected={nearest !== null}
        onPress={toggleNearest}
      />
      <Chip
        label={t('favourites')}
        icon={Heart}
        selected={onlyFavourites}
        onPress={() => onChange({ onlyFavourites: !onlyFavourites })}
      />
    </Chips>
  );
}

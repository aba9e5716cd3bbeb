import type { Species } from '@fishing-permits/domain/schemas/guides';
import Fish from 'lucide-react-native/icons/fish';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useState } from 'react';
import { useSpecies } from '@/data/catalogue';
import { speciesName } from '@/features/guides/species-name';
import { SpeciesPicture } from '@/features/guides/species-picture';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/use-strings';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chips';
import { Group } from '@/ui/group';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import type { ListedArea } from './catalogue-list';
import { strings } from './strings';

interface SpeciesFilterProps {
  areas: ListedArea[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
  resultCount: number;
}

/** The species that some area holds, the most widespread first. */
function speciesIn(areas: ListedArea[]): Species[] {
  const counts = new Map<Species, number>();
  for (const { species } of areas) {
    for (const fish of species) counts.set(fish, (counts.get(fish) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a).map(([fish]) => fish);
}

/** A chip that names the chosen species, and the sheet in which they are chosen. */
export function SpeciesFilter({
  areas,
  chosenIds,
  onChange,
  resultCount,
}: SpeciesFilterProps): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const [options, setOptions] = useState<Species[] | null>(null);
  const close = (): void => setOptions(null);
  const [first] = useSpecies()?.filter(({ id }) => id === chosenIds[0]) ?? [];
  const more = chosenIds.length > 1 ? ` ${t('more', { count: chosenIds.length - 1 })}` : '';

  return (
    <>
      <Chip
        label={first ? speciesName(first, language) + more : t('species')}
        icon={Fish}
        selected={chosenIds.length > 0}
        onPress={() => setOptions(speciesIn(areas))}
      />
      {options && (
        <Sheet
          title={t('species')}
          onClose={close}
          actions={<Button label={t('show', { count: resultCount })} onPress={close} />}
        >
          <Group>
            <Row title={t('allSpecies')} color="accent" onPress={() => onChange([])} />
            {options.map((fish) => {
              const isChosen = chosenIds.includes(fish.id);
              const others = chosenIds.filter((id) => id !== fish.id);
              return (
                <Row
                  key={fish.id}
                  role="checkbox"
                  aria-checked={isChosen}
                  title={speciesName(fish, language)}
                  leading={<SpeciesPicture species={fish} width={64} />}
                  trailing={
                    <Icon
                      of={isChosen ? SquareCheck : Square}
                      color={isChosen ? 'accent' : 'outline'}
                    />
                  }
                  onPress={() => onChange(isChosen ? others : [...others, fish.id])}
                />
              );
            })}
          </Group>
        </Sheet>
      )}
    </>
  );
}

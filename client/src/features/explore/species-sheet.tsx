import type { ListedArea } from '@fishing-permits/domain/catalogue-list';
import type { Species } from '@fishing-permits/domain/schemas/guides';
import { speciesName } from '@fishing-permits/domain/species-name';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactNode, useMemo } from 'react';
import { SpeciesPicture } from '@/features/species/species-picture';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';

interface SpeciesSheetProps {
  areas: ListedArea[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
  resultCount: number;
  onClose: () => void;
}

/** The species that some area holds, the most widespread first. */
function speciesIn(areas: ListedArea[]): Species[] {
  const counts = new Map<Species, number>();
  for (const { species } of areas) {
    for (const fish of species) counts.set(fish, (counts.get(fish) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a).map(([fish]) => fish);
}

export function SpeciesSheet({
  areas,
  chosenIds,
  onChange,
  resultCount,
  onClose,
}: SpeciesSheetProps): ReactNode {
  const t = useWords('explore');
  const language = useLanguage();
  const options = useMemo(() => speciesIn(areas), [areas]);

  return (
    <Sheet
      title={t('species')}
      onClose={onClose}
      actions={<Button label={t('show', { count: resultCount })} onPress={onClose} />}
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
  );
}

import { type ReactNode, useMemo, useState } from 'react';
import { useAreas } from '@/data/catalogue';
import { regionOf } from '@/features/explore/region-of';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { WhenSynced } from './synced';

const SHOWN = { first: 6, more: 30 };

export function SpeciesAreas({ speciesId }: { speciesId: string }): ReactNode {
  const t = useWords('guides');
  const areas = useAreas();
  const [count, setCount] = useState(SHOWN.first);
  const holding = useMemo(
    () =>
      (areas ?? [])
        .filter(({ speciesIds }) => speciesIds.includes(speciesId))
        // By code point, since a collator is slow on Hermes and perch lives in thousands of lakes.
        .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name)),
    [areas, speciesId],
  );
  return (
    <Group title={t('areas')}>
      {holding.slice(0, count).map((area) => (
        <Row key={area.id} title={area.name} subtitle={regionOf(area)} href={`/areas/${area.id}`} />
      ))}
      {holding.length > count && (
        <Row
          title={t('moreAreas', { number: holding.length - count })}
          color="accent"
          onPress={() => setCount(count + SHOWN.more)}
        />
      )}
      {holding.length === 0 && (
        <WhenSynced isRead={areas !== undefined}>
          <Row title={t('noAreas')} color="secondaryText" />
        </WhenSynced>
      )}
    </Group>
  );
}

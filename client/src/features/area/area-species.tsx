import type { Area } from '@fishing-permits/domain/schemas/area';
import type { ReactNode } from 'react';
import { useSpecies } from '@/data/catalogue';
import { speciesName } from '@/features/guides/species-name';
import { SpeciesPicture } from '@/features/guides/species-picture';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/use-strings';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { strings } from './strings';

const COMMONEST_FIRST = ['common', 'occasional', 'rare'] as const;

export function AreaSpecies({ area }: { area: Area }): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const guide = useSpecies() ?? [];
  const rows = COMMONEST_FIRST.flatMap((level) =>
    area.species.filter(({ presence }) => presence === level),
  ).flatMap(({ speciesId, presence }) => {
    const species = guide.find(({ id }) => id === speciesId);
    return species ? [{ species, presence }] : [];
  });
  if (rows.length === 0) return null;

  return (
    <Group title={t('species')}>
      {rows.map(({ species, presence }) => (
        <Row
          key={species.id}
          title={speciesName(species, language)}
          value={t(presence)}
          leading={<SpeciesPicture species={species} width={64} />}
          href={`/species/${species.id}`}
        />
      ))}
    </Group>
  );
}

import type { Area } from '@fishing-permits/domain/schemas/area';
import { speciesName } from '@fishing-permits/domain/species-name';
import type { ReactNode } from 'react';
import { useSpecies } from '@/data/catalogue';
import { SpeciesPicture } from '@/features/species/species-picture';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

const COMMONEST_FIRST = ['common', 'occasional', 'rare'] as const;

export function AreaSpecies({ area }: { area: Area }): ReactNode {
  const t = useWords('area');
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
          value={t(`presence.${presence}`)}
          leading={<SpeciesPicture species={species} width={64} />}
          href={`/species/${species.id}`}
        />
      ))}
    </Group>
  );
}

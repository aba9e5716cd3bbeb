import { LANGUAGES } from '@fishing-permits/domain/languages';
import { type Species, SPECIES_TOPICS } from '@fishing-permits/domain/schemas/guides';
import { hasSpeciesNames, speciesName } from '@fishing-permits/domain/species-name';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSpecies } from '@/data/catalogue';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Card } from '@/ui/card';
import { Group, Section } from '@/ui/group';
import { Columns } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { readableIn } from './find-guides';
import { SpeciesGrid } from './guide-cards';
import { lookalikesOf } from './lookalikes';
import { SpeciesAreas } from './species-areas';
import { SpeciesPicture } from '@/features/species/species-picture';
import { MissingGuideScreen } from './synced';

const TOPICS = SPECIES_TOPICS.filter((topic) => topic !== 'description');

function Facts({ species }: { species: Species }): ReactNode {
  const t = useWords('guides');
  const format = useFormat();
  const language = useLanguage();
  const grams = species.maxWeightGrams;
  return (
    <Group title={t('facts')}>
      {LANGUAGES.filter(hasSpeciesNames)
        .filter((other) => other !== language)
        .map((other) => (
          <Row key={other} title={t(`nameIn.${other}`)} value={speciesName(species, other)} />
        ))}
      <Row title={t('maxLength')} value={`${format.number(species.maxLengthCm)} cm`} />
      <Row
        title={t('maxWeight')}
        value={grams < 1000 ? `${grams} g` : `${format.number(grams / 1000)} kg`}
      />
    </Group>
  );
}

export function SpeciesScreen(): ReactNode {
  const t = useWords('guides');
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const all = useSpecies();
  const stored = all?.find((each) => each.id === id);
  if (!all || !stored) return <MissingGuideScreen isRead={all !== undefined} />;

  const species = readableIn(stored, language);
  const name = speciesName(species, language);
  const lookalikes = lookalikesOf(species, all);
  const main = (
    <>
      <Card>
        <SpeciesPicture species={species} alt={t('pictureOf', { name })} />
        <Text selectable>{species.description}</Text>
      </Card>
      {TOPICS.filter((topic) => species[topic]).map((topic) => (
        <Section key={topic} title={t(`speciesTopics.${topic}`)}>
          <Text selectable>{species[topic]}</Text>
        </Section>
      ))}
    </>
  );
  const side = (
    <>
      {lookalikes.length > 0 && (
        <Section title={t('speciesTopics.lookalikes')}>
          <SpeciesGrid species={lookalikes} />
        </Section>
      )}
      <Facts species={species} />
      <SpeciesAreas speciesId={id} />
    </>
  );
  return (
    <Screen title={name} subtitle={species.latinName} backTo="/guides" width="page">
      <Columns main={main} side={side} />
      <Text variant="caption">{`${t('disclosure')} ${t('source')}`}</Text>
    </Screen>
  );
}

import { saveAreaSpecies } from '@fishing-permits/domain/api/area-editor';
import type { AreaSpecies } from '@fishing-permits/domain/schemas/area';
import { useWatch } from 'react-hook-form';
import { useApiMutation } from '@/data/api-query';
import { useSpecies } from '@/data/catalogue';
import { strings as areaStrings } from '@/features/area/strings';
import { speciesName } from '@/features/guides/species-name';
import { SpeciesPicture } from '@/features/guides/species-picture';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/use-strings';
import { Card } from '@/ui/card';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { HStack, VStack } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { areaPage } from './area-page';
import { FormPage } from './form-page';
import { strings } from './strings';

type Presence = AreaSpecies['presence'] | null;

export const SpeciesScreen = areaPage(function Species(page) {
  const t = useStrings(strings);
  const tArea = useStrings(areaStrings);
  const language = useLanguage();
  const save = useApiMutation(saveAreaSpecies);
  const form = useSchemaForm(saveAreaSpecies.body, {
    defaultValues: { species: page.area.species },
    onSubmit: (body) => save.mutateAsync({ params: page.params, body }),
  });
  const present = useWatch({ control: form.control, name: 'species' });
  const guide = (useSpecies() ?? [])
    .map((fish) => ({ ...fish, name: speciesName(fish, language) }))
    .sort((a, b) => a.name.localeCompare(b.name, language));
  const options: { value: Presence; label: string }[] = [
    { value: null, label: t('absent') },
    ...(['rare', 'occasional', 'common'] as const).map((value) => ({ value, label: tArea(value) })),
  ];

  function choose(speciesId: string, presence: Presence): void {
    const others = present.filter((each) => each.speciesId !== speciesId);
    form.setValue('species', presence ? [...others, { speciesId, presence }] : others, {
      shouldDirty: true,
    });
  }

  return (
    <FormPage page={page} form={form} title={t('species')} isSaved={save.isSuccess}>
      <VStack gap="sm">
        {guide.map((fish) => (
          <Card key={fish.id}>
            <HStack gap="md" align="center">
              <SpeciesPicture species={fish} width={64} />
              <Text variant="headline">{fish.name}</Text>
            </HStack>
            <SegmentedControl
              label={fish.name}
              options={options}
              value={present.find(({ speciesId }) => speciesId === fish.id)?.presence ?? null}
              onChange={(presence) => choose(fish.id, presence)}
            />
          </Card>
        ))}
      </VStack>
    </FormPage>
  );
});

import { saveAreaSpecies } from '@fishing-permits/domain/api/area-editor';
import type { AreaSpecies } from '@fishing-permits/domain/schemas/area';
import { speciesName } from '@fishing-permits/domain/species-name';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '@/data/api-query';
import { useSpecies } from '@/data/catalogue';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Checkbox } from '@/ui/choices';
import { useEditForm } from '@/ui/form/use-edit-form';
import { useFieldWords } from '@/ui/form/use-field';
import { Group } from '@/ui/group';
import { SegmentedControl } from '@/ui/segmented-control';
import { space } from '@/ui/tokens';
import { areaPage } from './area-page';
import { FormPage } from './form-page';

type Presence = AreaSpecies['presence'] | null;

export const SpeciesScreen = areaPage(function Species(page) {
  const t = useWords('areaEditor');
  const language = useLanguage();
  const save = useApiMutation(saveAreaSpecies);
  const form = useEditForm(saveAreaSpecies.body, {
    defaultValues: { species: page.area.species },
    onSubmit: (body) => save.mutateAsync({ params: page.params, body }),
  });
  const present = useWatch({ control: form.control, name: 'species' });
  const guide = (useSpecies() ?? [])
    .map((fish) => ({ ...fish, name: speciesName(fish, language) }))
    .sort((a, b) => a.name.localeCompare(b.name, language));
  const options = (['rare', 'occasional', 'common'] as const).map((value) => ({
    value,
    label: t(`presence.${value}`),
  }));
  const show = (chosen: AreaSpecies[]): string =>
    guide
      .flatMap(({ id, name }) =>
        chosen
          .filter(({ speciesId }) => speciesId === id)
          .map(({ presence }) => `${name}: ${t(`presence.${presence}`)}`),
      )
      .join('\n');
  useFieldWords({ form, name: 'species' }, { label: t('species'), show });

  function choose(speciesId: string, presence: Presence): void {
    const others = present.filter((each) => each.speciesId !== speciesId);
    form.setValue('species', presence ? [...others, { speciesId, presence }] : others, {
      shouldDirty: true,
    });
  }

  return (
    <FormPage page={page} form={form} title={t('species')} isSaved={save.isSuccess}>
      <Group>
        {guide.map(({ id, name }) => {
          const presence = present.find(({ speciesId }) => speciesId === id)?.presence;
          return (
            <View key={id}>
              <Checkbox
                label={name}
                value={presence !== undefined}
                onChange={(isThere) => choose(id, isThere ? 'common' : null)}
              />
              {presence && (
                <View style={styles.presence}>
                  <SegmentedControl
                    label={name}
                    options={options}
                    value={presence}
                    onChange={(next) => choose(id, next)}
                  />
                </View>
              )}
            </View>
          );
        })}
      </Group>
    </FormPage>
  );
});

const styles = StyleSheet.create({
  presence: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

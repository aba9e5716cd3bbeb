import { setSpeciesPicture, updateSpecies } from '@fishing-permits/domain/api/guides';
import { type Species, SPECIES_TOPICS } from '@fishing-permits/domain/schemas/guides';
import { hasSpeciesNames, NAME_FIELDS, speciesName } from '@fishing-permits/domain/species-name';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { InferType } from 'yup';
import { api } from '@/data/api';
import { useSpecies } from '@/data/catalogue';
import { syncNow } from '@/data/sync-status';
import { RequireOperator } from '@/features/shell/guards';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { FormNumber } from '@/ui/form/form-number';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useField, useFieldWords } from '@/ui/form/use-field';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { useEditForm } from '@/ui/form/use-edit-form';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useToast } from '@/ui/toast';
import { SpeciesPicture } from '@/features/species/species-picture';
import { MissingGuideScreen } from '../synced';
import { fieldIn, LanguageSections } from './language-sections';
import { PictureUpload } from './picture-upload';

const splitNames = (text: string): string[] =>
  text.split(/[,;]/).flatMap((name) => name.trim() || []);
const joinNames = (names: string[]): string => names.join(', ');

function OtherNames({
  form,
}: {
  form: SchemaForm<InferType<typeof updateSpecies.body>>;
}): ReactNode {
  const t = useWords('guideEditor');
  const binding = { form, name: 'otherNames' } as const;
  const { onChange, ref, error } = useField(binding);
  useFieldWords(binding, { label: t('otherNames'), show: joinNames });
  const [typed, setTyped] = useState('');
  const type = (text: string): void => {
    setTyped(text);
    onChange(splitNames(text));
  };
  // What was typed stays as it is, until something else changes the names.
  const held = joinNames(useWatch({ control: form.control, name: 'otherNames' }));
  return (
    <TextField
      label={t('otherNames')}
      hint={t('otherNamesHint')}
      value={joinNames(splitNames(typed)) === held ? typed : held}
      onChange={type}
      {...{ ref, error }}
    />
  );
}

function SpeciesEditor({ species }: { species: Species }): ReactNode {
  const t = useWords('guideEditor');
  const toast = useToast();
  const form = useEditForm(updateSpecies.body, {
    defaultValues: species,
    async onSubmit(body) {
      await api(updateSpecies, { params: { id: species.id }, body });
      await syncNow();
      toast(t('saved'));
    },
  });
  useLeaveGuard(form.hasUnsavedChanges);

  return (
    <Screen
      title={speciesName(species, useLanguage())}
      subtitle={species.latinName}
      backTo="/operator/species"
      actions={<SubmitButton form={form} label={t('save')} />}
    >
      <PictureUpload endpoint={setSpeciesPicture} id={species.id}>
        <SpeciesPicture species={species} />
      </PictureUpload>
      <OtherNames form={form} />
      <FormNumber form={form} name="maxLengthCm" label={t('maxLength')} unit="cm" />
      <FormNumber
        form={form}
        name="maxWeightGrams"
        label={t('maxWeight')}
        unit="g"
        hint={t('sizeHint')}
      />
      <LanguageSections>
        {(language) => (
          <>
            {hasSpeciesNames(language) && (
              <FormText form={form} name={NAME_FIELDS[language]} label={t('name')} />
            )}
            {SPECIES_TOPICS.map((topic) => (
              <FormText
                key={topic}
                form={form}
                name={fieldIn(language, topic)}
                kind="multiline"
                label={t(`speciesTopics.${topic}`)}
              />
            ))}
          </>
        )}
      </LanguageSections>
    </Screen>
  );
}

export function SpeciesEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const all = useSpecies();
  const species = all?.find((each) => each.id === id);
  return (
    <RequireOperator>
      {species ? (
        <SpeciesEditor key={id} species={species} />
      ) : (
        <MissingGuideScreen isRead={all !== undefined} />
      )}
    </RequireOperator>
  );
}

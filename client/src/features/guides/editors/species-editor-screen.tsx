import { setSpeciesPicture, updateSpecies } from '@fishing-permits/domain/api/guides';
import { type Species, SPECIES_TOPICS } from '@fishing-permits/domain/schemas/guides';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { InferType } from 'yup';
import { api } from '@/data/api';
import { useSpecies } from '@/data/catalogue';
import { syncNow } from '@/data/sync-status';
import { RequireOperator } from '@/features/shell/guards';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/use-strings';
import { FormNumber } from '@/ui/form/form-number';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useField } from '@/ui/form/use-field';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { type SchemaForm, useSchemaForm } from '@/ui/form/use-schema-form';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useToast } from '@/ui/toast';
import { NAME_FIELDS, speciesName } from '../species-name';
import { SpeciesPicture } from '../species-picture';
import { strings as guideStrings } from '../strings';
import { MissingGuideScreen } from '../synced';
import { fieldIn, LanguageSections } from './language-sections';
import { PictureUpload } from './picture-upload';
import { strings } from './strings';

function OtherNames({
  form,
}: {
  form: SchemaForm<InferType<typeof updateSpecies.body>>;
}): ReactNode {
  const t = useStrings(strings);
  const { onChange, ref, error } = useField({ form, name: 'otherNames' });
  const [typed, setTyped] = useState(() => form.getValues('otherNames').join(', '));
  const type = (text: string): void => {
    setTyped(text);
    onChange(text.split(/[,;]/).flatMap((name) => name.trim() || []));
  };
  return (
    <TextField
      label={t('otherNames')}
      hint={t('otherNamesHint')}
      value={typed}
      onChange={type}
      {...{ ref, error }}
    />
  );
}

function SpeciesEditor({ species }: { species: Species }): ReactNode {
  const t = useStrings(strings);
  const topicLabel = useStrings(guideStrings);
  const toast = useToast();
  const form = useSchemaForm(updateSpecies.body, {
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
            <FormText form={form} name={NAME_FIELDS[language]} label={t('name')} />
            {SPECIES_TOPICS.map((topic) => (
              <FormText
                key={topic}
                form={form}
                name={fieldIn(language, topic)}
                kind="multiline"
                label={topicLabel(topic)}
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

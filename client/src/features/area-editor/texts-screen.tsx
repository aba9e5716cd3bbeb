import { saveAreaTexts } from '@fishing-permits/domain/api/area-editor';
import { useApiMutation } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { FormChoice } from '@/ui/form/form-choices';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { Grid } from '@/ui/layout';
import { areaPage } from './area-page';
import { FormPage } from './form-page';
import { LanguageTabs } from './language-tabs';

export const TextsScreen = areaPage(function Texts(page) {
  const t = useWords('areaEditor');
  const save = useApiMutation(saveAreaTexts);
  const form = useEditForm(saveAreaTexts.body, {
    defaultValues: saveAreaTexts.body.cast(page.area, { stripUnknown: true }),
    onSubmit: (body) => save.mutateAsync({ params: page.params, body }),
  });
  const reporting = (['off', 'optional', 'required'] as const).map((value) => ({
    value,
    label: t(`reportingModes.${value}`),
  }));
  return (
    <FormPage page={page} form={form} title={t('texts')} isSaved={save.isSuccess}>
      <LanguageTabs>
        {(prefix) => (
          <>
            <FormText
              form={form}
              name={`${prefix}description`}
              kind="multiline"
              label={t('description')}
            />
            <FormText
              form={form}
              name={`${prefix}rules`}
              kind="multiline"
              label={t('rules')}
              hint={t('rulesHint')}
            />
          </>
        )}
      </LanguageTabs>
      <FormChoice form={form} name="catchReporting" label={t('catchReports')} options={reporting} />
      <Grid minWidth={200}>
        {(['name', 'municipality', 'county'] as const).map((name) => (
          <FormText key={name} form={form} name={name} label={t(`fields.${name}`)} />
        ))}
      </Grid>
    </FormPage>
  );
});

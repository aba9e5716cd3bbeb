import { createProduct, saveProduct } from '@fishing-permits/domain/api/area-editor';
import { localize } from '@fishing-permits/domain/languages';
import { type ProductInput, productInput } from '@fishing-permits/domain/schemas/area-draft';
import type { YearlyRange } from '@fishing-permits/domain/schemas/product';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FormChoice, FormToggle } from '@/ui/form/form-choices';
import { FormNumber } from '@/ui/form/form-number';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { useFieldWords } from '@/ui/form/use-field';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Group, Section } from '@/ui/group';
import type { AreaPageProps } from './area-page';
import { LanguageTabs } from './language-tabs';
import type { ProductTemplate } from './product-templates';
import { YearlyRangeFields } from './yearly-range-fields';

type Form = SchemaForm<ProductInput>;

interface ProductFormProps {
  params: AreaPageProps['params'];
  /** A template has no id. */
  product: ProductTemplate & { id?: string };
  onClose: () => void;
}

export function ProductForm({ params, product, onClose }: ProductFormProps): ReactNode {
  const t = useWords('productEditor');
  const language = useLanguage();
  const partId = product.id;
  const [showsAll, setShowsAll] = useState(partId !== undefined);
  const [requestId] = useState(randomUUID);
  const save = useServerChange((body: ProductInput) =>
    partId
      ? api(saveProduct, { params: { ...params, partId }, body })
      : api(createProduct, { params, body: { ...body, requestId } }),
  );
  const form = useEditForm(productInput, {
    isNew: !partId,
    together: ['kind', 'durationHours', 'durationDays', 'season', 'buyerChoosesHour'],
    defaultValues: { ...product, season: product.season ?? { from: '01-01', to: '12-31' } },
    onSubmit: (body) => save.mutateAsync(body).then(onClose),
  });
  useDateWords(form);
  return (
    <FormSheet
      form={form}
      title={localize(product, language).name}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <FormNumber
        form={form}
        name="priceOre"
        kind="money"
        label={t('price')}
        hint={t('priceHint')}
        messages={{ price: t('priceRule') }}
      />
      <Length form={form} />
      {showsAll ? (
        <Particulars form={form} />
      ) : (
        <Button variant="plain" label={t('more')} onPress={() => setShowsAll(true)} />
      )}
    </FormSheet>
  );
}

/** Another admin may have saved a kind of permit whose fields this form has not shown. */
function useDateWords(form: Form): void {
  const t = useWords('productEditor');
  const format = useFormat();
  const showRange = ({ from, to }: YearlyRange): string =>
    [from, to].map((day) => format.dayAndMonth(`2028-${day}`)).join(' – ');
  useFieldWords({ form, name: 'season' }, { label: t('kinds.season'), show: showRange });
  useFieldWords(
    { form, name: 'closedPeriods' },
    { label: t('closed'), show: (ranges: YearlyRange[]) => ranges.map(showRange).join('\n') },
  );
  useFieldWords({ form, name: 'durationHours' }, { label: t('durationHours'), show: String });
  useFieldWords({ form, name: 'durationDays' }, { label: t('durationDays'), show: String });
}

function Length({ form }: { form: Form }): ReactNode {
  const t = useWords('productEditor');
  const kind = useWatch({ control: form.control, name: 'kind' });
  const kinds = (['hours', 'days', 'season'] as const).map((value) => ({
    value,
    label: t(`kinds.${value}`),
  }));
  return (
    <>
      <FormChoice form={form} name="kind" label={t('kind')} options={kinds} />
      {kind === 'hours' && (
        <FormNumber form={form} name="durationHours" label={t('durationHours')} />
      )}
      {kind === 'days' && <FormNumber form={form} name="durationDays" label={t('durationDays')} />}
      {kind === 'season' && <YearlyRangeFields form={form} name="season" />}
    </>
  );
}

function Particulars({ form }: { form: Form }): ReactNode {
  const t = useWords('productEditor');
  const kind = useWatch({ control: form.control, name: 'kind' });
  const closed = useFieldArray({ control: form.control, name: 'closedPeriods' });
  return (
    <>
      <LanguageTabs>
        {(prefix) => (
          <>
            <FormText form={form} name={`${prefix}name`} label={t('name')} />
            <FormText
              form={form}
              name={`${prefix}condition`}
              label={t('condition')}
              hint={t('conditionHint')}
            />
            <FormText
              form={form}
              name={`${prefix}question`}
              label={t('question')}
              hint={t('questionHint')}
            />
          </>
        )}
      </LanguageTabs>
      <FormNumber
        form={form}
        name="dailyQuota"
        label={t('dailyQuota')}
        hint={t('dailyQuotaHint')}
      />
      <FormNumber form={form} name="maxCompanions" label={t('maxCompanions')} />
      <Section title={t('closed')}>
        {closed.fields.map(({ id }, index) => (
          <Fragment key={id}>
            <YearlyRangeFields form={form} name={`closedPeriods.${index}`} />
            <Button
              variant="plain"
              label={t('removeClosed')}
              onPress={() => closed.remove(index)}
            />
          </Fragment>
        ))}
        {form.formState.errors.closedPeriods && (
          <Banner tone="danger" message={t('alwaysClosed')} />
        )}
        <Button
          variant="tinted"
          icon={Plus}
          label={t('addClosed')}
          onPress={() => closed.append({ from: '10-01', to: '11-30' })}
        />
      </Section>
      <Group>
        {kind === 'hours' && (
          <FormToggle form={form} name="buyerChoosesHour" label={t('buyerChoosesHour')} />
        )}
        <FormToggle form={form} name="active" label={t('active')} />
      </Group>
    </>
  );
}

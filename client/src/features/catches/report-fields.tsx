import { FISHING_METHODS } from '@fishing-permits/domain/schemas/catch-report';
import type { License } from '@fishing-permits/domain/schemas/license';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useStoredArea } from '@/data/catalogue';
import { useWords } from '@/i18n/use-words';
import { Chip, Chips } from '@/ui/chips';
import { FormDate } from '@/ui/form/form-date';
import { FormNumber } from '@/ui/form/form-number';
import { SubmitButton } from '@/ui/form/submit-button';
import { Section } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Select } from '@/ui/select';
import { CatchCard } from './catch-card';
import { ReportedPermit } from './reported-permit';
import { useCatchWords } from './use-catch-words';
import type { ReportForm } from './use-report-form';

/** With no fish added it reads "No catch", which makes that report one tap. */
export function SaveReportButton({ form }: { form: ReportForm }): ReactNode {
  const t = useWords('catches');
  const catches = useWatch({ control: form.control, name: 'catches' });
  return <SubmitButton form={form} label={t(catches.length > 0 ? 'save' : 'noCatch')} />;
}

export function ReportFields({
  form,
  license,
  days,
}: {
  form: ReportForm;
  license: License;
  days: string[];
}): ReactNode {
  const t = useWords('catches');
  const method = useWatch({ control: form.control, name: 'method' });
  return (
    <>
      <ReportedPermit license={license} />
      <FormDate form={form} name="date" label={t('date')} min={days[0]} max={days.at(-1)} />
      <Catches form={form} areaId={license.areaId} />
      <Section title={t('method')}>
        <Chips label={t('method')}>
          {FISHING_METHODS.map((each) => (
            <Chip
              key={each}
              label={t(`fishingMethods.${each}`)}
              selected={each === method}
              onPress={() =>
                form.setValue('method', each === method ? null : each, { shouldDirty: true })
              }
            />
          ))}
        </Chips>
      </Section>
      <FormNumber form={form} name="hoursFished" kind="decimal" label={t('hours')} />
    </>
  );
}

function Catches({ form, areaId }: { form: ReportForm; areaId: string }): ReactNode {
  const t = useWords('catches');
  const { guide, nameOf, speciesOf } = useCatchWords();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'catches' });
  // The water can arrive before the guide that names its species.
  const local = useStoredArea(areaId)?.speciesIds.filter((id) => speciesOf(id)) ?? [];
  const others = guide
    .filter(({ id }) => !local.includes(id))
    .map(({ id }) => ({ value: id, label: nameOf(id) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  // Focus would raise the keyboard over the buttons, and most catches get no size.
  const add = (speciesId: string): void =>
    append(
      { speciesId, count: 1, released: false, lengthCm: null, weightKg: null },
      { shouldFocus: false },
    );

  return (
    <Section title={t('whatCaught')}>
      <VStack gap="md">
        {fields.map(({ id, speciesId }, index) => (
          <CatchCard key={id} {...{ form, index, speciesId }} onRemove={() => remove(index)} />
        ))}
        <Chips label={t('species')}>
          {local.map((id) => (
            <Chip key={id} icon={Plus} label={nameOf(id)} onPress={() => add(id)} />
          ))}
        </Chips>
        <Select
          label={t('otherSpecies')}
          placeholder={t('choose')}
          options={others}
          value=""
          onChange={add}
        />
      </VStack>
    </Section>
  );
}

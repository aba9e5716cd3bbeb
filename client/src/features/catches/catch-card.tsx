import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SpeciesPicture } from '@/features/species/species-picture';
import { useWords } from '@/i18n/use-words';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { FormNumber } from '@/ui/form/form-number';
import { Grid, HStack, VStack } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { useCatchWords } from './use-catch-words';
import type { ReportForm } from './use-report-form';

interface CatchCardProps {
  form: ReportForm;
  index: number;
  speciesId: string;
  onRemove: () => void;
}

export function CatchCard({ form, index, speciesId, onRemove }: CatchCardProps): ReactNode {
  const t = useWords('catches');
  const { nameOf, speciesOf } = useCatchWords();
  const at = `catches.${index}` as const;
  const [count, released] = useWatch({
    control: form.control,
    name: [`${at}.count`, `${at}.released`],
  });
  const species = speciesOf(speciesId);
  // The field may be empty, or hold what is no number.
  const step = (by: number): void =>
    form.setValue(`${at}.count`, (count || 0) + by, { shouldDirty: true, shouldValidate: true });

  return (
    <Card>
      <VStack gap="md" role="group" aria-label={nameOf(speciesId)}>
        <HStack gap="sm" align="center">
          {species && <SpeciesPicture species={species} width={64} />}
          <VStack grow>
            <Text variant="headline">{nameOf(speciesId)}</Text>
          </VStack>
          <IconButton icon={Trash} label={t('remove')} onPress={onRemove} />
        </HStack>
        <HStack gap="sm" align="flex-end">
          <VStack grow>
            <FormNumber form={form} name={`${at}.count`} label={t('count')} selectTextOnFocus />
          </VStack>
          <IconButton
            icon={Minus}
            label={t('fewer')}
            disabled={!(count > 1)}
            onPress={() => step(-1)}
          />
          <IconButton icon={Plus} label={t('more')} onPress={() => step(1)} />
        </HStack>
        <SegmentedControl
          label={t('fate')}
          options={[
            { value: false, label: t('kept') },
            { value: true, label: t('released') },
          ]}
          value={released}
          onChange={(next) => form.setValue(`${at}.released`, next, { shouldDirty: true })}
        />
        <Grid minWidth={140}>
          <FormNumber
            form={form}
            name={`${at}.lengthCm`}
            kind="decimal"
            label={t('length')}
            unit="cm"
          />
          <FormNumber
            form={form}
            name={`${at}.weightKg`}
            kind="decimal"
            label={t('weight')}
            unit="kg"
          />
        </Grid>
      </VStack>
    </Card>
  );
}

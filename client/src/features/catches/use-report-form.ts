import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { isUnlikelySize } from '@fishing-permits/domain/catch-reports';
import {
  type CatchReport,
  catchReportInput,
  MAX_CATCHES,
  reportedCatch,
} from '@fishing-permits/domain/schemas/catch-report';
import { listOf } from '@fishing-permits/domain/schemas/fields';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type InferType, number } from 'yup';
import { queueWrite } from '@/data/outbox';
import { useWords } from '@/i18n/use-words';
import { useConfirm } from '@/ui/confirm';
import { type SchemaForm, useSchemaForm } from '@/ui/form/use-schema-form';
import { useToast } from '@/ui/toast';
import { useCatchWords } from './use-catch-words';

/** Anglers weigh in kilograms, and the report holds grams. */
const reportForm = catchReportInput.shape({
  catches: listOf(
    reportedCatch
      .omit(['weightGrams'])
      .shape({ weightKg: number().min(0.001).max(500).nullable().default(null) })
      .required(),
  ).max(MAX_CATCHES),
});

type ReportValues = InferType<typeof reportForm>;
export type ReportForm = SchemaForm<ReportValues>;

/** A new report needs only its license and day. `isSaved` turns true once it is on the disk. */
export function useReportForm(
  start: Partial<CatchReport> & Pick<CatchReport, 'licenseId' | 'date'>,
): { form: ReportForm; isSaved: boolean } {
  const t = useWords('catches');
  const words = useCatchWords();
  const confirm = useConfirm();
  const toast = useToast();
  const [id] = useState(() => start.id ?? randomUUID());
  const [isSaved, setIsSaved] = useState(false);

  async function insistsOnSizes(catches: CatchReport['catches']): Promise<boolean> {
    for (const fish of catches) {
      const species = words.speciesOf(fish.speciesId);
      if (!species || !isUnlikelySize(fish, species)) continue;
      const message = t('unlikelyMessage', {
        species: words.nameOf(fish.speciesId),
        size: words.sizeOf(fish.lengthCm, fish.weightGrams),
      });
      if (!(await confirm({ title: t('unlikely'), message, confirmLabel: t('insist') })))
        return false;
    }
    return true;
  }

  const { licenseId, date, method = null, hoursFished = null, catches: caught = [] } = start;
  const form = useSchemaForm(reportForm, {
    defaultValues: {
      licenseId,
      date,
      method,
      hoursFished,
      catches: caught.map(({ weightGrams, ...fish }) => ({
        ...fish,
        weightKg: weightGrams && weightGrams / 1000,
      })),
    },
    async onSubmit(values) {
      const catches = values.catches.map(({ weightKg, ...fish }) => ({
        ...fish,
        weightGrams: weightKg && Math.round(weightKg * 1000),
      }));
      if (!(await insistsOnSizes(catches))) return false;
      await queueWrite(putCatchReport, { params: { id }, body: { ...values, catches } });
      toast(t('saved'));
      return setIsSaved(true);
    },
  });
  return { form, isSaved };
}

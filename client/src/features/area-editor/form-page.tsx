import { type ReactNode, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { SubmitButton } from '@/ui/form/submit-button';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-bar';
import { useToast } from '@/ui/toast';
import type { AreaPageProps } from './area-page';

interface FormPageProps<Values extends FieldValues> {
  page: AreaPageProps;
  form: SchemaForm<Values>;
  title: string;
  isSaved: boolean;
  children: ReactNode;
}

/** One part of an area, with Save. Once saved it leads back to the overview. */
export function FormPage<Values extends FieldValues>({
  page: { area, home },
  form,
  title,
  isSaved,
  children,
}: FormPageProps<Values>): ReactNode {
  const t = useWords('areaEditor');
  const toast = useToast();
  const saved = t('saved');
  useLeaveGuard(form.hasUnsavedChanges && !isSaved);
  useEffect(() => {
    if (!isSaved) return;
    toast(saved);
    goBack(home);
  }, [isSaved, home, saved, toast]);
  return (
    <Screen
      title={title}
      subtitle={area.name}
      backTo={home}
      actions={<SubmitButton form={form} label={t('save')} />}
    >
      {children}
    </Screen>
  );
}

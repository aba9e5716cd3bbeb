import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { Banner } from '../banner';
import { Sheet } from '../sheet';
import { SubmitButton } from './submit-button';
import type { SchemaForm } from './use-schema-form';

interface FormSheetProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, which asks before it closes on something typed. */
export function FormSheet<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const t = useWords('ui');
  const [isAsking, setIsAsking] = useState(false);
  const actions = (
    <>
      {isAsking && (
        <Banner
          tone="warning"
          title={t('discardTitle')}
          message={t('discardMessage')}
          action={{ label: t('discard'), onPress: onClose }}
        />
      )}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
  return (
    <Sheet
      title={title}
      actions={actions}
      onClose={form.hasUnsavedChanges ? () => setIsAsking(true) : onClose}
    >
      {children}
    </Sheet>
  );
}

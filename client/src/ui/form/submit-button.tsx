import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { Banner, ErrorBanner } from '../banner';
import { Button, type ButtonProps } from '../button';
import { VStack } from '../layout';
import type { SchemaForm } from './use-schema-form';

/** Sends the form, and says above itself why that failed. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...button
}: ButtonProps & { form: SchemaForm<Values> }): ReactNode {
  const t = useWords('ui');
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <VStack gap="sm">
      {hasErrors ? (
        <Banner tone="danger" message={t('checkFields')} />
      ) : (
        <ErrorBanner error={form.failure} />
      )}
      <Button {...button} busy={isSubmitting || button.busy} onPress={form.submit} />
      {form.question}
    </VStack>
  );
}

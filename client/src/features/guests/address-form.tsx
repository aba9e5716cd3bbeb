import { mailPermitsAgain } from '@fishing-permits/domain/api/guests';
import type { ReactNode } from 'react';
import { lastGuestEmail } from '@/data/guest-orders';
import { useWords } from '@/i18n/use-words';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { VStack } from '@/ui/layout';

interface AddressFormProps {
  label: string;
  onSubmit: (email: string) => Promise<void>;
}

/** Asks for the address that a guest bought with. */
export function AddressForm({ label, onSubmit }: AddressFormProps): ReactNode {
  const t = useWords('guests');
  const form = useSchemaForm(mailPermitsAgain.body, {
    defaultValues: { email: lastGuestEmail.current() ?? '' },
    onSubmit: ({ email }) => onSubmit(email),
  });
  return (
    <VStack gap="lg">
      <FormText
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        hint={t('emailHint')}
        submits
      />
      <SubmitButton form={form} label={label} />
    </VStack>
  );
}

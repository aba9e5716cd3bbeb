import { requestGuestCode } from '@fishing-permits/domain/api/guests';
import { code, CODE_MINUTES } from '@fishing-permits/domain/schemas/credentials';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { useApiMutation } from '@/data/api-query';
import { useSyncStatus } from '@/data/sync-status';
import { DemoMail } from '@/features/sign-in/demo-mail';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const codeSchema = object({ code });

interface CodeSheetProps {
  email: string;
  onCode: (code: string) => Promise<void>;
  onClose: () => void;
}

/** For a guest whose address must be confirmed before the order is made. */
export function CodeSheet({ email, onCode, onClose }: CodeSheetProps): ReactNode {
  const t = useWords('signIn');
  const { mode } = useSyncStatus();
  const resending = useApiMutation(requestGuestCode);
  const form = useSchemaForm(codeSchema, {
    defaultValues: { code: '' },
    onSubmit: (values) => onCode(values.code),
  });
  const actions = <SubmitButton form={form} label={t('confirm')} />;

  return (
    <Sheet title={t('checkMail')} {...{ onClose, actions }}>
      <Text>{t('mailedTo', { email })}</Text>
      <FormText
        form={form}
        name="code"
        kind="code"
        label={t('code')}
        hint={t('codeHint', { minutes: CODE_MINUTES })}
        messages={{ code: t('allDigits') }}
        autoFocus
        submits
      />
      <ErrorBanner error={resending.error} />
      <Button
        variant="plain"
        label={t(resending.isSuccess ? 'resent' : 'resend')}
        busy={resending.isPending}
        onPress={() => resending.mutate({ body: { email } })}
      />
      {mode === 'demo' && <DemoMail to={email} most={1} />}
    </Sheet>
  );
}

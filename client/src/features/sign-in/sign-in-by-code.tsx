import { signInByCode } from '@fishing-permits/domain/api/accounts';
import { email } from '@fishing-permits/domain/schemas/fields';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { startSession } from '@/data/session';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { type SchemaForm, useSchemaForm } from '@/ui/form/use-schema-form';
import { type AwaitedCode, requestCode } from './awaited-code';
import { CodeStep } from './code-step';

/** Takes the address from the password form, and leaves its password alone. */
export function MailCodeButton({
  form,
}: {
  form: SchemaForm<{ email: string; password: string }>;
}): ReactNode {
  const t = useWords('signIn');
  const mailing = useServerChange(async () => {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true }))
      await requestCode({ purpose: 'signIn', email: email.cast(form.getValues('email')) });
  });
  return (
    <>
      <ErrorBanner error={mailing.error} />
      <Button
        variant="tinted"
        label={t('mailCode')}
        busy={mailing.isPending}
        onPress={() => mailing.mutate(undefined)}
      />
    </>
  );
}

export function SignInByCode({ awaited }: { awaited: AwaitedCode }): ReactNode {
  const t = useWords('signIn');
  const form = useSchemaForm(signInByCode.body, {
    defaultValues: { email: awaited.email, code: '' },
    onSubmit: async (body) => startSession((await api(signInByCode, { body })).token),
  });
  return <CodeStep {...{ form, awaited }} name="code" submitLabel={t('signIn')} />;
}

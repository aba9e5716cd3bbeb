import { confirmEmail, signUp } from '@fishing-permits/domain/api/accounts';
import { type ReactNode, useState } from 'react';
import type { InferType } from 'yup';
import { api } from '@/data/api';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { CodeStep } from './code-step';
import { useLeaveOnceSignedIn, useStepLink } from './next';
import { useCodeSignIn } from './use-code-sign-in';

type Details = InferType<typeof signUp.body>;

export function SignUpScreen(): ReactNode {
  const t = useWords('signIn');
  const linkTo = useStepLink();
  const [sent, setSent] = useState<Details>();
  const form = useSchemaForm(signUp.body, {
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: (body) => api(signUp, { body }).then(() => setSent(body)),
  });
  useLeaveOnceSignedIn();

  if (sent) return <ConfirmEmail details={sent} onOtherAddress={() => setSent(undefined)} />;
  return (
    <Screen title={t('createAccount')}>
      <VStack gap="lg">
        <FormText
          form={form}
          name="displayName"
          kind="name"
          label={t('name')}
          hint={t('nameHint')}
          next="email"
        />
        <FormText form={form} name="email" kind="email" label={t('email')} next="password" />
        <FormText
          form={form}
          name="password"
          kind="newPassword"
          label={t('password')}
          hint={t('passwordHint')}
          submits
        />
      </VStack>
      <VStack gap="sm">
        <SubmitButton form={form} label={t('continue')} />
        <Button variant="plain" label={t('haveAccount')} {...linkTo('/sign-in')} />
      </VStack>
    </Screen>
  );
}

/** The password goes with the code, so that nobody else's sign-up for the address can matter. */
function ConfirmEmail({
  details,
  onOtherAddress,
}: {
  details: Details;
  onOtherAddress: () => void;
}): ReactNode {
  const t = useWords('signIn');
  const signInWith = useCodeSignIn();
  const form = useSchemaForm(confirmEmail.body, {
    defaultValues: { ...details, code: '' },
    onSubmit: (body) => signInWith(body, () => api(confirmEmail, { body })),
  });
  return (
    <CodeStep
      form={form}
      name="code"
      email={details.email}
      submitLabel={t('confirm')}
      resend={() => api(signUp, { body: details })}
      onOtherAddress={onOtherAddress}
    />
  );
}

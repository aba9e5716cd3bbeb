import { confirmEmail, signUp } from '@fishing-permits/domain/api/accounts';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useEmailCheck } from '@/ui/form/use-email-check';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';
import { awaitCode, type AwaitedCode, useAwaitedCode } from './awaited-code';
import { CodeStep } from './code-step';
import { useLeaveOnceSignedIn, useStepLink } from './next';
import { typedAddress, useCarriedAddress } from './typed-address';
import { useCodeSignIn } from './use-code-sign-in';

export function SignUpScreen(): ReactNode {
  const t = useWords('signIn');
  const linkTo = useStepLink();
  const awaited = useAwaitedCode('signUp');
  const { check, question } = useEmailCheck();
  const [sent, setSent] = useState<{ email: string; password: string }>();
  const form = useSchemaForm(signUp.body, {
    defaultValues: {
      displayName: awaited?.displayName ?? '',
      email: awaited?.email ?? typedAddress(),
      password: '',
    },
    async onSubmit(typed) {
      const email = await check(typed.email);
      if (!email) return false;
      form.setValue('email', email);
      const body = { ...typed, email };
      await api(signUp, { body });
      setSent(body);
      return awaitCode({ ...body, purpose: 'signUp' });
    },
  });
  useCarriedAddress(useWatch({ control: form.control, name: 'email' }));
  useLeaveOnceSignedIn();

  if (awaited) {
    const password = sent?.email === awaited.email ? sent.password : undefined;
    return <ConfirmEmail key={awaited.email} {...{ awaited, password }} />;
  }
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
      {question}
    </Screen>
  );
}

/**
 * The password goes with the code, so that nobody else's sign-up for the address can matter. After a
 * reload only the server has it, and keeps it unless another sign-up gave a different one.
 */
function ConfirmEmail({
  awaited,
  password,
}: {
  awaited: AwaitedCode;
  password: string | undefined;
}): ReactNode {
  const t = useWords('signIn');
  const toast = useToast();
  const signInWith = useCodeSignIn();
  const { email, displayName } = awaited;
  const form = useSchemaForm(confirmEmail.body, {
    defaultValues: { email, displayName, password, code: '' },
    onSubmit: (body) =>
      signInWith(body, async () => {
        const account = await api(confirmEmail, { body });
        if (!account.hasPassword) toast(t('noPassword'));
        return account;
      }),
  });
  return <CodeStep {...{ form, awaited }} name="code" submitLabel={t('confirm')} />;
}

import { forgotPassword, resetPassword } from '@fishing-permits/domain/api/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { useProfile } from '@/data/session';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';
import { type AwaitedCode, requestCode, useAwaitedCode } from './awaited-code';
import { CodeStep } from './code-step';
import { forgetSteps, useNext, useStepLink } from './next';
import { typedAddress, useCarriedAddress } from './typed-address';
import { useCodeSignIn } from './use-code-sign-in';

/** Also for someone who is signed in, but has forgotten the password that a change would ask for. */
export function ResetPasswordScreen(): ReactNode {
  const t = useWords('signIn');
  const linkTo = useStepLink();
  const profile = useProfile();
  const awaited = useAwaitedCode('reset');
  const form = useSchemaForm(forgotPassword.body, {
    defaultValues: { email: awaited?.email ?? profile?.email ?? typedAddress() },
    onSubmit: ({ email }) => requestCode({ purpose: 'reset', email }),
  });
  useCarriedAddress(useWatch({ control: form.control, name: 'email' }));

  if (awaited) return <ChoosePassword key={awaited.email} awaited={awaited} />;
  return (
    <Screen title={t('reset')} subtitle={t('resetIntro')}>
      <FormText form={form} name="email" kind="email" label={t('email')} submits />
      <VStack gap="sm">
        <SubmitButton form={form} label={t('sendCode')} />
        {!profile && <Button variant="plain" label={t('backToSignIn')} {...linkTo('/sign-in')} />}
      </VStack>
    </Screen>
  );
}

function ChoosePassword({ awaited }: { awaited: AwaitedCode }): ReactNode {
  const t = useWords('signIn');
  const toast = useToast();
  const next = useNext();
  const signInWith = useCodeSignIn();
  const form = useSchemaForm(resetPassword.body, {
    defaultValues: { email: awaited.email, code: '', password: '' },
    async onSubmit(body) {
      await signInWith(body, () => api(resetPassword, { body }));
      toast(t('passwordSaved'));
      router.dismissTo(next);
      forgetSteps();
    },
  });
  return (
    <CodeStep {...{ form, awaited }} name="code" submitLabel={t('savePassword')}>
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint')}
        submits
      />
    </CodeStep>
  );
}

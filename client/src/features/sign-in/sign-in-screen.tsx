import { signIn as signInEndpoint } from '@fishing-permits/domain/api/session';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import type { ReactNode } from 'react';
import { signIn } from '@/data/session';
import { useSyncStatus } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { DemoAccounts } from './demo-accounts';
import { useLeaveOnceSignedIn, useNext, useStepLink } from './next';

export function SignInScreen(): ReactNode {
  const t = useWords('signIn');
  const linkTo = useStepLink();
  const isBuying = useNext().startsWith('/checkout/');
  const { mode } = useSyncStatus();
  const form = useSchemaForm(signInEndpoint.body, {
    defaultValues: { email: '', password: '' },
    onSubmit: ({ email, password }) => signIn(email, password),
  });
  useLeaveOnceSignedIn();

  return (
    <Screen title={t('signIn')} subtitle={isBuying ? t('toBuy') : undefined}>
      <VStack gap="lg">
        <FormText form={form} name="email" kind="email" label={t('email')} next="password" />
        <FormText form={form} name="password" kind="password" label={t('password')} submits />
      </VStack>
      <VStack gap="sm">
        <SubmitButton
          form={form}
          label={t(form.failure instanceof Unreachable ? 'tryAgain' : 'signIn')}
        />
        <Button variant="tinted" label={t('createAccount')} {...linkTo('/sign-up')} />
        <Button variant="plain" label={t('forgotPassword')} {...linkTo('/reset-password')} />
      </VStack>
      {mode === 'demo' && <DemoAccounts />}
    </Screen>
  );
}

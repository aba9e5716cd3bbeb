import { signIn as signInEndpoint } from '@fishing-permits/domain/api/session';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { signIn } from '@/data/session';
import { useSyncStatus } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAwaitedCode } from './awaited-code';
import { DemoAccounts } from './demo-accounts';
import { useLeaveOnceSignedIn, useNext, useStepLink } from './next';
import { MailCodeButton, SignInByCode } from './sign-in-by-code';
import { typedAddress, useCarriedAddress } from './typed-address';

function WithoutAccount({ checkout }: { checkout: string }): ReactNode {
  const t = useWords('signIn');
  const href = `${checkout}${checkout.includes('?') ? '&' : '?'}guest=1`;
  return (
    <>
      <VStack gap="sm">
        <Button label={t('withoutAccount')} href={href} replace />
        <Text variant="secondary">{t('withoutAccountNote')}</Text>
      </VStack>
      <VStack gap="xs">
        <Text variant="headline" heading={2}>
          {t('orSignIn')}
        </Text>
        <Text variant="secondary">{t('toBuy')}</Text>
      </VStack>
    </>
  );
}

export function SignInScreen(): ReactNode {
  const t = useWords('signIn');
  const linkTo = useStepLink();
  const next = useNext();
  const isBuying = next.startsWith('/checkout/');
  const { mode } = useSyncStatus();
  const awaited = useAwaitedCode('signIn');
  const form = useSchemaForm(signInEndpoint.body, {
    defaultValues: { email: awaited?.email ?? typedAddress(), password: '' },
    onSubmit: ({ email, password }) => signIn(email, password),
  });
  useCarriedAddress(useWatch({ control: form.control, name: 'email' }));
  useLeaveOnceSignedIn();

  if (awaited) return <SignInByCode key={awaited.email} awaited={awaited} />;
  return (
    <Screen title={t('signIn')}>
      {isBuying && <WithoutAccount checkout={next} />}
      <VStack gap="lg">
        <FormText form={form} name="email" kind="email" label={t('email')} next="password" />
        <FormText form={form} name="password" kind="password" label={t('password')} submits />
      </VStack>
      <VStack gap="sm">
        <SubmitButton
          form={form}
          variant={isBuying ? 'tinted' : 'filled'}
          label={t(form.failure instanceof Unreachable ? 'tryAgain' : 'signIn')}
        />
        <MailCodeButton form={form} />
        <Button variant="plain" label={t('createAccount')} {...linkTo('/sign-up')} />
        <Button variant="plain" label={t('forgotPassword')} {...linkTo('/reset-password')} />
      </VStack>
      {mode === 'demo' && <DemoAccounts />}
    </Screen>
  );
}

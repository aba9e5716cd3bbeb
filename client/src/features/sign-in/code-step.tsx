import { CODE_MINUTES } from '@fishing-permits/domain/schemas/credentials';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useServerChange } from '@/data/api-query';
import { useSyncStatus } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Section } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';
import { type AwaitedCode, forgetCode, requestCode } from './awaited-code';
import { DemoMail } from './demo-mail';
import { useStepLink } from './next';

interface CodeStepProps<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: FieldPath<Values>;
  awaited: AwaitedCode;
  submitLabel: string;
  /** Fields that follow the code. */
  children?: ReactNode;
}

/** The second half of whatever needs a mailed code. */
export function CodeStep<Values extends FieldValues>({
  form,
  name,
  awaited,
  submitLabel,
  children,
}: CodeStepProps<Values>): ReactNode {
  const t = useWords('signIn');
  const toast = useToast();
  const linkTo = useStepLink();
  const { email, purpose } = awaited;
  const { mode } = useSyncStatus();
  const resending = useServerChange(() => requestCode(awaited).then(() => toast(t('resent'))));

  return (
    <Screen title={t('checkMail')} subtitle={t('mailedTo', { email })}>
      <VStack gap="lg">
        <FormText
          form={form}
          name={name}
          kind="code"
          label={t('code')}
          hint={t('codeHint', { minutes: CODE_MINUTES })}
          messages={{ code: t('allDigits') }}
          autoFocus
          submits={!children}
        />
        {children}
        <SubmitButton form={form} label={submitLabel} />
      </VStack>
      {mode === 'demo' && (
        <Section title={t('mailbox')} footer={t('mailboxIntro')}>
          <DemoMail to={email} most={1} />
        </Section>
      )}
      <VStack gap="xs">
        <ErrorBanner error={resending.error} />
        <Button
          variant="plain"
          label={t('resend')}
          busy={resending.isPending}
          onPress={() => resending.mutate(undefined)}
        />
        <Button variant="plain" label={t('otherAddress')} onPress={forgetCode} />
        {purpose === 'signIn' && (
          <Button variant="plain" label={t('usePassword')} onPress={forgetCode} />
        )}
        {(purpose === 'signUp' || purpose === 'reset') && (
          <Button variant="plain" label={t('backToSignIn')} {...linkTo('/sign-in')} />
        )}
      </VStack>
    </Screen>
  );
}

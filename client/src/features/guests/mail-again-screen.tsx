import { mailPermitsAgain } from '@fishing-permits/domain/api/guests';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useSyncStatus } from '@/data/sync-status';
import { DemoMail } from '@/features/sign-in/demo-mail';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Section } from '@/ui/group';
import { Screen } from '@/ui/screen';
import { AddressForm } from './address-form';

export function MailAgainScreen(): ReactNode {
  const t = useWords('guests');
  const { mode } = useSyncStatus();
  const [askedFor, setAskedFor] = useState<string>();

  async function ask(email: string): Promise<void> {
    setAskedFor(undefined);
    await api(mailPermitsAgain, { body: { email } });
    setAskedFor(email);
  }

  return (
    <Screen title={t('mailAgain')} subtitle={t('mailAgainIntro')} backTo="/licenses">
      <AddressForm label={t('mailPermits')} onSubmit={ask} />
      {askedFor && (
        <Banner title={t('checkMail')} message={t('mailedIfAny', { email: askedFor })} />
      )}
      {askedFor && mode === 'demo' && (
        <Section title={t('mailbox')}>
          <DemoMail to={askedFor} most={1} />
        </Section>
      )}
    </Screen>
  );
}

import { email, phone } from '@fishing-permits/domain/schemas/fields';
import { type ReactNode, useState } from 'react';
import { useProfile } from '@/data/session';
import { useSyncStatus } from '@/data/sync-status';
import { NotFoundScreen } from '@/features/shell/dead-ends';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { DemoMail } from './demo-mail';
import { DemoSms } from './demo-sms';

export function MailboxScreen(): ReactNode {
  const t = useWords('signIn');
  const { mode } = useSyncStatus();
  const [address, setAddress] = useState(useProfile()?.email ?? '');
  if (mode === 'serve') return <NotFoundScreen />;
  return (
    <Screen title={t('mailbox')} subtitle={t('mailboxIntro')} backTo="/account">
      <TextField kind="email" label={t('emailOrPhone')} value={address} onChange={setAddress} />
      {email.isValidSync(address) && <DemoMail to={address} />}
      {phone.required().isValidSync(address) && <DemoSms to={address} />}
    </Screen>
  );
}

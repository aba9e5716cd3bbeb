import { email } from '@fishing-permits/domain/schemas/fields';
import { type ReactNode, useState } from 'react';
import { useProfile } from '@/data/session';
import { useSyncStatus } from '@/data/sync-status';
import { NotFoundScreen } from '@/features/shell/dead-ends';
import { useStrings } from '@/i18n/use-strings';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { DemoMail } from './demo-mail';
import { strings } from './strings';

export function MailboxScreen(): ReactNode {
  const t = useStrings(strings);
  const { mode } = useSyncStatus();
  const [address, setAddress] = useState(useProfile()?.email ?? '');
  if (mode === 'serve') return <NotFoundScreen />;
  return (
    <Screen title={t('mailbox')} subtitle={t('mailboxIntro')} backTo="/account">
      <TextField kind="email" label={t('email')} value={address} onChange={setAddress} />
      {email.isValidSync(address) && <DemoMail to={address} />}
    </Screen>
  );
}

import { acceptInvitation } from '@fishing-permits/domain/api/members';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useProfile } from '@/data/session';
import { useWords } from '@/i18n/use-words';
import { LinkScreen } from './link-screen';

async function accept(token: string): Promise<string> {
  const { orgId, role } = await api(acceptInvitation, { body: { token } });
  return role === 'admin' ? `/orgs/${orgId}` : '/inspect';
}

export function InvitationScreen(): ReactNode {
  const t = useWords('seller');
  const email = useProfile()?.email ?? '';
  return (
    <LinkScreen
      icon={MailOpen}
      title={t('invitation')}
      message={t('invitationMessage', { email })}
      label={t('accept')}
      spend={accept}
    />
  );
}

import BookOpen from 'lucide-react-native/icons/book-open';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useProfile } from '@/data/session';
import { useSyncStatus } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { GuestCard, ProfileCard } from './account-card';
import { Leaving } from './leaving';
import { Membership } from './membership';
import { Settings } from './settings';

export function AccountScreen(): ReactNode {
  const t = useWords('account');
  const profile = useProfile();
  const { mode } = useSyncStatus();
  return (
    <Screen title={t('tabs.account')} tab>
      {profile ? <ProfileCard profile={profile} /> : <GuestCard />}
      {profile && (
        <Group>
          <Row icon={BookOpen} title={t('logbook')} href="/logbook" />
          {profile.isOperator && <Row icon={ShieldCheck} title={t('operator')} href="/operator" />}
        </Group>
      )}
      {profile?.memberships.map((membership) => (
        <Membership key={membership.orgId} {...membership} />
      ))}
      <Settings isSignedIn={profile !== null} />
      <Group>
        <Row icon={Store} title={t('sell')} href="/sell" />
        {mode === 'demo' && <Row icon={Inbox} title={t('mailbox')} href="/mailbox" />}
        <Row icon={Info} title={t('about')} href="/about" />
      </Group>
      <Leaving isSignedIn={profile !== null} />
    </Screen>
  );
}

import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { foldText } from '@fishing-permits/domain/fold-text';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { forgetGuest } from '@/data/guest-orders';
import { useAccountLicenses } from '@/data/licenses';
import { useUnsentCount } from '@/data/outbox';
import { forgetAccount, useProfile } from '@/data/session';
import { GuestRows } from '@/features/guests/guest-rows';
import { useWords } from '@/i18n/use-words';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useToast } from '@/ui/toast';
import { useUnexpiredCount } from './use-unexpired-count';

/** Open to guests, since the app stores link here for those who no longer have the app. */
export function DeleteAccountScreen(): ReactNode {
  const t = useWords('account');
  const profile = useProfile();
  return (
    <Screen title={t('deleteAccount')} subtitle={profile?.email} backTo="/account">
      <Group>
        <Row title={t('removedTitle')} subtitle={t('removed')} />
        <Row title={t('keptTitle')} subtitle={t('kept')} />
      </Group>
      {profile ? (
        <Confirmation profile={profile} />
      ) : (
        <>
          <Button label={t('signInToDelete')} href="/sign-in?next=/delete-account" />
          <GuestRows />
        </>
      )}
    </Screen>
  );
}

function Confirmation({ profile }: { profile: Profile }): ReactNode {
  const t = useWords('account');
  const toast = useToast();
  const unexpiredCount = useUnexpiredCount(useAccountLicenses());
  const unsentCount = useUnsentCount() ?? 0;
  const [typed, setTyped] = useState('');
  const word = t('word');
  const deletion = useServerChange(async () => {
    await api(deleteAccount);
    await forgetAccount();
    await forgetGuest(profile.email);
    toast(t('deleted'));
    router.dismissTo('/account');
  });
  const isLastAdmin = deletion.error instanceof Refusal && deletion.error.code === 'last_admin';
  const toHandOver = profile.memberships.filter(({ role }) => isLastAdmin && role === 'admin');

  return (
    <VStack gap="lg">
      {unexpiredCount > 0 && (
        <Banner
          tone="warning"
          message={t('unexpired', { count: unexpiredCount })}
          action={{ label: t('tabs.licenses'), href: '/licenses' }}
        />
      )}
      {unsentCount > 0 && (
        <Banner tone="warning" message={t('unsentLost', { count: unsentCount })} />
      )}
      <TextField
        label={t('typeWord', { word })}
        hint={t('cannotUndo')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      <ErrorBanner error={deletion.error} />
      {toHandOver.map(({ orgId, orgName }) => (
        <Button
          key={orgId}
          variant="tinted"
          label={t('handOver', { orgName })}
          href={`/orgs/${orgId}/members`}
        />
      ))}
      <Button
        variant="danger"
        label={t('deleteAccount')}
        disabled={foldText(typed) !== foldText(word)}
        busy={deletion.isPending}
        onPress={() => deletion.mutate(undefined)}
      />
    </VStack>
  );
}

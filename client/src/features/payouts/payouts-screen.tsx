import {
  getPayouts,
  type Payouts,
  setSwish,
  startOnboarding,
} from '@fishing-permits/domain/api/payouts';
import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useApiMutation, useApiQuery, useServerChange } from '@/data/api-query';
import { DemoNotice } from '@/features/shell/demo-notice';
import { RequireAdmin } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Switch } from '@/ui/choices';
import { Group } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { QueryState } from '@/ui/states';
import { Debts, isDebt } from './debts';
import { Disputes, RefundsToAssign } from './problem-lists';

const TONES = {
  not_connected: 'info',
  incomplete: 'warning',
  active: 'valid',
  no_payouts: 'warning',
  disconnected: 'warning',
} as const;
const STRIPE_DASHBOARD = 'https://dashboard.stripe.com';
const APPROVAL_POLL_MS = 15_000;

function Account({ orgId, status, provider, paysOut }: Payouts & { orgId: string }): ReactNode {
  const t = useWords('payouts');
  const onboard = useServerChange(async () => {
    const { url } = await api(startOnboarding, { params: { orgId } });
    if (url) await openURL(url);
  });
  const shown = status === 'active' && !paysOut ? 'no_payouts' : status;
  return (
    <VStack>
      <Banner
        tone={TONES[shown]}
        title={t(`statuses.${shown}.title`)}
        message={t(`statuses.${shown}.message`)}
      />
      <ErrorBanner error={onboard.error} />
      {status !== 'active' && (
        <Button
          label={t(status === 'incomplete' ? 'continue' : 'connect')}
          busy={onboard.isPending}
          onPress={() => onboard.mutate(undefined)}
        />
      )}
      {status === 'active' && provider === 'stripe' && (
        <Button
          label={t('dashboard')}
          variant="tinted"
          icon={ExternalLink}
          onPress={() => void openURL(STRIPE_DASHBOARD)}
        />
      )}
    </VStack>
  );
}

function Methods({
  orgId,
  status,
  offersSwish,
  takesSwish,
}: Payouts & { orgId: string }): ReactNode {
  const t = useWords('payouts');
  const change = useApiMutation(setSwish);
  const isSwishPending = status === 'active' && offersSwish && !takesSwish;
  return (
    <VStack>
      <Group title={t('methods')} footer={isSwishPending ? t('swishPending') : undefined}>
        <Row title={t('bankCard')} value={t('always')} />
        <Switch
          label="Swish"
          value={change.isPending ? !offersSwish : offersSwish}
          disabled={change.isPending}
          onChange={(value) => change.mutate({ params: { orgId }, body: { offersSwish: value } })}
        />
      </Group>
      <ErrorBanner error={change.error} />
    </VStack>
  );
}

function PayoutsPage(): ReactNode {
  const t = useWords('payouts');
  const { orgId } = useLocalSearchParams<{ orgId: string }>();
  const query = useApiQuery(
    getPayouts,
    { params: { orgId } },
    { refetchInterval: ({ state }) => state.data?.status === 'incomplete' && APPROVAL_POLL_MS },
  );
  return (
    <Screen title={t('sellerPages.payouts')} backTo={`/orgs/${orgId}`} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(payouts) => (
          <>
            <Account {...payouts} orgId={orgId} />
            <Debts orgId={orgId} debts={payouts.problems.filter(isDebt)} />
            <RefundsToAssign orgId={orgId} problems={payouts.problems} />
            <Methods {...payouts} orgId={orgId} />
            <Disputes orgId={orgId} problems={payouts.problems} />
            <DemoNotice message={t('demo')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function PayoutsScreen(): ReactNode {
  return (
    <RequireAdmin>
      <PayoutsPage />
    </RequireAdmin>
  );
}

import { Refusal } from '@fishing-permits/domain/api/refusal';
import { router, useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { type ReactNode, useEffect } from 'react';
import { useServerChange } from '@/data/api-query';
import { openMailedOrder } from '@/data/guest-orders';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Empty, Failure, Loading } from '@/ui/states';

/** A mailed link, which brings an order onto this device. `report` names a license to report for. */
export function OpenOrderScreen(): ReactNode {
  const t = useWords('guests');
  const { token = '', report } = useLocalSearchParams<{ token?: string; report?: string }>();
  const { mutate: open, error } = useServerChange(async (orderToken: string) => {
    const license = (await openMailedOrder(orderToken)).find(({ id }) => id === report);
    router.replace(license ? `/licenses/${license.id}/report` : '/licenses');
  });
  useEffect(() => open(token), [open, token]);
  const hasEnded = error instanceof Refusal && [401, 404].includes(error.status);

  return (
    <Screen title={t('tabs.licenses')} compact backTo="/licenses">
      {!error && <Loading />}
      {error && !hasEnded && <Failure error={error} onRetry={() => open(token)} />}
      {hasEnded && (
        <Empty
          icon={TicketX}
          title={t('linkEnded')}
          message={t('linkEndedMessage')}
          action={{ label: t('mailAgain'), href: '/guest/permits' }}
        />
      )}
    </Screen>
  );
}

import { localize } from '@fishing-permits/domain/languages';
import { useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useArea } from '@/data/catalogue';
import { useLicenses } from '@/data/licenses';
import { useProfile } from '@/data/session';
import { ReportFirst } from '@/features/catches/report-first';
import { RequireSignIn } from '@/features/shell/guards';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Empty, Failure, Loading } from '@/ui/states';
import { CheckoutForm } from './checkout-form';

function Checkout(): ReactNode {
  const { areaId, productId, fromLicenseId } = useLocalSearchParams<{
    areaId: string;
    productId?: string;
    fromLicenseId?: string;
  }>();
  const t = useWords('checkout');
  const language = useLanguage();
  const profile = useProfile();
  const { area, error, retry } = useArea(areaId);
  const licenses = useLicenses();

  if (!area || !licenses) {
    return (
      <Screen title={t('title')}>
        {error ? <Failure error={error} onRetry={retry} /> : <Loading />}
      </Screen>
    );
  }

  const [first, ...others] = area.products
    .filter(({ active }) => active)
    .map((product) => localize(product, language));
  if (!first) {
    const action = { label: t('tabs.explore'), href: '/' } as const;
    return (
      <Screen title={t('title')} subtitle={area.name}>
        <Empty icon={TicketX} title={t('nothingOnSale')} message={t('readArea')} action={action} />
      </Screen>
    );
  }

  const earlier = licenses.find(({ id }) => id === fromLicenseId) ?? null;
  return (
    <ReportFirst area={area}>
      <CheckoutForm
        key={profile?.userId}
        area={localize(area, language)}
        products={[first, ...others]}
        licenses={licenses}
        visit={{ profile, areaId: area.id, productId, earlier }}
      />
    </ReportFirst>
  );
}

/** Sign-in adds `guest` to the address, so that the choice outlasts a reload and a bank's redirect. */
export function CheckoutScreen(): ReactNode {
  const { guest } = useLocalSearchParams();
  if (guest) return <Checkout />;
  return (
    <RequireSignIn>
      <Checkout />
    </RequireSignIn>
  );
}

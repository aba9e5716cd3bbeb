import { localize } from '@fishing-permits/domain/languages';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { useLocalSearchParams } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useArea } from '@/data/catalogue';
import { useLicense } from '@/data/licenses';
import { useProfile } from '@/data/session';
import { ReportFirst } from '@/features/catches/report-first';
import { useUnfinishedPayment } from '@/features/payments/follow-payment';
import { RequireSignIn } from '@/features/shell/guards';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Empty, Failure, Loading } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { CheckoutForm } from './checkout-form';

function Checkout(): ReactNode {
  const params = useLocalSearchParams<{
    areaId: string;
    productId?: string;
    fromLicenseId?: string;
  }>();
  const t = useWords('checkout');
  const language = useLanguage();
  const profile = useProfile();
  const today = swedishDay(useNow());
  const { area, error, retry } = useArea(params.areaId);
  const earlier = useLicense(params.fromLicenseId ?? '');
  const unfinished = useUnfinishedPayment();

  if (!area || !profile || earlier === undefined) {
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

  // A buyer who comes back from the bank finds the form as they left it.
  const draft = unfinished?.areaId === area.id ? unfinished.purchase : undefined;
  const productId = params.productId ?? earlier?.productId ?? first.id;
  return (
    <ReportFirst area={area}>
      <CheckoutForm
        area={localize(area, language)}
        products={[first, ...others]}
        userId={profile.userId}
        defaultValues={{
          productId,
          startDate: today,
          startHour: null,
          holderName: earlier?.holderName ?? profile.displayName,
          holderPhone: earlier?.holderPhone ?? null,
          answer: earlier?.answer ?? null,
          ...draft,
          companions: (draft ?? earlier)?.companions ?? [],
        }}
      />
    </ReportFirst>
  );
}

export function CheckoutScreen(): ReactNode {
  return (
    <RequireSignIn>
      <Checkout />
    </RequireSignIn>
  );
}

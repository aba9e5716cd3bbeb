import Ticket from 'lucide-react-native/icons/ticket';
import { lazy, type ReactNode, Suspense } from 'react';
import { useHeldLicenses } from '@/data/kept-passes';
import { useProfile } from '@/data/session';
import { syncNow } from '@/data/sync-status';
import { DueReportBanner } from '@/features/catches/license-reports';
import { GuestRows } from '@/features/guests/guest-rows';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty, Loading } from '@/ui/states';
import { EndedPasses } from './kept-pass';
import { LicenseTabs } from './license-tabs';

// It asks the server, and the library for that would add 15 KB to the first page's script.
const OwedMoney = lazy(() =>
  import('@/features/payments/owed-money').then(
    (loaded) => ({ default: loaded.OwedMoney }),
    () => ({ default: (): ReactNode => null }),
  ),
);

const SIGN_IN = '/sign-in?next=/licenses';

export function LicensesScreen(): ReactNode {
  const t = useWords('licenses');
  return (
    <Screen title={t('tabs.licenses')} tab width="page" onRefresh={syncNow}>
      <Suspense>
        <OwedMoney />
      </Suspense>
      <EndedPasses />
      <Licenses />
    </Screen>
  );
}

function Licenses(): ReactNode {
  const t = useWords('licenses');
  const licenses = useHeldLicenses();
  const isGuest = useProfile() === null;
  if (!licenses) return <Loading />;
  if (licenses.length === 0) {
    return (
      <>
        <Empty
          icon={Ticket}
          title={t('noLicenses')}
          message={t('noLicensesMessage')}
          action={{ label: t('tabs.explore'), href: '/' }}
        />
        {isGuest && <Button variant="plain" label={t('haveLicenses')} href={SIGN_IN} />}
        {isGuest && <GuestRows />}
      </>
    );
  }
  const own = licenses.filter((license) => 'userId' in license);
  return (
    <>
      {isGuest && own.some(({ userId }) => userId) && (
        <Banner message={t('signedOut')} action={{ label: t('signIn'), href: SIGN_IN }} />
      )}
      {own.map((license) => (
        <DueReportBanner key={license.id} license={license} />
      ))}
      <LicenseTabs licenses={licenses} />
      {isGuest && <GuestRows />}
    </>
  );
}

import type { License } from '@fishing-permits/domain/schemas/license';
import { useLocalSearchParams } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArea } from '@/data/catalogue';
import { useLicense } from '@/data/licenses';
import { syncNow } from '@/data/sync-status';
import { LicenseReports } from '@/features/catches/license-reports';
import { DemoNotice } from '@/features/shell/demo-notice';
import { RequireSignIn } from '@/features/shell/guards';
import { useStrings } from '@/i18n/use-strings';
import { Button } from '@/ui/button';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Empty, Loading } from '@/ui/states';
import { useIsWide } from '@/ui/use-is-wide';
import { LicenseDetails } from './license-details';
import { LicensePapers } from './license-papers';
import { LicenseRules } from './license-rules';
import { Pass } from './pass';
import { strings } from './strings';

/** Asks for no session: a license that is on the device is shown, whatever the server thinks. */
export function LicenseScreen(): ReactNode {
  const t = useStrings(strings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const license = useLicense(id);
  return (
    <Screen title={t('license')} compact width="page" backTo="/licenses" onRefresh={syncNow}>
      {license === undefined && <Loading />}
      {license && <LicenseView license={license} />}
      {license === null && (
        <RequireSignIn>
          <Empty
            icon={TicketX}
            title={t('missing')}
            message={t('missingMessage')}
            action={{ label: t('tryAgain'), onPress: () => void syncNow() }}
          />
        </RequireSignIn>
      )}
    </Screen>
  );
}

function LicenseView({ license }: { license: License }): ReactNode {
  const t = useStrings(strings);
  const { id, areaId, productId } = license;
  const { area } = useArea(areaId);
  return (
    <PassAndMore pass={<Pass license={license} />}>
      <DemoNotice message={t('demo')} />
      <LicenseReports license={license} />
      <LicenseRules license={license} area={area} />
      <LicenseDetails license={license} isListed={area !== undefined} />
      <LicensePapers license={license} />
      {area?.products.some(({ active }) => active) && (
        <Button
          variant="tinted"
          icon={RotateCw}
          label={t('buyAgain')}
          href={`/checkout/${areaId}?productId=${productId}&fromLicenseId=${id}`}
        />
      )}
    </PassAndMore>
  );
}

/** A wide window has the pass on the left, at about a phone's width. */
function PassAndMore({ pass, children }: { pass: ReactNode; children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <VStack gap="xl" style={isWide && styles.columns}>
      <View style={isWide && styles.pass}>{pass}</View>
      <VStack gap="xl" grow={isWide}>
        {children}
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  pass: { width: 400 },
});

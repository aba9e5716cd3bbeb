import type { License } from '@fishing-permits/domain/schemas/license';
import { useLocalSearchParams } from 'expo-router';
import { lazy, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type KeptPass, useHeldLicenses, useKeptPasses } from '@/data/kept-passes';
import { syncNow } from '@/data/sync-status';
import { DemoNotice } from '@/features/shell/demo-notice';
import { useWords } from '@/i18n/use-words';
import { restartPage } from '@/platform/page';
import { Afterwards } from '@/ui/afterwards';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Failure, Loading } from '@/ui/states';
import { useIsWide } from '@/ui/use-is-wide';
import { EndedPasses } from './kept-pass';
import { MissingLicense } from './missing-license';
import { PassCard } from './pass-card';

// The pass waits for none of this, and stays if its script fails to load.
const BelowPass = lazy(() =>
  import('./below-pass').catch((error: unknown) => ({
    default: () => <Failure error={error} onRetry={restartPage} />,
  })),
);

/** Asks for no session: a license that is on the device is shown, whatever the server thinks. */
export function LicenseScreen(): ReactNode {
  const t = useWords('licenses');
  const { id } = useLocalSearchParams<{ id: string }>();
  const held = useHeldLicenses();
  const license = held?.find((each) => each.id === id);
  const hasEnded = useKeptPasses().ended.some((pass) => pass.id === id);
  return (
    <Screen title={t('license')} compact width="page" backTo="/licenses" onRefresh={syncNow}>
      {!held && <Loading />}
      {license && <LicenseView license={license} />}
      {held && !license && (hasEnded ? <EndedPasses /> : <MissingLicense />)}
    </Screen>
  );
}

function LicenseView({ license }: { license: License | KeptPass }): ReactNode {
  const t = useWords('licenses');
  return (
    <PassAndMore pass={<PassCard license={license} />}>
      <DemoNotice message={t('demo')} />
      <Afterwards>
        <BelowPass license={license} />
      </Afterwards>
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

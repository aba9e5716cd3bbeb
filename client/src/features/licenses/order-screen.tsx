import { isOver } from '@fishing-permits/domain/pass-look';
import type { License } from '@fishing-permits/domain/schemas/license';
import { licenseState } from '@fishing-permits/domain/validity';
import { useLocalSearchParams } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLicenses } from '@/data/licenses';
import { syncNow } from '@/data/sync-status';
import { DemoNotice } from '@/features/shell/demo-notice';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Grid, HStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { MissingLicense } from './missing-license';
import { PassField, PeriodFields } from './pass-fields';
import { PassHeader } from './pass-header';
import { useSharePass } from './use-share-pass';

/** The licenses of one purchase, for the buyer to hand out. */
export function OrderScreen(): ReactNode {
  const t = useWords('passes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const licenses = useLicenses()
    ?.filter(({ orderId }) => orderId === id)
    .sort((a, b) => a.holderName.localeCompare(b.holderName));
  const isHere = licenses !== undefined && licenses.length > 0;
  return (
    <Screen
      title={t('order')}
      subtitle={isHere ? t('orderHint') : undefined}
      width="page"
      backTo="/licenses"
      onRefresh={syncNow}
    >
      {licenses === undefined && <Loading />}
      {licenses?.length === 0 && <MissingLicense />}
      {isHere && (
        <>
          <Grid minWidth={340}>
            {licenses.map((license) => (
              <Holder key={license.id} license={license} />
            ))}
          </Grid>
          <DemoNotice />
        </>
      )}
    </Screen>
  );
}

function Holder({ license }: { license: License }): ReactNode {
  const t = useWords('passes');
  const aboutLicense = useWords('licenses');
  const share = useSharePass();
  const state = licenseState(license, useNow(5000));
  const { id, holderName: name, passUrl } = license;
  return (
    <Card picture={<PassHeader license={license} state={state} />}>
      <PassField label={aboutLicense('holder')} value={name} />
      <PeriodFields period={license} />
      <HStack wrap>
        {passUrl && !isOver(state) && (
          <View style={styles.action}>
            <Button
              variant="tinted"
              icon={Share}
              label={t('shareShort')}
              aria-label={t('shareWith', { name })}
              onPress={() => share(license, passUrl)}
            />
          </View>
        )}
        <View style={styles.action}>
          <Button
            variant="tinted"
            icon={QrCode}
            label={t('show')}
            aria-label={t('showOf', { name })}
            href={`/licenses/${id}`}
          />
        </View>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 140 } });

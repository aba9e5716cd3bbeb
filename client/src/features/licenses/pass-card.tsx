import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { isOver } from '@fishing-permits/domain/pass-look';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { isClosed, licenseState } from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { VStack } from '@/ui/layout';
import { QrCode } from '@/ui/qr-code';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useNow } from '@/ui/use-now';
import { PassField, PeriodFields } from './pass-fields';
import { PassHeader } from './pass-header';
import { useLitScreen } from './use-lit-screen';

const NOTCH = 20;

/** What an inspector is shown. All of it comes from the license itself, so it needs nothing else. */
export function PassCard({ license }: { license: Pass }): ReactNode {
  const t = useWords('licenses');
  const styles = useStyles();
  const now = useNow(1000);
  const state = licenseState(license, now);
  const cardNumber = formatCardNumber(license.cardNumber);
  const isClosedToday = isClosed(license.snapshot.product.closedPeriods, swedishDay(now));
  useLitScreen(!isOver(state));

  return (
    <VStack>
      {state === 'revoked' && <Banner tone="danger" message={t('revokedMessage')} />}
      {state === 'active' && isClosedToday && <Banner tone="warning" message={t('closedToday')} />}
      <Card picture={<PassHeader license={license} state={state} />} style={styles.pass}>
        <QrCode value={license.qrCode} label={t('qrCode', { cardNumber })} />
        <View accessible>
          <Text variant="caption" centered>
            {t('cardNumber')}
          </Text>
          <Text variant="largeTitle" tabular centered selectable>
            {cardNumber}
          </Text>
        </View>
        <View style={styles.tear}>
          <View style={styles.notch} />
          <View style={styles.line} />
          <View style={styles.notch} />
        </View>
        <PassField label={t('holder')} value={license.holderName} />
        {license.companions.length > 0 && (
          <PassField label={t('companions')} value={license.companions.join(', ')} />
        )}
        <PeriodFields period={license} />
      </Card>
      <Text variant="caption" centered>
        {t('swedishTime')}
      </Text>
    </VStack>
  );
}

const useStyles = themedStyles((colors) => ({
  pass: { borderRadius: radius.sheet },
  tear: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.lg - NOTCH / 2,
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.separator },
}));

import type { Period } from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { HStack } from '@/ui/layout';
import { Text } from '@/ui/text';

export function PassField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.field}>
      <Text variant="caption">{label}</Text>
      <Text variant="headline">{value}</Text>
    </View>
  );
}

export function PeriodFields({ period }: { period: Period }): ReactNode {
  const t = useWords('licenses');
  const { from, to } = usePeriodWords()(period);
  return (
    <HStack align="flex-start" wrap>
      <View style={styles.half}>
        <PassField label={t('validFrom')} value={from} />
      </View>
      <View style={styles.half}>
        <PassField label={t('validTo')} value={to} />
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '100%' }, half: { flex: 1, minWidth: 140 } });

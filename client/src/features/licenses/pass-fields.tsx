import type { Period } from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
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
  const format = useFormat();
  return (
    <HStack align="flex-start" justify="space-between" wrap>
      <PassField label={t('validFrom')} value={format.dateTime(period.validFrom)} />
      <PassField label={t('validTo')} value={format.dateTime(period.validTo)} />
    </HStack>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '100%' } });

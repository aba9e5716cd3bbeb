import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface BarChartProps {
  label: string;
  /** Labels are unique. */
  bars: readonly { label: string; value: number }[];
  formatValue: (value: number) => string;
}

/** Lying bars, each under its name and figure, so that the chart reads as a list at any text size. */
export function BarChart({ label, bars, formatValue }: BarChartProps): ReactNode {
  const styles = useStyles();
  const largest = Math.max(...bars.map((bar) => bar.value));
  return (
    <VStack role="list" aria-label={label}>
      {bars.map((bar) => (
        <VStack key={bar.label} role="listitem" accessible gap="xs">
          <HStack justify="space-between" wrap>
            <Text variant="secondary" color="text">
              {bar.label}
            </Text>
            <Text variant="secondary" color="text" bold tabular>
              {formatValue(bar.value)}
            </Text>
          </HStack>
          <View style={styles.track}>
            {bar.value > 0 && (
              <View style={[styles.bar, { width: `${(100 * bar.value) / largest}%` }]} />
            )}
          </View>
        </VStack>
      ))}
    </VStack>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.fill },
  bar: { flex: 1, minWidth: space.sm, borderRadius: radius.pill, backgroundColor: colors.accent },
}));

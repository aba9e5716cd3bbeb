import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Section } from './group';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

export interface Bar {
  label: string;
  value: number;
  /** Drawn in grey below the value, such as last year's. */
  earlier?: { label: string; value: number };
}

interface BarChartProps {
  label: string;
  /** Labels are unique. */
  bars: readonly Bar[];
  formatValue: (value: number) => string;
}

/** Lying bars, each under its name and figure, so that the chart reads as a list at any text size. */
export function BarChart({ label, bars, formatValue }: BarChartProps): ReactNode {
  const styles = useStyles();
  const largest = Math.max(...bars.map((bar) => Math.max(bar.value, bar.earlier?.value ?? 0)));
  const line = (value: number, style: object): ReactNode => (
    <View style={styles.track}>
      {value > 0 && <View style={[styles.bar, style, { width: `${(100 * value) / largest}%` }]} />}
    </View>
  );
  return (
    <VStack role="list" aria-label={label}>
      {bars.map(({ earlier, ...bar }) => (
        <VStack key={bar.label} role="listitem" accessible gap="xs">
          <HStack justify="space-between" wrap>
            <Text variant="secondary" color="text">
              {bar.label}
            </Text>
            <Text variant="secondary" color="text" bold tabular>
              {formatValue(bar.value)}
            </Text>
          </HStack>
          {line(bar.value, styles.current)}
          {earlier && line(earlier.value, styles.earlier)}
          {earlier && (
            <Text variant="caption" tabular style={styles.earlierFigure}>
              {earlier.label}: {formatValue(earlier.value)}
            </Text>
          )}
        </VStack>
      ))}
    </VStack>
  );
}

/** A chart on a card, under its title. With no bars it is left out. */
export function ChartSection({ footer, ...chart }: BarChartProps & { footer?: string }): ReactNode {
  if (chart.bars.length === 0) return null;
  return (
    <Section title={chart.label} footer={footer}>
      <Card>
        <BarChart {...chart} />
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: colors.fill },
  bar: { flex: 1, minWidth: space.sm, borderRadius: radius.pill },
  current: { backgroundColor: colors.accent },
  earlier: { backgroundColor: colors.outline },
  earlierFigure: { alignSelf: 'flex-end' },
}));

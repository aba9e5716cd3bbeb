import { Children, isValidElement, type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTextScale } from '@/platform/text-size';
import { space } from './tokens';
import { useIsWide } from './use-is-wide';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function VStack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function HStack({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <VStack {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

interface ColumnsProps {
  main: ReactNode;
  side: ReactNode;
  /** In a browser, keeps a short `side` in view while `main` scrolls. */
  sticky?: boolean;
}

/** Two columns in a wide window. On a phone `side` follows `main`. */
export function Columns({ main, side, sticky }: ColumnsProps): ReactNode {
  const isWide = useIsWide();
  return (
    <VStack gap="xl" style={isWide && styles.columns}>
      <VStack gap="xl" style={isWide && styles.main}>
        {main}
      </VStack>
      <VStack gap="xl" style={isWide && [styles.side, sticky && styles.sticky]}>
        {side}
      </VStack>
    </VStack>
  );
}

/** As many equal columns of at least `minWidth` as fit. For a long list, use FlatList. */
export function Grid({
  minWidth = 280,
  children,
}: {
  minWidth?: number;
  children: ReactNode;
}): ReactNode {
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(1, Math.floor(width / (minWidth * useTextScale() + space.md)));
  return (
    <View
      style={styles.grid}
      // A screen that another one covers measures as zero on the web.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 3 },
  side: { flex: 2 },
  sticky: { ...Platform.select({ web: { position: 'sticky', top: space.lg } }) },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});

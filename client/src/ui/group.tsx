import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface SectionProps {
  title?: string;
  /** Sits at the end of the title's line, such as a plain button. */
  accessory?: ReactNode;
  footer?: string;
  children: ReactNode;
}

/** A titled part of a screen. */
export function Section({ title, accessory, footer, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <VStack gap="sm">
      {title !== undefined && (
        <HStack justify="space-between" wrap>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          {accessory}
        </HStack>
      )}
      {children}
      {footer !== undefined && (
        <Text variant="caption" style={styles.footer}>
          {footer}
        </Text>
      )}
    </VStack>
  );
}

/** An inset list of rows. */
export function Group({ children, ...section }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Section {...section}>
      <View style={styles.group}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { backgroundColor: colors.surface, borderRadius: radius.group, overflow: 'hidden' },
  // Every row draws a hairline above itself. This tucks the first one out of sight.
  rows: { marginTop: -StyleSheet.hairlineWidth },
  footer: { paddingHorizontal: space.lg },
}));

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { type Action, Tappable } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { size, space } from './tokens';
import { useIsTextLarge } from './use-is-text-large';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the line, or below the title if it is long and both do not fit. */
  value?: string;
  icon?: LucideIcon;
  /** In the icon's place, such as a thumbnail. */
  leading?: ReactNode;
  /** After the value, such as a badge. It may hold a button only if the row has no action. */
  trailing?: ReactNode;
  /** For a row that acts as a button. */
  color?: 'accent' | 'danger' | 'secondaryText';
}

interface RowProps extends RowContentProps, Action {
  role?: 'radio' | 'checkbox' | 'switch';
  'aria-checked'?: boolean;
  'aria-label'?: string;
  disabled?: boolean;
}

/** A price or a count keeps its place at the end of the line, and the title wraps beside it. */
const SHORT_VALUE_LENGTH = 11;

export function Row({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  ...action
}: RowProps): ReactNode {
  const styles = useStyles();
  // Beside large text it would squeeze the title, so it may then drop below it.
  const isLarge = useIsTextLarge();
  const keepsLine = !isLarge && value !== undefined && value.length <= SHORT_VALUE_LENGTH;
  const ink = action.disabled ? 'secondaryText' : color;
  const content = (
    <>
      {icon && <Icon of={icon} color={ink ?? 'accent'} />}
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <View style={styles.line}>
        <View style={styles.words}>
          <View style={[styles.titles, keepsLine && styles.yielding]}>
            <Text color={ink}>{title}</Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </View>
          {value !== undefined && (
            <Text color="secondaryText" tabular>
              {value}
            </Text>
          )}
          {isLarge && trailing}
        </View>
        {!isLarge && trailing}
        {action.href !== undefined && <Icon of={ChevronRight} color="outline" size={20} />}
      </View>
    </>
  );
  if (!action.href && !action.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable {...action} feedback="fill" style={styles.row}>
      {content}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.lg },
  leading: { paddingVertical: space.sm },
  line: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  yielding: { flexBasis: 0 },
}));

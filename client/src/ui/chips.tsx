import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './icon';
import { type Action, Tappable } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

interface ChipsProps {
  label: string;
  /** Keeps to one line that scrolls out to the screen's edges, in place of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

export function Chips({ label, scroll, children }: ChipsProps): ReactNode {
  const styles = useStyles();
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.chips, scroll ? styles.line : styles.wrapped]}
    >
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

interface ChipProps extends Action {
  label: string;
  icon?: LucideIcon;
  /** Makes it a filter that is on or off. Without this it is a button or a link. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, ...action }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';
  const shape = icon ?? (selected ? Check : undefined);
  return (
    <Tappable
      {...action}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {shape && <Icon of={shape} color={color} size={16} />}
        <Text variant="secondary" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { flexDirection: 'row', columnGap: space.sm },
  line: { paddingHorizontal: space.lg },
  wrapped: { flexWrap: 'wrap' },
  target: {
    minHeight: size.control,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));

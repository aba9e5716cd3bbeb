import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choices';
import { Tappable } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

const RIM = 2;

/** Switches between two to four views of one screen. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="secondary" color={isChosen ? 'text' : 'secondaryText'} bold centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: RIM,
    borderRadius: radius.group,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    minWidth: '24%',
    maxWidth: '100%',
    minHeight: size.control - 2 * RIM,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.group - RIM,
  },
  chosen: { backgroundColor: colors.surface, boxShadow: `0 0 0 1px ${colors.separator}` },
}));

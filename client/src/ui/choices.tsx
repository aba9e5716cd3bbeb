import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './field';
import { Group } from './group';
import { Icon } from './icon';
import { Row } from './row';
import { themedStyles } from './theme';
import { radius } from './tokens';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Shown at the end of its row, such as a price. */
  detail?: string;
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({
  options,
  value,
  onChange,
  hideLabel,
  ...field
}: ChoiceProps<Value> & FieldProps & { hideLabel?: boolean }): ReactNode {
  return (
    <Field {...field} label={hideLabel ? undefined : field.label}>
      <View role="radiogroup" aria-label={field.label}>
        <Group>
          {options.map((option) => {
            const isChosen = option.value === value;
            return (
              <Row
                key={String(option.value)}
                role="radio"
                aria-checked={isChosen}
                leading={
                  <Icon
                    of={isChosen ? CircleCheck : Circle}
                    color={isChosen ? 'accent' : 'outline'}
                    size={24}
                  />
                }
                title={option.label}
                subtitle={option.description}
                value={option.detail}
                disabled={option.disabled}
                onPress={() => onChange(option.value)}
              />
            );
          })}
        </Group>
      </View>
    </Field>
  );
}

export interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function toggleRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: ToggleProps): Parameters<typeof Row>[0] {
  return {
    title: label,
    subtitle: description,
    'aria-checked': value,
    disabled,
    onPress: () => onChange(!value),
  };
}

/** A row for a group. */
export function Checkbox(props: ToggleProps): ReactNode {
  const box = (
    <Icon
      of={props.value ? SquareCheck : Square}
      color={props.value ? 'accent' : 'outline'}
      size={24}
    />
  );
  return <Row {...toggleRow(props)} role="checkbox" leading={box} />;
}

/** A row for a group. The whole row is the switch, so that a wet thumb cannot miss it. */
export function Switch(props: ToggleProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, props.value && styles.trackOn]}>
      <View style={styles.thumb}>
        {props.value && <Icon of={Check} color="accent" size={16} strokeWidth={3} />}
      </View>
    </View>
  );
  return <Row {...toggleRow(props)} role="switch" trailing={track} />;
}

const useStyles = themedStyles((colors) => ({
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Icon } from './icon';
import { VStack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends Partial<FieldProps> {
  /** The id of the hint or error, for the control to point at. */
  noteId?: string;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, noteId, children }: FieldFrameProps): ReactNode {
  return (
    <VStack gap="xs">
      {label !== undefined && (
        <Text variant="secondary" color="text" bold>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text id={noteId} role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text id={noteId} variant="caption">
            {hint}
          </Text>
        )
      )}
    </VStack>
  );
}

interface PickerFieldProps extends FieldProps {
  /** The present choice in words. */
  shown: string | undefined;
  placeholder?: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  shown,
  placeholder,
  icon,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const t = useWords('ui');
  const styles = useFieldStyles();
  const words = shown ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${words}`}
        feedback="fill"
        onPress={onPress}
        style={[styles.box, styles.picker, Boolean(field.error) && styles.invalid]}
      >
        <Text color={shown ? 'text' : 'secondaryText'} style={styles.value}>
          {words}
        </Text>
        <Icon of={icon} color="accent" size={20} />
      </Tappable>
    </Field>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  picker: { paddingRight: space.md },
  value: { flex: 1, minWidth: 0, paddingHorizontal: space.md, paddingVertical: space.md },
  // The box shows the focus in place of the browser's ring.
  input: { color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
}));

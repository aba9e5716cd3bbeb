import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentRef, type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { scalable } from '@/platform/text-size';
import { IconButton } from './button';
import { Field, type FieldProps, useFieldStyles } from './field';
import { Text } from './text';
import { useColors } from './theme';
import { space, typeScale } from './tokens';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and the autofill that each kind of text needs. */
const KINDS = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, autoComplete: 'email', inputMode: 'email' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { ...VERBATIM, autoComplete: 'new-password', secureTextEntry: true },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
  digits: { autoComplete: 'off', inputMode: 'numeric' },
  decimal: { autoComplete: 'off', inputMode: 'decimal' },
  multiline: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus'> {
  kind?: keyof typeof KINDS;
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Follows the text, such as "kr". */
  unit?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hint,
  error,
  kind = 'text',
  unit,
  onChange,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const t = useWords('ui');
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = 'secureTextEntry' in KINDS[kind];
  const note = error ?? hint;

  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <View
        style={[
          fieldStyles.box,
          Boolean(error) && fieldStyles.invalid,
          isFocused && fieldStyles.focused,
        ]}
      >
        <TextInput
          {...KINDS[kind]}
          {...(note && { 'aria-describedby': noteId, 'aria-invalid': Boolean(error) })}
          aria-label={label}
          accessibilityHint={note}
          placeholderTextColor={colors.outline}
          secureTextEntry={isSecret && !isRevealed}
          {...input}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            fieldStyles.value,
            fieldStyles.input,
            styles.text,
            kind === 'multiline' && styles.multiline,
          ]}
        />
        {unit !== undefined && (
          <Text color="secondaryText" style={styles.unit}>
            {unit}
          </Text>
        )}
        {isSecret && (
          <IconButton
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            icon={isRevealed ? EyeOff : Eye}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: scalable(typeScale.body.points) },
  multiline: { minHeight: 160 },
  unit: { paddingRight: space.md },
});

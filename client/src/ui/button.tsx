import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { type Action, Tappable } from './tappable';
import { Text } from './text';
import { useColors } from './theme';
import { type ColorRole, radius, size, space } from './tokens';
import { useIsTextLarge } from './use-is-text-large';

const VARIANTS = {
  filled: { color: 'onAccent', ground: 'accent' },
  tinted: { color: 'accent', ground: 'accentTint' },
  plain: { color: 'accent', ground: undefined },
  danger: { color: 'danger', ground: 'dangerTint' },
} as const satisfies Record<string, { color: ColorRole; ground: ColorRole | undefined }>;

export interface ButtonProps extends Action {
  label: string;
  /** A screen has one `filled` button: its main action. */
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Read in place of the label where several buttons share one, as in "Buy, 24 hours". */
  'aria-label'?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  disabled,
  busy,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { color, ground } = VARIANTS[variant];
  const isTextLarge = useIsTextLarge();
  const ink = disabled ? 'secondaryText' : color;
  return (
    <Tappable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        variant === 'filled' && styles.main,
        isTextLarge && styles.tight,
        ground && { backgroundColor: colors[disabled ? 'fill' : ground] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !isTextLarge && <Icon of={icon} color={ink} size={20} />
      )}
      <Text variant="headline" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Action {
  /** What a screen reader says. */
  label: string;
  icon: LucideIcon;
  color?: ColorRole;
  /** Gives it a ground of its own, for use over a map or a picture. */
  floating?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  color = 'accent',
  floating,
  ...rest
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      {...rest}
      aria-label={label}
      style={[
        styles.iconButton,
        floating && [styles.floating, { backgroundColor: colors.surface }],
      ]}
    >
      <Icon of={icon} color={rest.disabled ? 'separator' : color} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.group,
  },
  main: { minHeight: size.mainButton, paddingHorizontal: space.xl },
  tight: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  iconButton: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { boxShadow: '0 1px 6px #00000040' },
});

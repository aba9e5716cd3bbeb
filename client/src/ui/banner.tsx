import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDescribeError } from '@/i18n/describe-error';
import { Icon } from './icon';
import { type Action, Tappable } from './tappable';
import { Text } from './text';
import { useColors } from './theme';
import { radius, size, space, type Tone, tones } from './tokens';
import { useAnnounce } from './use-announce';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  valid: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is announced as it appears. */
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action & { label: string };
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { color, ground } = tones[tone];
  useAnnounce(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[ground] }]}
    >
      <Icon of={icon} color={color} size={20} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="secondary" color="text" bold>
            {title}
          </Text>
        )}
        <Text variant="secondary" color="text">
          {message}
        </Text>
        {action && (
          <Tappable
            href={action.href}
            replace={action.replace}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="secondary" color="accent" bold>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

/** Says why an action failed, and nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const describeError = useDescribeError();
  return error ? <Banner tone="danger" message={describeError(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.group,
  },
  words: { flex: 1 },
  action: { minHeight: size.control, justifyContent: 'center', marginBottom: -space.md },
});

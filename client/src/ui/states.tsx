import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { VStack } from './layout';
import { Text } from './text';
import { themedStyles, useColors } from './theme';
import { radius, space } from './tokens';

export function Loading(): ReactNode {
  const t = useWords('ui');
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.secondaryText} />
    </View>
  );
}

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** What to do next. */
  action?: ButtonProps;
}

export function Empty({ icon, title, message, action }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon of={icon} size={34} strokeWidth={1.5} />
      </View>
      <VStack gap="xs" style={styles.words}>
        <Text variant="title" heading={2} centered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" centered>
            {message}
          </Text>
        )}
      </VStack>
      {action && <Button variant="tinted" {...action} />}
    </View>
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useWords('ui');
  const describeError = useDescribeError();
  const isOffline = error instanceof Unreachable;
  return (
    <Empty
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'offline' : 'failed')}
      message={describeError(error)}
      action={{ label: t('tryAgain'), onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  children: (data: Data) => ReactNode;
}

/** Shows loading, offline or failure with a retry until there is data. Stale data stays, marked. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const t = useWords('ui');
  const describeError = useDescribeError();
  const retry = { label: t('tryAgain'), onPress: () => void query.refetch() };
  const hasFailed = Boolean(query.error) && !query.isFetching;

  if (query.data !== undefined) {
    return (
      <>
        {hasFailed && <Banner tone="warning" message={describeError(query.error)} action={retry} />}
        {children(query.data)}
      </>
    );
  }
  return hasFailed ? <Failure error={query.error} onRetry={retry.onPress} /> : <Loading />;
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: { padding: 20, borderRadius: radius.pill, backgroundColor: colors.fill },
  words: { width: '100%', maxWidth: 420 },
}));

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useSyncStatus } from '@/data/sync-status';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Icon } from '@/ui/icon';
import { HStack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

/** Grey, not amber: being offline is ordinary at the water. */
export function OfflineBanner(): ReactNode {
  const t = useWords('shell');
  const format = useFormat();
  const styles = useStyles();
  const { isOnline, lastSyncedAt } = useSyncStatus();
  if (isOnline) return null;
  return (
    <HStack role="status" justify="center" style={styles.banner}>
      <Icon of={WifiOff} size={16} />
      <Text variant="caption" maxScale={1.5} tabular style={styles.words}>
        {lastSyncedAt ? t('offlineSince', { time: format.dateTime(lastSyncedAt) }) : t('offline')}
      </Text>
    </HStack>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.fill },
  words: { flexShrink: 1 },
}));

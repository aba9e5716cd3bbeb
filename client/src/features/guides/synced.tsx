import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';
import { syncNow, useSyncStatus } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Empty, Failure, Loading } from '@/ui/states';

/**
 * Shows `children` only once the whole catalogue has arrived, so that an empty list really means
 * that there is none.
 */
export function WhenSynced({
  isRead,
  children,
}: {
  isRead: boolean;
  children: ReactNode;
}): ReactNode {
  const { isFirstSyncPending, error } = useSyncStatus();
  if (isFirstSyncPending && error) return <Failure error={error} onRetry={() => void syncNow()} />;
  return isFirstSyncPending || !isRead ? <Loading /> : children;
}

/** Stands in for a guide that the device does not hold, or not yet. */
export function MissingGuideScreen({ isRead }: { isRead: boolean }): ReactNode {
  const t = useWords('guides');
  return (
    <Screen compact title={t('tabs.guides')} backTo="/guides">
      <WhenSynced isRead={isRead}>
        <Empty
          icon={BookX}
          title={t('gone')}
          action={{ label: t('toGuides'), href: '/guides', replace: true }}
        />
      </WhenSynced>
    </Screen>
  );
}

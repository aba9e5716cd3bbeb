import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactNode, useState } from 'react';
import { syncNow, useSyncStatus } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import type { Fix } from '@/platform/location';
import { Banner } from '@/ui/banner';

interface MapNoticeProps {
  /** Undefined while the store is read. */
  areaCount: number | undefined;
  location: Fix['status'];
  /** The user has asked where they are. */
  hasAsked: boolean;
}

/** Says why the map has no pins or no location dot. */
export function MapNotice({ areaCount, location, hasAsked }: MapNoticeProps): ReactNode {
  const t = useWords('map');
  const { isFirstSyncPending, isOnline, error } = useSyncStatus();
  const [isDismissed, setIsDismissed] = useState(false);

  if (areaCount === 0) {
    if (!isFirstSyncPending) return <Banner message={t('noWaters')} />;
    if (isOnline && !error) return <Banner message={t('loading')} />;
    return (
      <Banner
        tone="warning"
        message={t('notFetched')}
        action={{ label: t('tryAgain'), onPress: () => void syncNow() }}
      />
    );
  }
  if (location === 'denied' && !isDismissed)
    return (
      <Banner
        icon={LocateOff}
        message={t('denied')}
        action={{ label: t('dismiss'), onPress: () => setIsDismissed(true) }}
      />
    );
  if (location === 'locating' && hasAsked) return <Banner message={t('locating')} />;
  if (location === 'unavailable' && hasAsked)
    return <Banner tone="warning" message={t('noSignal')} />;
  return null;
}

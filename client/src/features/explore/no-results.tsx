import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import Waves from 'lucide-react-native/icons/waves';
import type { ReactNode } from 'react';
import { syncNow, useSyncStatus } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { Empty, Failure, Loading } from '@/ui/states';
import { useFavouriteIds } from './favourites';

interface NoResultsProps {
  hasAreas: boolean;
  onlyFavourites: boolean;
  onShowAll: () => void;
}

/** Says why the list is empty, and what to do about it. */
export function NoResults({ hasAreas, onlyFavourites, onShowAll }: NoResultsProps): ReactNode {
  const t = useWords('explore');
  const { isFirstSyncPending, error } = useSyncStatus();
  const hasFavourites = useFavouriteIds().length > 0;
  const retry = (): void => void syncNow();
  const showAll = { label: t('showAll'), onPress: onShowAll };

  if (isFirstSyncPending) return error ? <Failure error={error} onRetry={retry} /> : <Loading />;
  if (!hasAreas) {
    const action = { label: t('checkAgain'), onPress: retry };
    return <Empty icon={Waves} title={t('noAreas')} message={t('noAreasHint')} action={action} />;
  }
  return onlyFavourites && !hasFavourites ? (
    <Empty
      icon={Heart}
      title={t('noFavourites')}
      message={t('noFavouritesHint')}
      action={showAll}
    />
  ) : (
    <Empty icon={SearchX} title={t('noMatches')} message={t('noMatchesHint')} action={showAll} />
  );
}

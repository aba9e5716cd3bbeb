import { Refusal } from '@fishing-permits/domain/api/refusal';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useArea } from '@/data/catalogue';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Empty, Failure, Loading } from '@/ui/states';
import { AreaView } from './area-view';

export function AreaScreen(): ReactNode {
  const t = useWords('area');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { area, error, retry } = useArea(id);
  if (area) return <AreaView key={area.id} area={area} />;

  return (
    <Screen title={t('area')} compact backTo="/">
      {error ? <NoArea error={error} onRetry={retry} /> : <Loading />}
    </Screen>
  );
}

function NoArea({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useWords('area');
  // A shared link that was cut short holds no valid id.
  const isGone = error instanceof Refusal && ['not_found', 'invalid_input'].includes(error.code);
  if (!isGone) return <Failure error={error} onRetry={onRetry} />;
  return (
    <Empty
      icon={SearchX}
      title={t('gone')}
      message={t('goneHint')}
      action={{ label: t('explore'), href: '/', replace: true }}
    />
  );
}

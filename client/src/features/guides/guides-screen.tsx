import { type ReactNode, useState } from 'react';
import { syncNow } from '@/data/sync-status';
import { useStrings } from '@/i18n/use-strings';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { ArticleList, SpeciesList } from './guide-lists';
import { strings } from './strings';

const VIEWS = ['species', 'articles'] as const;

export function GuidesScreen(): ReactNode {
  const t = useStrings(strings);
  const [view, setView] = useState<(typeof VIEWS)[number]>('species');
  const options = VIEWS.map((value) => ({ value, label: t(value) }));
  return (
    <Screen tab title={t('title')} width="page" onRefresh={syncNow}>
      <VStack>
        <SegmentedControl label={t('title')} options={options} value={view} onChange={setView} />
        {view === 'species' ? <SpeciesList /> : <ArticleList />}
      </VStack>
      <Text variant="caption">{t('disclosure')}</Text>
    </Screen>
  );
}

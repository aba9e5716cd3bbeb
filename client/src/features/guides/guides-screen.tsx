import { type ReactNode, useState } from 'react';
import { syncNow } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { ArticleList, SpeciesList } from './guide-lists';

const VIEWS = ['species', 'articles'] as const;

export function GuidesScreen(): ReactNode {
  const t = useWords('guides');
  const [view, setView] = useState<(typeof VIEWS)[number]>('species');
  const options = VIEWS.map((value) => ({ value, label: t(`guideViews.${value}`) }));
  return (
    <Screen tab title={t('tabs.guides')} width="page" onRefresh={syncNow}>
      <VStack>
        <SegmentedControl
          label={t('tabs.guides')}
          options={options}
          value={view}
          onChange={setView}
        />
        {view === 'species' ? <SpeciesList /> : <ArticleList />}
      </VStack>
      <Text variant="caption">{t('disclosure')}</Text>
    </Screen>
  );
}

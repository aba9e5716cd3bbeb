import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { syncNow } from '@/data/sync-status';
import { RequireOperator } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { ArticleList, SpeciesList } from '../guide-lists';

export function EditSpeciesListScreen(): ReactNode {
  const t = useWords('guideEditor');
  return (
    <RequireOperator>
      <Screen title={t('editSpecies')} backTo="/operator" width="page" onRefresh={syncNow}>
        <SpeciesList path="/operator/species" />
      </Screen>
    </RequireOperator>
  );
}

export function EditArticleListScreen(): ReactNode {
  const t = useWords('guideEditor');
  const write = (): void => router.push(`/operator/articles/${randomUUID()}`);
  return (
    <RequireOperator>
      <Screen
        title={t('editArticles')}
        backTo="/operator"
        width="page"
        onRefresh={syncNow}
        actions={<Button label={t('newArticle')} icon={Plus} onPress={write} />}
      >
        <ArticleList path="/operator/articles" />
      </Screen>
    </RequireOperator>
  );
}

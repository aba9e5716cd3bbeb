import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useArticles, useSpecies } from '@/data/catalogue';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { VStack } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Empty } from '@/ui/states';
import { findArticles, findSpecies } from './find-guides';
import { ArticleGrid, SpeciesGrid } from './guide-cards';
import { WhenSynced } from './synced';

interface SearchableProps<Guide> {
  label: string;
  guides: Guide[] | undefined;
  find: (guides: Guide[], query: string) => Guide[];
  children: (found: Guide[]) => ReactNode;
}

function Searchable<Guide>({ label, guides, find, children }: SearchableProps<Guide>): ReactNode {
  const t = useWords('guides');
  const [query, setQuery] = useState('');
  const found = find(guides ?? [], query);
  const showAll = { label: t('showAll'), onPress: () => setQuery('') };
  return (
    <VStack gap="lg">
      <SearchField label={label} value={query} onChange={setQuery} />
      {found.length > 0 ? (
        children(found)
      ) : (
        <WhenSynced isRead={guides !== undefined}>
          {query ? (
            <Empty
              icon={SearchX}
              title={t('noMatches')}
              message={t('noMatchesHint')}
              action={showAll}
            />
          ) : (
            <Empty icon={BookOpen} title={t('noArticles')} />
          )}
        </WhenSynced>
      )}
    </VStack>
  );
}

export function SpeciesList({ path }: { path?: string }): ReactNode {
  const t = useWords('guides');
  const language = useLanguage();
  return (
    <Searchable
      label={t('searchSpecies')}
      guides={useSpecies()}
      find={(all, query) => findSpecies(all, language, query)}
    >
      {(found) => <SpeciesGrid species={found} path={path} />}
    </Searchable>
  );
}

export function ArticleList({ path }: { path?: string }): ReactNode {
  const t = useWords('guides');
  const language = useLanguage();
  return (
    <Searchable
      label={t('searchArticles')}
      guides={useArticles()}
      find={(all, query) => findArticles(all, language, query)}
    >
      {(found) => <ArticleGrid articles={found} path={path} />}
    </Searchable>
  );
}

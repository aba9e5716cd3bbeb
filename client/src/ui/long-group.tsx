/** Groups that may hold too many rows to draw at once. */
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { Group } from './group';
import { Row } from './row';
import { QueryState } from './states';

const STEP = 50;

interface LongGroupProps<Item> {
  title?: string;
  items: readonly Item[];
  empty?: ReactNode;
  children: (item: Item) => ReactNode;
}

/** For rows that are on the device. */
export function LongGroup<Item>({
  title,
  items,
  empty,
  children,
}: LongGroupProps<Item>): ReactNode {
  const t = useWords('ui');
  const [limit, setLimit] = useState(STEP);
  if (items.length === 0) return empty;
  return (
    <Group title={title}>
      {items.slice(0, limit).map((item) => children(item))}
      {items.length > limit && (
        <Row color="accent" title={t('showMore')} onPress={() => setLimit(limit + STEP)} />
      )}
    </Group>
  );
}

interface PagedGroupProps<Page> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  empty: ReactNode;
  children: (page: Page) => ReactNode[];
}

/** For rows that the server gives a page at a time. */
export function PagedGroup<Page>({ query, empty, children }: PagedGroupProps<Page>): ReactNode {
  const t = useWords('ui');
  return (
    <QueryState query={query}>
      {({ pages }) => {
        const rows = pages.flatMap((page) => children(page));
        if (rows.length === 0) return empty;
        return (
          <Group>
            {rows}
            {query.hasNextPage && (
              <Row
                color="accent"
                title={t('showMore')}
                disabled={query.isFetching}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </Group>
        );
      }}
    </QueryState>
  );
}

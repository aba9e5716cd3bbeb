import type { DocumentKind } from '@fishing-permits/domain/documents';
import type { Area, AreaSummary } from '@fishing-permits/domain/schemas/area';
import type { Article, Species } from '@fishing-permits/domain/schemas/guides';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Feed } from './entries.ts';
import { upgrading } from '../../db/upgrading.ts';

interface Documents {
  catalogue:
    | { kind: 'area'; document: AreaSummary | null }
    | { kind: 'species'; document: Species | null }
    | { kind: 'article'; document: Article | null };
  area_details: { kind: 'area'; document: Area | null };
}

type StoredEntry<F extends Feed> = Documents[F] & { id: string; counter: number };

function documentKind(feed: Feed, kind: unknown): DocumentKind {
  if (kind === 'species' || kind === 'article') return kind;
  return feed === 'catalogue' ? 'areaSummary' : 'area';
}

export function selectEntries<F extends Feed>(
  db: Db,
  feed: F,
): SelectQueryBuilder<Tables, 'catalogueEntries', StoredEntry<F>> {
  return db
    .selectFrom('catalogueEntries')
    .select(['id', 'kind', 'counter', 'document', 'version'])
    .where('feed', '=', feed)
    .withPlugin(upgrading('document', ({ kind }) => documentKind(feed, kind)))
    .$castTo<StoredEntry<F>>();
}

export function sortByKind(entries: StoredEntry<'catalogue'>[]): {
  areas: AreaSummary[];
  species: Species[];
  articles: Article[];
} {
  return {
    areas: entries.flatMap(({ kind, document }) => (kind === 'area' && document ? document : [])),
    species: entries.flatMap(({ kind, document }) =>
      kind === 'species' && document ? document : [],
    ),
    articles: entries.flatMap(({ kind, document }) =>
      kind === 'article' && document ? document : [],
    ),
  };
}

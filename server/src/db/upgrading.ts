import { type DocumentKind, upToDate } from '@fishing-permits/domain/documents';
import type { KyselyPlugin, UnknownRow } from 'kysely';

/**
 * For `withPlugin`: brings the stored document in each row's `column` up to date. The query also
 * selects the document's `version`, which the rows then leave out.
 */
export function upgrading(column: string, kindOf: (row: UnknownRow) => DocumentKind): KyselyPlugin {
  const upgrade = ({ version, ...row }: UnknownRow): UnknownRow =>
    row[column] ? { ...row, [column]: upToDate(kindOf(row), row[column], Number(version)) } : row;
  return {
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => ({ ...result, rows: result.rows.map(upgrade) }),
  };
}

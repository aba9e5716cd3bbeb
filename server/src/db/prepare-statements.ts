import type pg from 'pg';

/** Bounds what each connection keeps. Lists and bulk inserts would otherwise add statements for ever. */
const MAX = { statements: 500, parameters: 32 };

/** As Kysely writes it. Prepared, it would fail once a newer instance has added a column. */
const ALL_COLUMNS = /(?:select |returning |, |\.)\*/;

/** Marks a statement whose best plan depends on its values, such as on a seller's size. */
export const PLAN_EACH_TIME = '/* plan each time */';

const names = new Map<string, string>();

function nameOf(text: string, values: unknown[]): string | undefined {
  if (names.has(text)) return names.get(text);
  if (text.includes(PLAN_EACH_TIME)) return undefined;
  const isWorthIt = values.length > 0 && values.length <= MAX.parameters && !ALL_COLUMNS.test(text);
  if (isWorthIt && names.size < MAX.statements) names.set(text, `s${names.size}`);
  return names.get(text);
}

/** Has Postgres parse and plan each statement once for this connection, and not at every call. */
export function prepareStatements(client: pg.PoolClient): void {
  const query = client.query.bind(client);
  // Kysely calls only this form of `query`.
  Object.assign(client, {
    query: (text: string, values: unknown[] = []) =>
      query({ name: nameOf(text, values), text, values }),
  });
}

/** A collection is a table of JSON documents, with an expression index for each of its indexes. */

export interface TableLayout {
  table: string;
  primaryPath: string;
  indexes: string[][];
}

export interface Statement {
  sql: string;
  params: (string | number)[];
}

const COMPARISONS = new Map([
  ['$eq', '='],
  ['$gt', '>'],
  ['$gte', '>='],
  ['$lt', '<'],
  ['$lte', '<='],
]);

function column({ primaryPath }: TableLayout, field: string): string {
  return field === primaryPath ? 'id' : `data ->> '$.${field}'`;
}

export function createTableSql(layout: TableLayout): string {
  const { table, indexes } = layout;
  return [
    `CREATE TABLE IF NOT EXISTS "${table}" (id TEXT PRIMARY KEY, data TEXT NOT NULL)`,
    ...indexes.map((fields) => {
      const columns = fields.map((field) => column(layout, field)).join(', ');
      return `CREATE INDEX IF NOT EXISTS "${table} by ${fields.join()}" ON "${table}" (${columns})`;
    }),
  ].join(';\n');
}

/** Narrows by the selector's comparisons on indexed fields. It may give more rows than match. */
export function selectCandidates(layout: TableLayout, selector: object): Statement {
  const indexedFields = new Set(layout.indexes.flat());
  const conditions = ['TRUE'];
  const params: Statement['params'] = [];

  for (const [field, matcher] of Object.entries(selector)) {
    if (!indexedFields.has(field)) continue;
    for (const [operator, operand] of Object.entries<unknown>(matcher)) {
      const comparison = COMPARISONS.get(operator);
      const value = typeof operand === 'boolean' ? Number(operand) : operand;
      if (comparison && (typeof value === 'string' || typeof value === 'number')) {
        conditions.push(`${column(layout, field)} ${comparison} ?`);
        params.push(value);
      }
    }
  }
  return { sql: `SELECT data FROM "${layout.table}" WHERE ${conditions.join(' AND ')}`, params };
}

export function selectByIds({ table }: TableLayout, ids: string[]): Statement {
  return {
    sql: `SELECT data FROM "${table}" WHERE id IN (SELECT value FROM json_each(?))`,
    params: [JSON.stringify(ids)],
  };
}

/** One statement for the whole batch: atomic, and a single call into native code. */
export function replaceAll({ table, primaryPath }: TableLayout, documents: object[]): Statement {
  return {
    sql: `REPLACE INTO "${table}" SELECT value ->> '$.${primaryPath}', value FROM json_each(?)`,
    params: [JSON.stringify(documents)],
  };
}

export function purgeDeleted({ table }: TableLayout, writtenBefore: number): Statement {
  return {
    sql: `DELETE FROM "${table}" WHERE data ->> '$._deleted' = 1 AND data ->> '$._meta.lwt' < ?`,
    params: [writtenBefore],
  };
}

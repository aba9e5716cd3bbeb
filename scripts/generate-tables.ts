/**
 * Writes `server/src/db/tables.ts` from a database that the migrations have made.
 * With `--check` it writes nothing, and fails if the file is out of date.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { format, resolveConfig } from 'prettier';
import { openPglite } from '../server/src/db/database.ts';
import { migrate } from '../server/src/db/migrate.ts';

const OUTPUT = 'server/src/db/tables.ts';
const contents = readFileSync('server/src/db/column-contents.ts', 'utf8');

const HEADER = `// Generated from the migrations by \`npm run tables\`. Do not edit.
/* oxlint-disable max-lines */
import type { Generated, GeneratedAlways } from 'kysely';
import type { ColumnContents } from './column-contents.ts';
import type { Json, Timestamp, WithDefault } from './columns.ts';
`;

const TYPES: Record<string, string> = {
  bool: 'boolean',
  date: 'string',
  float8: 'number',
  int4: 'number',
  int8: 'number',
  text: 'string',
  timestamptz: 'Timestamp',
  uuid: 'string',
  _text: 'string[]',
  _uuid: 'string[]',
};

interface Column {
  table: string;
  name: string;
  type: string;
  isNullable: boolean;
  hasDefault: boolean;
  isComputed: boolean;
  /** What a constraint such as `check (kind in ('a', 'b'))` allows, as Postgres prints it. */
  allowed: string | null;
}

const COLUMNS = sql<Column>`
  select c.table_name as "table", c.column_name as name, udt_name as type,
    is_nullable = 'YES' as is_nullable, column_default is not null as has_default,
    'ALWAYS' in (is_generated, identity_generation) is true as is_computed,
    (select max(substring(pg_get_constraintdef(oid)
       from '^CHECK \\(\\("?' || c.column_name || '"? = ANY \\(ARRAY\\[(.*)\\]\\)\\)\\)$'))
     from pg_constraint where conrelid = c.table_name::regclass) as allowed
  from information_schema.columns c
  where table_schema = 'public' and c.table_name not like 'kysely%'
  order by 1, ordinal_position`;

const camelCase = (name: string): string =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

function valueType({ table, name, type, allowed }: Column): string {
  const key = `'${camelCase(table)}.${camelCase(name)}'`;
  if (type === 'jsonb') return `Json<ColumnContents[${key}]>`;
  if (contents.includes(key)) return `ColumnContents[${key}]`;
  if (allowed) return allowed.replaceAll('::text', '').replaceAll(',', ' |');
  if (!TYPES[type]) throw new Error(`Add ${type} to TYPES, for ${key}`);
  return TYPES[type];
}

function columnType(column: Column): string {
  const value = valueType(column) + (column.isNullable ? ' | null' : '');
  if (column.isComputed) return `GeneratedAlways<${value}>`;
  if (!column.hasDefault || column.isNullable) return value;
  return /^(Json|Timestamp)/.test(value) ? `WithDefault<${value}>` : `Generated<${value}>`;
}

await using db = (await openPglite('memory://')).db;
await migrate(db);
const tables = Map.groupBy((await COLUMNS.execute(db)).rows, ({ table }) => camelCase(table));
const declarations = [...tables].map(
  ([table, columns]) =>
    `${table}: {\n${columns.map((each) => `${camelCase(each.name)}: ${columnType(each)}`).join(';')}}`,
);
const source = await format(`${HEADER}\nexport interface Tables {${declarations.join(';')}}`, {
  ...(await resolveConfig(OUTPUT)),
  filepath: OUTPUT,
});

if (!process.argv.includes('--check')) writeFileSync(OUTPUT, source);
else if (readFileSync(OUTPUT, 'utf8') !== source) {
  throw new Error(`${OUTPUT} does not match the migrations. Run \`npm run tables\`.`);
}

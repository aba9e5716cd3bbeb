import {
  type ColumnType,
  type InsertType,
  type RawBuilder,
  type SelectType,
  sql,
  type UpdateType,
} from 'kysely';

interface Serialized<Value> {
  serialized: Value;
}

/** Written through `json()`, because the drivers would send a bare array as a Postgres array. */
export type Json<Value> = ColumnType<Value, Serialized<Value>, Serialized<Value>>;

/** Read as an ISO string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** Kysely's `Generated`, for a column whose types for reading and writing differ. */
export type WithDefault<Column> = ColumnType<
  SelectType<Column>,
  InsertType<Column> | undefined,
  UpdateType<Column>
>;

export function json<Value>(value: Value): RawBuilder<Serialized<Value>> {
  return sql`${JSON.stringify(value)}::text::jsonb`;
}

export function nullableJson<Value>(value: Value | null): RawBuilder<Serialized<Value>> | null {
  return value === null ? null : json(value);
}

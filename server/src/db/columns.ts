import { type ColumnType, type RawBuilder, sql } from 'kysely';

interface Serialized<Value> {
  serialized: Value;
}

/** Written through `json()`, because the drivers would send a bare array as a Postgres array. */
export type Json<Value> = ColumnType<Value, Serialized<Value>, Serialized<Value>>;
export type JsonWithDefault<Value> = ColumnType<
  Value,
  Serialized<Value> | undefined,
  Serialized<Value>
>;
export type NullableJson<Value> = ColumnType<
  Value | null,
  Serialized<Value> | null | undefined,
  Serialized<Value> | null
>;

/** Read as an ISO string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
export type TimestampWithDefault = ColumnType<string, Date | string | undefined, Date | string>;

export function json<Value>(value: Value): RawBuilder<Serialized<Value>> {
  return sql`${JSON.stringify(value)}::text::jsonb`;
}

export function nullableJson<Value>(value: Value | null): RawBuilder<Serialized<Value>> | null {
  return value === null ? null : json(value);
}

import type { AnyObjectSchema } from 'yup';

/** The fields of `record` that `schema` declares, in the schema's order. */
export function pickFields<Schema extends AnyObjectSchema, Source extends object>(
  schema: Schema,
  record: Source,
): Pick<Source, keyof Source & keyof Schema['fields']> {
  const picked = Object.keys(schema.fields).map((field) => [field, Reflect.get(record, field)]);
  return Object.fromEntries(picked);
}

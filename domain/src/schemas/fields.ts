/** The building blocks of every schema. A form translates a refusal by the name of the failed test. */
import {
  array,
  type ArraySchema,
  boolean,
  type InferType,
  type ISchema,
  number,
  object,
  type ObjectSchema,
  type Schema,
  string,
  type StringSchema,
} from 'yup';
import { LANGUAGES, type Translations, translationsFrom } from '../languages.ts';
import { asciiEmail, normalizeEmail } from '../email-address.ts';
import { isDay } from '../swedish-time.ts';

export const LIMITS = { name: 100, line: 300, text: 20_000, password: 200 };

function tidyLine(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value
    .normalize('NFC')
    .replace(/[\u200b\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Line breaks become `\n`. Other control characters go, since Postgres refuses a NUL. */
function tidyText(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value
    .normalize('NFC')
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
}

/** yup's own `lowercase()` and `trim()` throw a TypeError on what is not text. */
function lowerCase(value: unknown): unknown {
  return typeof value === 'string' ? value.toLowerCase() : value;
}

export function emptyAsNull(value: unknown, original: unknown): unknown {
  return tidyLine(original) === '' ? null : value;
}

// Values that a program makes.
export const id = string()
  .transform(lowerCase)
  .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
  .required();
export const plain = string().defined();
export const flag = boolean().required();
export const integer = number().integer().required();
export const count = integer.min(0).max(Number.MAX_SAFE_INTEGER);
export const language = string().oneOf(LANGUAGES).required();
export const latitude = number().min(-90).max(90).required();
export const longitude = number().min(-180).max(180).required();
export const point = object({ lat: latitude, lon: longitude }).required();
export type Point = InferType<typeof point>;

export const day = string()
  .required()
  .test({
    name: 'day',
    message: '${path} must be a date as YYYY-MM-DD',
    skipAbsent: true,
    test: isDay,
  })
  .meta({ format: 'date' });

export const timestamp = string()
  .required()
  .test({
    name: 'timestamp',
    message: '${path} must be an ISO timestamp',
    skipAbsent: true,
    test: (value) =>
      /^.{10}T[\d:.]{8,18}(Z|[+-](0\d|1[0-4]):\d\d)$/.test(value) &&
      isDay(value.slice(0, 10)) &&
      !Number.isNaN(Date.parse(value)),
  })
  .meta({ format: 'date-time' });

// Values that a person types.
export const line = string().transform(tidyLine).max(LIMITS.line).required();
export const name = line.max(LIMITS.name);
export const optionalLine = line.transform(emptyAsNull).nullable().default(null);
export const text = string().transform(tidyText).max(LIMITS.text).defined();

const asciiAddress = string().max(254).email();
export const email = line
  .transform((value: unknown) => (typeof value === 'string' ? normalizeEmail(value) : value))
  .max(254)
  .test({
    name: 'email',
    message: '${path} must be a valid email',
    skipAbsent: true,
    test: (value) => asciiAddress.isValidSync(asciiEmail(value)),
  });

export const phone = string()
  .transform((value: unknown) =>
    typeof value === 'string'
      ? value
          .replace(/[\s./\-\u2010-\u2015\p{Cf}]/gu, '')
          .replace(/^00/, '+')
          .replace(/^(\+\d+)\(0\)/, '$1')
          .replace(/[()]/g, '') || null
      : value,
  )
  .matches(/^\+?\d{6,15}$/, { name: 'phone', message: '${path} must be a phone number' })
  .nullable()
  .default(null);

export function oneOf<const Value extends string>(values: readonly Value[]): StringSchema<Value> {
  return string<Value>().oneOf(values).required();
}

export function listOf<Item>(item: ISchema<Item>): ArraySchema<Item[], object> {
  return array(item).required();
}

/** A record's Swedish `fields` in the other languages, each of them optional. */
export function translationsOf<Field extends string>(
  fields: Record<Field, StringSchema<string | null | undefined, object, unknown, '' | 'd'>>,
): Schema<Translations<Field>, object, object, 'd'> {
  const optionalFields = Object.entries<(typeof fields)[Field]>(fields).map(
    ([field, schema]) =>
      [
        field,
        schema
          .notRequired()
          .default(undefined)
          .transform((value: unknown) => value || undefined),
      ] as const,
  );
  const inOneLanguage = object(Object.fromEntries(optionalFields)).default(undefined).optional();
  const schema: ObjectSchema<object, object, object, 'd'> = object(
    translationsFrom(() => inOneLanguage),
  ).default({});
  return schema;
}

import type { SchemaDescription, SchemaFieldDescription, SchemaObjectDescription } from 'yup';

type JsonSchema = Record<string, unknown>;

const BOUNDS: Record<string, Record<string, string>> = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum', more: 'exclusiveMinimum' },
  array: { min: 'minItems', max: 'maxItems' },
};

function rulesOf({ type, tests, oneOf, nullable, meta }: SchemaDescription): JsonSchema {
  const rules: JsonSchema = { ...meta };
  for (const [name, value] of tests.flatMap(({ params }) => Object.entries(params ?? {}))) {
    const keyword = BOUNDS[type]?.[name];
    if (keyword) rules[keyword] = value;
    if (value instanceof RegExp) rules.pattern = value.source;
  }
  if (oneOf.length > 0) rules.enum = nullable ? [...oneOf, null] : oneOf;
  return rules;
}

function propertiesOf({ fields }: SchemaObjectDescription): JsonSchema {
  const entries = Object.entries(fields);
  const required = entries.filter(
    ([, field]) =>
      'optional' in field &&
      !field.optional &&
      (field.default === undefined || field.type === 'object'),
  );
  return {
    properties: Object.fromEntries(entries.map(([name, field]) => [name, toJsonSchema(field)])),
    required: required.map(([name]) => name),
  };
}

/** A yup schema's description as JSON Schema, for the OpenAPI document and for shaping replies. */
export function toJsonSchema(description: SchemaFieldDescription): JsonSchema {
  if (!('tests' in description) || description.type === 'mixed') return {};
  const type = description.tests.some(({ name }) => name === 'integer')
    ? 'integer'
    : description.type;
  const itemType = 'innerType' in description ? description.innerType : undefined;
  return {
    type: description.nullable ? [type, 'null'] : type,
    ...rulesOf(description),
    ...('fields' in description && propertiesOf(description)),
    ...(itemType && !Array.isArray(itemType) && { items: toJsonSchema(itemType) }),
  };
}

import { Refusal } from '@fishing-permits/domain/api/refusal';
import { type AnySchema, ValidationError } from 'yup';

const MAX_DEPTH = 12;

function refuse(field: string, message: string): never {
  throw new Refusal('invalid_input', {
    field,
    message: `${field} ${message}`,
    reason: 'typeError',
  });
}

/** Refuses what Postgres cannot store, and drops keys such as `constructor`, which yup trips over. */
function sanitized(value: unknown, path: string, depth: number): unknown {
  if (depth > MAX_DEPTH) refuse(path, 'is nested too deeply');
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    refuse(path, 'holds a character that is not text');
  }
  if (Array.isArray(value))
    return value.map((item, index) => sanitized(item, `${path}[${index}]`, depth + 1));
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).filter(([key]) => !(key in Object.prototype));
  return Object.fromEntries(
    entries.map(([key, item]) => [key, sanitized(item, path ? `${path}.${key}` : key, depth + 1)]),
  );
}

export function parseJson(body: unknown): unknown {
  if (typeof body !== 'string' || body === '') return {};
  try {
    return JSON.parse(body);
  } catch {
    return refuse('body', 'is not valid JSON');
  }
}

/** The input as its schema casts it, without unknown keys. A refusal names the field. */
export function checkInput(schema: AnySchema, input: unknown): unknown {
  if (typeof input !== 'object' || input === null || Array.isArray(input))
    refuse('body', 'must be an object');
  try {
    return schema.validateSync(sanitized(input, '', 0), {
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Refusal('invalid_input', {
      field: error.path,
      reason: error.type,
      message: error.message.slice(0, 300),
    });
  }
}

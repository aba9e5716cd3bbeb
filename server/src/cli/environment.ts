import { type AnyObjectSchema, type InferType, number, object, string, ValidationError } from 'yup';
import { StartupError } from '../startup-error.ts';

export const webAddress = string().test({
  message: '${path} must be an http or https address',
  skipAbsent: true,
  test: (value = '') => /^https?:$/.test(URL.parse(value)?.protocol ?? ''),
});

/** What both modes read. `docs/operations.md` explains each. */
export const commonEnvironment = object({
  HOST: string().default('127.0.0.1'),
  PORT: number().typeError('PORT must be a number').integer().min(0).max(65_535).default(8080),
  PUBLIC_URL: webAddress,
  DATA_DIR: string().default('data'),
  DATABASE_URL: string().matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  MAP_STYLE_URL: webAddress.default('https://tiles.openfreemap.org/styles/liberty'),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']),
});

/** Lists everything that is wrong at once. An empty variable counts as unset. */
export function readEnvironment<Schema extends AnyObjectSchema>(schema: Schema): InferType<Schema> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  try {
    return schema.validateSync(given, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new StartupError(['The configuration needs mending:', ...error.errors].join('\n  - '));
  }
}

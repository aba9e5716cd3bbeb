import ipaddr from 'ipaddr.js';
import {
  type AnyObjectSchema,
  array,
  type InferType,
  number,
  object,
  string,
  ValidationError,
} from 'yup';
import type { Settings } from '../context.ts';
import { StartupError } from '../startup-error.ts';

export const webAddress = string().test({
  message: '${path} must be an http or https address',
  skipAbsent: true,
  test: (value = '') => /^https?:$/.test(URL.parse(value)?.protocol ?? ''),
});

export const isLoopback = (url = ''): boolean =>
  ['127.0.0.1', 'localhost', '[::1]'].includes(URL.parse(url)?.hostname ?? '');

/** Replaces a provider's own address. */
export const standInAddress = webAddress.test({
  message: '${path} is for tests, and must be on loopback',
  skipAbsent: true,
  test: isLoopback,
});

/** Values with commas between them. */
export const list = array(string().required())
  .transform((_value: unknown, text: unknown) =>
    typeof text === 'string' ? text.split(/[\s,]+/).filter(Boolean) : text,
  )
  .default([]);

export const postgresUrl = string().matches(
  /^postgres(ql)?:\/\//,
  'DATABASE_URL must start with postgres://',
);

export const port = number().typeError('${path} must be a number').integer().min(0).max(65_535);

/** What both modes read. `docs/operations.md` explains each. */
export const commonEnvironment = object({
  HOST: string().default('127.0.0.1'),
  PORT: port.default(8080),
  PUBLIC_URL: webAddress,
  DATA_DIR: string().default('data'),
  DATABASE_URL: postgresUrl,
  MAP_STYLE_URL: webAddress.default('https://tiles.openfreemap.org/styles/liberty'),
  MAP_ORIGINS: list.of(webAddress.required()).default([]),
  TRUSTED_PROXIES: list.test({
    message: '${path} must be IP addresses or ranges such as 10.0.0.0/8',
    test: (proxies) => proxies.every((proxy) => ipaddr.isValid(proxy) || ipaddr.isValidCIDR(proxy)),
  }),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']),
});

export function commonSettings(
  env: InferType<typeof commonEnvironment>,
): Omit<Settings, 'mode' | 'rateLimits'> {
  return {
    publicUrl: env.PUBLIC_URL ? new URL(env.PUBLIC_URL).origin : '',
    mapStyleUrl: env.MAP_STYLE_URL,
    mapOrigins: env.MAP_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
  };
}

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

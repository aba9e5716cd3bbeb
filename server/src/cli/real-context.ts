/** The service with its real providers. Nothing here has a default that would be unsafe to keep. */
import { type InferType, number, string } from 'yup';
import type { Context } from '../context.ts';
import { deriveKeys, type Secrets } from '../keys.ts';
import { createLog } from '../log.ts';
import { openContext } from '../open-context.ts';
import { createSmtp } from '../providers/mail/smtp.ts';
import { createStripeGateway } from '../providers/payment/stripe.ts';
import {
  commonSettings,
  isLoopback,
  list,
  port,
  standInAddress,
  webAddress,
} from './environment.ts';
import { optionalEnvironment, openOptionalProviders } from './optional-providers.ts';
import { reachPostgres } from './postgres.ts';
import { openFileStore, storageEnvironment } from './storage.ts';

const MIN_SECRET_LENGTH = 32;
const HOW_TO_GET_SECRETS = '"fishing-permits secrets" prints new ones';

const secrets = list.min(1, `\${path} is missing; ${HOW_TO_GET_SECRETS}`).test({
  message: `\${path} has a secret of under ${MIN_SECRET_LENGTH} characters; ${HOW_TO_GET_SECRETS}`,
  test: (values) => values.every((value) => value.length >= MIN_SECRET_LENGTH),
});
const required = string().required();

export const realEnvironment = storageEnvironment.concat(optionalEnvironment).shape({
  PUBLIC_URL: webAddress.required().test({
    message:
      '${path} must be https, since browsers keep an app offline and open the camera only there',
    skipAbsent: true,
    test: (url) => url.startsWith('https:') || isLoopback(url),
  }),
  SESSION_SECRETS: secrets,
  HMAC_SECRETS: secrets,
  PROOF_SECRETS: secrets.test({
    message: '${path} needs the next key too, which phones must get long before it is used',
    test: (values) => values.length !== 1,
  }),
  SMTP_URL: required.matches(/^smtps?:\/\/./, '${path} must start with smtps:// or smtp://'),
  MAIL_FROM: required.matches(/@/, '${path} must hold an address'),
  STRIPE_SECRET_KEY: required.matches(/^[sr]k_/, '${path} must start with sk_ or rk_'),
  // It is sent to every buyer, so a secret key here would be a disaster.
  STRIPE_PUBLISHABLE_KEY: required.matches(/^pk_/, '${path} must start with pk_'),
  STRIPE_WEBHOOK_SECRET: required.matches(/^whsec_/, '${path} must start with whsec_'),
  STRIPE_API_URL: standInAddress,
  SWISH_NOTICE: string(),
  PLATFORM_FEE_PERCENT: number()
    .typeError('${path} must be a number, such as 2.5')
    .min(0)
    .max(50)
    .default(0),
  PLATFORM_FEE_ORE: number()
    .typeError('${path} must be a number')
    .integer()
    .min(0)
    .max(5000)
    .default(0),
  METRICS_HOST: string().default('127.0.0.1'),
  METRICS_PORT: port,
  RATE_LIMITS: string().oneOf(['on'], '${path} can be turned off only in the demo'),
});

function ring([first = '', ...rest]: string[]): Secrets['session'] {
  return [first, ...rest];
}

export async function openRealContext(env: InferType<typeof realEnvironment>): Promise<Context> {
  const log = createLog(env.LOG_LEVEL ?? 'info');
  const stripe = {
    secretKey: env.STRIPE_SECRET_KEY,
    publishableKey: env.STRIPE_PUBLISHABLE_KEY,
    webhookSecret: env.STRIPE_WEBHOOK_SECRET,
    apiUrl: env.STRIPE_API_URL,
    swishNotice: env.SWISH_NOTICE,
    fee: { percent: env.PLATFORM_FEE_PERCENT, fixedOre: env.PLATFORM_FEE_ORE },
  };
  const optional = openOptionalProviders(env);
  return openContext(await reachPostgres(env.DATABASE_URL, log), {
    ...optional,
    log,
    now: () => new Date(),
    settings: { ...commonSettings(env), mode: 'serve', rateLimits: true },
    keys: deriveKeys({
      session: ring(env.SESSION_SECRETS),
      hmac: ring(env.HMAC_SECRETS),
      proof: ring(env.PROOF_SECRETS),
    }),
    files: await openFileStore(env),
    mail: createSmtp({ url: env.SMTP_URL, from: env.MAIL_FROM }),
    payments: createStripeGateway(stripe, log),
  });
}

/** What needs a contract of the operator's own. Each is off until it is configured. */
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isSupportedCountry } from 'libphonenumber-js/mobile';
import { type InferType, number, object, type StringSchema, string } from 'yup';
import type { Context } from '../context.ts';
import { createElks } from '../providers/sms/46elks.ts';
import { DEFAULT_SMS_LIMITS } from '../providers/sms/sms-provider.ts';
import { createAppleWallet } from '../providers/wallets/apple.ts';
import { createGoogleWallet } from '../providers/wallets/google.ts';
import { list, standInAddress } from './environment.ts';

const readCertificate = (path: string): string =>
  new X509Certificate(readFileSync(path)).toString();
const readKey = (path: string): string =>
  String(createPrivateKey(readFileSync(path)).export({ type: 'pkcs8', format: 'pem' }));

function readServiceAccount(path: string): { email: string; key: string } {
  const { client_email: email, private_key: key } = JSON.parse(readFileSync(path, 'utf8'));
  createPrivateKey(key);
  return { email, key };
}

function fileWith(content: string, read: (path: string) => unknown): StringSchema {
  return string().test({
    message: `\${path} must be the path of a file with ${content}`,
    skipAbsent: true,
    test(path = '') {
      try {
        return Boolean(read(path));
      } catch {
        return false;
      }
    },
  });
}

const GROUPS = [
  ['APPLE_WALLET_CERTIFICATE', 'APPLE_WALLET_KEY', 'APPLE_WALLET_WWDR'],
  ['GOOGLE_WALLET_ISSUER_ID', 'GOOGLE_WALLET_ACCOUNT'],
  ['ELKS_USERNAME', 'ELKS_PASSWORD'],
];

export const optionalEnvironment = object({
  APPLE_WALLET_CERTIFICATE: fileWith('a certificate', readCertificate),
  APPLE_WALLET_KEY: fileWith('an unencrypted private key in PEM', readKey),
  APPLE_WALLET_WWDR: fileWith('a certificate', readCertificate),
  GOOGLE_WALLET_ISSUER_ID: string().matches(/^\d+$/, '${path} must be digits'),
  GOOGLE_WALLET_ACCOUNT: fileWith('a service account’s key in JSON', readServiceAccount),
  ELKS_USERNAME: string(),
  ELKS_PASSWORD: string(),
  ELKS_API_URL: standInAddress,
  SMS_FROM: string()
    .matches(/^[a-z][a-z\d]{2,10}$/i, '${path} must be 3 to 11 letters or digits, a letter first')
    .default('Fiskekort'),
  SMS_COUNTRIES: list.default(DEFAULT_SMS_LIMITS.countries).test({
    message: '${path} must be country codes, such as SE,NO',
    test: (countries) => countries.every((country) => isSupportedCountry(country)),
  }),
  SMS_A_DAY: number()
    .typeError('${path} must be a number')
    .integer()
    .min(1)
    .default(DEFAULT_SMS_LIMITS.mostADay),
}).test('whole-groups', (env, { createError }) => {
  const partial = GROUPS.filter((names) => new Set(names.map((name) => name in env)).size > 1);
  const message = partial.map((names) => `${names.join(', ')} must be set together`).join('; ');
  return partial.length === 0 || createError({ message });
});

export function openOptionalProviders(
  env: InferType<typeof optionalEnvironment>,
): Pick<Context, 'wallets' | 'sms'> {
  const optional: Pick<Context, 'wallets' | 'sms'> = { wallets: {} };
  if (env.APPLE_WALLET_CERTIFICATE && env.APPLE_WALLET_KEY && env.APPLE_WALLET_WWDR) {
    optional.wallets.apple = createAppleWallet({
      certificate: readCertificate(env.APPLE_WALLET_CERTIFICATE),
      key: readKey(env.APPLE_WALLET_KEY),
      issuer: readCertificate(env.APPLE_WALLET_WWDR),
    });
  }
  if (env.GOOGLE_WALLET_ISSUER_ID && env.GOOGLE_WALLET_ACCOUNT) {
    const account = readServiceAccount(env.GOOGLE_WALLET_ACCOUNT);
    optional.wallets.google = createGoogleWallet({
      issuerId: env.GOOGLE_WALLET_ISSUER_ID,
      ...account,
    });
  }
  if (env.ELKS_USERNAME && env.ELKS_PASSWORD) {
    const provider = createElks({
      username: env.ELKS_USERNAME,
      password: env.ELKS_PASSWORD,
      from: env.SMS_FROM,
      apiUrl: env.ELKS_API_URL,
    });
    optional.sms = { provider, countries: env.SMS_COUNTRIES, mostADay: env.SMS_A_DAY };
  }
  return optional;
}

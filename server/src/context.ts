import type { Logger } from 'pino';
import type { Db } from './db/database.ts';
import type { Jobs } from './jobs/jobs.ts';
import type { Keys } from './keys.ts';
import type { MailProvider } from './providers/mail/mail-provider.ts';
import type { FileStore } from './providers/files/file-store.ts';
import type { PaymentGateway } from './providers/payment/provider.ts';
import type { SmsService } from './providers/sms/sms-provider.ts';
import type { Wallets } from './providers/wallets/wallets.ts';

export interface Settings {
  mode: 'demo' | 'serve';
  /** Where users reach the service, with no trailing slash. Links in mail and posters start with it. */
  publicUrl: string;
  mapStyleUrl: string;
  /** Where that style's tiles, fonts and sprites come from, if not from the style's own origin. */
  mapOrigins: string[];
  /** Addresses or ranges whose `X-Forwarded-For` is believed. If empty, one local proxy's is. */
  trustedProxies: string[];
  rateLimits: boolean;
}

/** All that an action can reach outside itself. */
export interface Context {
  db: Db;
  jobs: Jobs;
  files: FileStore;
  payments: PaymentGateway;
  keys: Keys;
  mail: MailProvider;
  sms?: SmsService;
  wallets: Wallets;
  settings: Settings;
  log: Logger;
  now: () => Date;
}

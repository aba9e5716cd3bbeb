import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Logger } from 'pino';
import { Stripe } from 'stripe';
import { digestOf } from '../../digest.ts';
import type { PaymentGateway, ProviderEvent } from './provider.ts';
import { stripeProvider } from './stripe-account.ts';

export interface StripeSettings {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  /** The platform's share of each sale. */
  fee: { percent: number; fixedOre: number };
  /** For tests, in place of Stripe's own. */
  apiUrl?: string;
  timeoutMs?: number;
}

function toEvent({ account, type, data }: Stripe.Event): ProviderEvent | null {
  const { object } = data;
  if (!account) return null;
  if (type === 'account.updated' || type === 'account.application.deauthorized')
    return { account, paymentId: null };
  if ('object' in object && object.object === 'payment_intent')
    return { account, paymentId: object.id };
  const paymentId = 'payment_intent' in object ? object.payment_intent : null;
  return typeof paymentId === 'string' ? { account, paymentId } : null;
}

export function createStripeGateway(settings: StripeSettings, log: Logger): PaymentGateway {
  const { secretKey, publishableKey, webhookSecret, fee, apiUrl, timeoutMs = 4000 } = settings;
  const url = apiUrl ? new URL(apiUrl) : null;
  // Two tries of four seconds, so that the app hears from us within its own ten.
  const stripe = new Stripe(secretKey, {
    timeout: timeoutMs,
    maxNetworkRetries: 1,
    telemetry: false,
    ...(url && {
      host: url.hostname,
      port: url.port,
      protocol: url.protocol === 'http:' ? 'http' : 'https',
    }),
  });
  const platformFeeOre = (amountOre: number): number =>
    Math.min(amountOre, Math.round((amountOre * fee.percent) / 100) + fee.fixedOre);

  /** Gives the refusals that `PaymentProvider` promises in place of Stripe's errors. */
  function guarded<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      call(...args).catch((err: unknown) => {
        if (!(err instanceof Stripe.errors.StripeError)) throw err;
        if (err.code === 'resource_missing') throw new Refusal('not_found');
        log.warn({ err }, 'a call to Stripe failed');
        throw new Refusal('payment_unavailable');
      });
  }

  return {
    name: 'stripe',
    publishableKey,
    forAccount(account) {
      const provider = stripeProvider(stripe, account, platformFeeOre);
      return {
        createPayment: guarded(provider.createPayment.bind(provider)),
        confirm: guarded(provider.confirm.bind(provider)),
        refund: guarded(provider.refund.bind(provider)),
        cancel: guarded(provider.cancel.bind(provider)),
        listChanged: guarded(provider.listChanged.bind(provider)),
      };
    },
    readWebhook(rawBody, headers) {
      try {
        return toEvent(
          stripe.webhooks.constructEvent(rawBody, headers['stripe-signature'] ?? '', webhookSecret),
        );
      } catch {
        throw new Refusal('bad_signature');
      }
    },
    createAccount: guarded(async (seller) => {
      const requested = { requested: true };
      const account = await stripe.v2.core.accounts.create(
        {
          display_name: seller.name,
          contact_email: seller.email,
          dashboard: 'full',
          identity: { country: 'SE' },
          defaults: {
            currency: 'sek',
            responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' },
          },
          configuration: {
            merchant: { capabilities: { card_payments: requested, swish_payments: requested } },
          },
          metadata: { orgId: seller.orgId },
        },
        { idempotencyKey: `account-${digestOf(seller)}` },
      );
      return account.id;
    }),
    onboardingUrl: guarded(async (account, returnUrl) => {
      const account_onboarding = { refresh_url: returnUrl, return_url: returnUrl };
      const link = await stripe.v2.core.accountLinks.create({
        account,
        use_case: { type: 'account_onboarding', account_onboarding },
      });
      return link.url;
    }),
    takesPayments: guarded(async (account) => {
      try {
        const { configuration } = await stripe.v2.core.accounts.retrieve(account, {
          include: ['configuration.merchant'],
        });
        return configuration?.merchant?.capabilities?.card_payments?.status === 'active';
      } catch (error) {
        // The seller has disconnected its account from the platform.
        if (error instanceof Stripe.errors.StripePermissionError) return false;
        throw error;
      }
    }),
  };
}

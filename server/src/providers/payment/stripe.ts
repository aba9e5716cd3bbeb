import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Logger } from 'pino';
import { Stripe } from 'stripe';
import { digestOf } from '../../digest.ts';
import type { PaymentGateway, ProviderEvent } from './provider.ts';
import { stripeProvider } from './stripe-account.ts';
import { createPacer, despiteRateLimit } from './stripe-limits.ts';
import { describePaidEvent } from './stripe-payment.ts';

export interface StripeSettings {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  /** The platform's share of each sale. */
  fee: { percent: number; fixedOre: number };
  swishNotice?: string;
  /** For tests, in place of Stripe's own. */
  apiUrl?: string;
  timeoutMs?: number;
}

function toEvent(event: Stripe.Event): ProviderEvent | null {
  const { account, type, data } = event;
  const { object } = data;
  if (!account) return null;
  if (type === 'account.updated' || type === 'account.application.deauthorized')
    return { account, paymentId: null };
  if (event.type === 'payment_intent.succeeded')
    return { account, paymentId: event.data.object.id, paid: describePaidEvent(event) };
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
  const isLive = secretKey.includes('_live_');
  // Stripe refuses a fee that is not less than the payment.
  const platformFeeOre = (amountOre: number): number =>
    Math.min(amountOre - 1, Math.round((amountOre * fee.percent) / 100) + fee.fixedOre);

  /** Gives the refusals that `PaymentProvider` promises in place of Stripe's errors. */
  function guarded<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      despiteRateLimit(() => call(...args)).catch((err: unknown) => {
        if (!(err instanceof Stripe.errors.StripeError)) throw err;
        if (err.code === 'resource_missing') throw new Refusal('not_found');
        log.warn({ err }, 'a call to Stripe failed');
        const isForbidden = err instanceof Stripe.errors.StripePermissionError;
        throw new Refusal(isForbidden ? 'seller_disconnected' : 'payment_unavailable');
      });
  }

  return {
    name: 'stripe',
    publishableKey,
    swishNotice: settings.swishNotice ?? null,
    waitForTurn: createPacer(),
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
        const event = stripe.webhooks.constructEvent(
          rawBody,
          headers['stripe-signature'] ?? '',
          webhookSecret,
        );
        // A live endpoint also gets the events of sellers' tests.
        return event.livemode === isLive ? toEvent(event) : null;
      } catch (err) {
        if (err instanceof Stripe.errors.StripeSignatureVerificationError)
          throw new Refusal('bad_signature');
        // Stripe shows this answer in its dashboard.
        const message = 'This webhook takes snapshot events. Thin events cannot be read.';
        log.error({ err }, message);
        throw new Refusal('invalid_input', { message });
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
    readAccount: guarded(async (account) => {
      const { configuration } = await stripe.v2.core.accounts.retrieve(account, {
        include: ['configuration.merchant'],
      });
      const { card_payments, swish_payments, stripe_balance } =
        configuration?.merchant?.capabilities ?? {};
      return {
        takesPayments: card_payments?.status === 'active',
        takesSwish: swish_payments?.status === 'active',
        paysOut: stripe_balance?.payouts?.status === 'active',
      };
    }),
    registerSite: guarded(async (account, domain_name) => {
      const onAccount = { stripeContext: account };
      const { data } = await stripe.paymentMethodDomains.list({ domain_name }, onAccount);
      if (data.length === 0) await stripe.paymentMethodDomains.create({ domain_name }, onAccount);
    }),
  };
}

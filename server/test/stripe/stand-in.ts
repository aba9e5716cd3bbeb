/** The part of Stripe's HTTP API that we use, on loopback, for the real SDK to call. */
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Stripe } from 'stripe';
import { configurationOf, createLedger, type Item, StripeFault } from './ledger.ts';

const LISTS: Record<string, string> = {
  payment_intents: 'payment_intent',
  refunds: 'refund',
  disputes: 'dispute',
  payment_method_domains: 'payment_method_domain',
};
/** Far smaller than Stripe's, so that paging is exercised. */
const PAGE_SIZE = 25;

const nested = (form: URLSearchParams, name: string) =>
  Object.fromEntries(
    [...form].flatMap(([key, value]) =>
      key.startsWith(`${name}[`) ? [[key.slice(name.length + 1, -1), value]] : [],
    ),
  );

/** Stripe takes 50 keys of 40 characters, each with a value of 500. */
function metadataOf(form: URLSearchParams) {
  const metadata = nested(form, 'metadata');
  const pairs = Object.entries(metadata);
  if (pairs.length > 50 || pairs.some(([key, value]) => key.length > 40 || value.length > 500))
    throw new StripeFault(400, 'parameter_invalid');
  return metadata;
}

function pageOf(items: Item[], query: URLSearchParams) {
  const rest = items.slice(items.findIndex(({ id }) => id === query.get('starting_after')) + 1);
  return { object: 'list', data: rest.slice(0, PAGE_SIZE), has_more: rest.length > PAGE_SIZE };
}

export async function startStripe(now = () => new Date()) {
  const ledger = createLedger(now);
  const replies = new Map<string, { request: string; reply: string | null }>();
  /** `hanging` never answers, and `losing_replies` acts and then never answers. */
  const network = { state: 'up' as 'up' | 'failing' | 'hanging' | 'losing_replies' };
  /** By the id of an account or a payment: what every request that names it is answered. */
  const faults = new Map<string, StripeFault>();
  /** The next POST requests end in 500, each before or after it has had its effect. */
  const crashes: ('before' | 'after')[] = [];
  /** Stripe's own limit is 25. It is off unless a test sets it, so that load tests can go faster. */
  const rateLimit = { perSecond: Infinity, refused: 0 };
  const recentRequests = new Map<string, number[]>();

  function countRequest(endpoint: string) {
    if (rateLimit.perSecond === Infinity) return;
    const recent = (recentRequests.get(endpoint) ?? []).filter((at) => at > Date.now() - 1000);
    if (recent.length >= rateLimit.perSecond) {
      rateLimit.refused += 1;
      throw new StripeFault(429, 'rate_limit');
    }
    recentRequests.set(endpoint, [...recent, Date.now()]);
  }

  /** From then on, every request about the account is answered 403. */
  function disconnect(account: string) {
    faults.set(account, new StripeFault(403, 'account_invalid'));
    const application = { id: 'ca_platform', object: 'application', account, created: 0 };
    ledger.tell('account.application.deauthorized', application);
  }

  function createIntent(account: string, form: URLSearchParams) {
    const metadata = metadataOf(form);
    const amount = Number(form.get('amount'));
    if (amount < 300) throw new StripeFault(400, 'amount_too_small');
    if (Object.keys(nested(form, 'payment_method_types')).length > 0)
      throw new StripeFault(400, 'parameter_unknown');
    if (amount > 99_999_999) throw new StripeFault(400, 'amount_too_large');
    const methods = Object.values(nested(form, 'allowed_payment_method_types'));
    const fee = Number(form.get('application_fee_amount')) || null;
    if (fee && fee >= amount) throw new StripeFault(400, 'parameter_invalid_integer');
    const seller = ledger.all('v2.core.account').find(({ id }) => id === account);
    const swish = seller?.configuration.merchant.capabilities.swish_payments;
    if (methods.includes('swish') && swish?.status === 'restricted')
      throw new StripeFault(400, 'payment_method_unactivated');
    const fields = {
      amount,
      currency: form.get('currency'),
      metadata,
      allowed_payment_method_types: methods,
      application_fee_amount: fee,
    };
    const intent = ledger.add('pi', 'payment_intent', account, {
      ...fields,
      status: 'requires_payment_method',
      amount_received: 0,
      latest_charge: null,
    });
    return Object.assign(intent, { client_secret: `${intent.id}_secret_test` });
  }

  function answer({ method, url, headers }: IncomingMessage, body: string): object {
    const { pathname, searchParams: query } = new URL(url!, 'http://127.0.0.1');
    const account = String(headers['stripe-context'] ?? 'platform');
    const form = new URLSearchParams(body);
    const [, resource = '', id = '', action] = pathname.replace(/^\/v(1|2\/core)/, '').split('/');
    const fault = faults.get(account) ?? faults.get(id);
    if (fault) throw fault;

    const endpoint = `${method} ${resource}${id && '/:id'}${action ? `/${action}` : ''}`;
    countRequest(endpoint);
    switch (endpoint) {
      case 'POST payment_intents':
        return createIntent(account, form);
      case 'GET payment_intents/:id': {
        const intent = ledger.get(id, account);
        const expands =
          intent.latest_charge &&
          [...query.values()].some((path) => path.startsWith('latest_charge'));
        return expands ? { ...intent, latest_charge: ledger.get(intent.latest_charge) } : intent;
      }
      case 'POST payment_intents/:id/confirm':
        return ledger.pay(ledger.get(id, account).id, form.get('payment_method')!);
      case 'POST payment_intents/:id/cancel':
        return ledger.cancel(ledger.get(id, account));
      case 'POST refunds':
        return ledger.refund(ledger.get(form.get('payment_intent')!, account).id, {
          amount: Number(form.get('amount')),
          metadata: metadataOf(form),
          returnsFee: form.get('refund_application_fee') === 'true',
        });
      case 'POST payment_method_domains':
        return ledger.add('pmd', 'payment_method_domain', account, Object.fromEntries(form));
      case 'GET payment_method_domains':
      case 'GET payment_intents':
      case 'GET refunds':
      case 'GET disputes': {
        const isWanted = (item: Item) =>
          item.account === account &&
          item.created >= Number(query.get('created[gte]')) &&
          ['charge', 'domain_name'].every(
            (name) => !query.has(name) || item[name] === query.get(name),
          );
        return pageOf(ledger.all(LISTS[resource]!).filter(isWanted).toReversed(), query);
      }
      case 'GET application_fees/:id/refunds':
        return pageOf(
          ledger.get(ledger.get(id.replace('fee_', '')).latest_charge).feeRefunds,
          query,
        );
      case 'POST application_fees/:id/refunds':
        return ledger.refundFee(id.replace('fee_', ''), Number(form.get('amount')));
      case 'POST accounts':
        return ledger.add('acct', 'v2.core.account', 'platform', {
          ...JSON.parse(body),
          configuration: configurationOf('restricted'),
        });
      case 'GET accounts/:id':
        return {
          ...ledger.get(id),
          ...(![...query.values()].includes('configuration.merchant') && { configuration: null }),
        };
      case 'POST account_links': {
        const seller = ledger.get(JSON.parse(body).account);
        if (faults.has(seller.id)) throw faults.get(seller.id);
        return { url: `http://127.0.0.1/onboarding/${seller.id}` };
      }
      default:
        throw new StripeFault(404, 'unrecognized_request_url');
    }
  }

  /** Null for a 500. */
  function firstReply(request: IncomingMessage, body: string) {
    const crash = request.method === 'POST' ? crashes.shift() : undefined;
    const reply = crash === 'before' ? null : JSON.stringify(answer(request, body));
    return crash ? null : reply;
  }

  /** A key replays its first reply, even a 500, and refuses other parameters. */
  function answerOnce(request: IncomingMessage, body: string) {
    const key = request.headers['idempotency-key'] as string | undefined;
    const known = key ? replies.get(key) : undefined;
    if (known && known.request !== body)
      throw new StripeFault(400, 'idempotency_key_in_use', 'idempotency_error');
    const reply = known ? known.reply : firstReply(request, body);
    if (key) replies.set(key, { request: body, reply });
    if (reply) return reply;
    throw Object.assign(new StripeFault(500, 'internal', 'api_error'), {
      isReplayed: Boolean(known),
    });
  }

  const server = createServer((request, response) => {
    const { state } = network;
    void text(request).then(
      (body) => {
        if (state === 'hanging') return;
        try {
          if (state === 'failing') throw new StripeFault(500, 'internal', 'api_error');
          const reply = answerOnce(request, body);
          if (state === 'up') response.end(reply);
        } catch (fault) {
          if (!(fault instanceof StripeFault)) throw fault;
          response
            .writeHead(fault.status, {
              'stripe-should-retry': 'false',
              'idempotent-replayed': String(fault.isReplayed),
            })
            .end(JSON.stringify(fault.body));
        }
      },
      () => response.destroy(),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const settings = {
    apiUrl,
    secretKey: 'sk_test_stand_in',
    publishableKey: 'pk_test_stand_in',
    webhookSecret: 'whsec_stand_in',
    fee: { percent: 2, fixedOre: 100 },
  };

  /** An event as Stripe would post it. */
  function signed(event: object) {
    const body = JSON.stringify(event, null, 2);
    const signature = Stripe.webhooks.generateTestHeaderString({
      payload: body,
      secret: settings.webhookSecret,
    });
    return {
      body,
      headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
    };
  }

  return {
    ...ledger,
    network,
    faults,
    crashes,
    rateLimit,
    disconnect,
    settings,
    signed,
    stop: () => server.close().closeAllConnections(),
  };
}

export type StripeStandIn = Awaited<ReturnType<typeof startStripe>>;

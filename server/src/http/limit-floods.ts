import rateLimit from '@fastify/rate-limit';
import { pathOf } from '@fishing-permits/domain/api/endpoint';
import { getHealth, getLiveness } from '@fishing-permits/domain/api/health';
import { paymentWebhook } from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { isLocal, networkOf } from './visitor.ts';

/** A campsite of 500 phones behind one address makes about a tenth of this. */
export const REQUESTS_A_MINUTE = 12_000;

/** Refusing these would take a healthy instance out of service, or delay a paid permit. */
const NEVER_REFUSED = [getHealth, getLiveness, paymentWebhook].map((endpoint) => pathOf(endpoint));

const HIDDEN_VISITOR =
  'A visitor has a private address. If that is a proxy’s, all visitors share their rate limits: ' +
  'make it send X-Forwarded-For, and list a chain of proxies in TRUSTED_PROXIES.';

/** The app's own files are not counted, since they are many, small and cached. */
function isCounted({ routeOptions: { url = '' } }: FastifyRequest): boolean {
  return /^\/(api|pass)\//.test(url) && !NEVER_REFUSED.includes(url);
}

/** Counted in each instance's memory, so that refusing a flood costs the database nothing. */
export async function limitFloods(app: FastifyInstance, { settings, log }: Context): Promise<void> {
  await app.register(rateLimit, { global: false });
  const limit = app.rateLimit({
    max: REQUESTS_A_MINUTE,
    timeWindow: 60_000,
    keyGenerator: networkOf,
    allowList: (request) => !isCounted(request),
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  app.addHook('onRequest', limit);

  if (settings.mode === 'demo') return;
  let hasWarned = false;
  app.addHook('onRequest', async (request) => {
    if (hasWarned || !isCounted(request) || !isLocal(request.ip)) return;
    hasWarned = true;
    log.warn(HIDDEN_VISITOR);
  });
}

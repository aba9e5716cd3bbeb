import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { FastifyInstance } from 'fastify';
import { networkOf } from './rate-limit.ts';

/** A campsite of 500 phones behind one address makes about a tenth of this. */
export const REQUESTS_A_MINUTE = 12_000;

/** Counted in each instance's memory, so that refusing a flood costs the database nothing. */
export async function limitFloods(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false });
  const limit = app.rateLimit({
    max: REQUESTS_A_MINUTE,
    timeWindow: 60_000,
    keyGenerator: networkOf,
    // The app's own files are many, small and cached.
    allowList: ({ routeOptions }) => !routeOptions.url?.startsWith('/api/'),
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  app.addHook('onRequest', limit);
}

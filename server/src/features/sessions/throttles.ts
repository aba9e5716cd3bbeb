import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { countTry, forgetTries, networkOf, type RateLimit } from '../../http/rate-limit.ts';

/**
 * The tight limit is on one address from one network, so a stranger elsewhere locks nobody out. The
 * limit on a whole network is wide, because a campsite shares one.
 */
export interface Throttle {
  name: string;
  perMinutes: number;
  perAddress: number;
  perNetwork: number;
}

interface Attempt {
  request: FastifyRequest;
  email: string;
}

export const PASSWORD_TRIES = { name: 'password', perMinutes: 15, perAddress: 10, perNetwork: 600 };
export const CODE_REQUESTS = { name: 'code', perMinutes: 24 * 60, perAddress: 8, perNetwork: 1000 };
export const CODE_TRIES = { name: 'guess', perMinutes: 24 * 60, perAddress: 15, perNetwork: 3000 };

function addressLimit({ name, perMinutes, perAddress }: Throttle): RateLimit {
  return { name, perMinutes, tries: perAddress };
}

function addressOnNetwork({ request, email }: Attempt): string {
  return `${networkOf(request)} ${email}`;
}

/** The tight limit comes first, so that one guest's refused tries do not use up the campsite's. */
export async function throttle(context: Context, kind: Throttle, attempt: Attempt): Promise<void> {
  const limit = addressLimit(kind);
  await countTry(context, limit, addressOnNetwork(attempt));
  await countTry(context, { ...limit, tries: kind.perNetwork }, networkOf(attempt.request));
}

/** For when the caller has shown that the address is theirs. */
export function unthrottle(context: Context, kind: Throttle, attempt: Attempt): Promise<void> {
  return forgetTries(context, addressLimit(kind), addressOnNetwork(attempt));
}

import type { Context } from '../../context.ts';
import { countTry, forgetTries, type RateLimit } from '../../http/rate-limit.ts';
import { networkOf } from '../../http/visitor.ts';
import { addressOnNetwork, type Attempt, isKnownNetwork } from './known-networks.ts';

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

export const PASSWORD_TRIES = { name: 'password', perMinutes: 15, perAddress: 10, perNetwork: 600 };
export const CODE_REQUESTS = { name: 'code', perMinutes: 24 * 60, perAddress: 8, perNetwork: 1000 };
export const CODE_TRIES = { name: 'guess', perMinutes: 24 * 60, perAddress: 15, perNetwork: 3000 };

/**
 * All networks that an account has not signed in from share these. A network's first try is counted
 * apart, so that a guesser with a few networks cannot hold up an owner who is somewhere new.
 */
const FIRST_TRIES = { name: 'first-password', perMinutes: 15, tries: 40 };
const FURTHER_TRIES = { name: 'further-password', perMinutes: 15, tries: 20 };

function addressLimit({ name, perMinutes, perAddress }: Throttle): RateLimit {
  return { name, perMinutes, tries: perAddress };
}

/**
 * Gives the number of tries at the address from this network. The tight limit comes first, so that
 * one guest's refused tries do not use up the campsite's.
 */
export async function throttle(
  context: Context,
  kind: Throttle,
  attempt: Attempt,
): Promise<number> {
  const limit = addressLimit(kind);
  const tries = await countTry(context, limit, addressOnNetwork(attempt));
  await countTry(context, { ...limit, tries: kind.perNetwork }, networkOf(attempt.request));
  return tries;
}

export async function throttleSignIn(context: Context, attempt: Attempt): Promise<void> {
  const tries = await throttle(context, PASSWORD_TRIES, attempt);
  if (await isKnownNetwork(context, attempt)) return;
  await countTry(context, tries === 1 ? FIRST_TRIES : FURTHER_TRIES, attempt.email);
}

/** For when the caller has shown that the address is theirs. */
export function unthrottle(context: Context, kind: Throttle, attempt: Attempt): Promise<void> {
  return forgetTries(context, addressLimit(kind), addressOnNetwork(attempt));
}

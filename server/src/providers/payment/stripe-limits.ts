/** Living with Stripe's rate limit and with its memory of failed requests. */
import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { Stripe } from 'stripe';

/** Stripe allows 25 requests a second to each endpoint. The rest is left for buyers. */
const BACKGROUND_PER_SECOND = 15;
const SECOND_MS = 1000;
const MAX_KEYS = 10;

/** Gives a function that resolves when the caller may start. Each turn stays taken for a second. */
export function createPacer(): () => Promise<void> {
  const turns = pLimit(BACKGROUND_PER_SECOND);
  return () => new Promise((start) => void turns(() => (start(), setTimeout(SECOND_MS))));
}

/** The SDK does not retry a request that met the rate limit. */
export async function despiteRateLimit<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    if (!(error instanceof Stripe.errors.StripeRateLimitError)) throw error;
    await setTimeout(SECOND_MS);
    return call();
  }
}

/**
 * Stripe answers 500 for a day to a key that once gave 500. So `send` gets a series of keys, the
 * same for every caller, and must itself look for what an earlier key may have done.
 */
export async function withUnspoiltKey<Result>(
  key: string,
  send: (idempotencyKey: string) => Promise<Result>,
  spoilt = 0,
): Promise<Result> {
  try {
    return await send(spoilt === 0 ? key : `${key}-again-${spoilt}`);
  } catch (error) {
    if (!(error instanceof Stripe.errors.StripeAPIError)) throw error;
    // A second fresh failure means that Stripe is down, and more keys would only be spoilt too.
    const isWorthAnother = spoilt === 0 || error.headers?.['idempotent-replayed'] === 'true';
    if (!isWorthAnother || spoilt === MAX_KEYS) throw error;
    return withUnspoiltKey(key, send, spoilt + 1);
  }
}

import type * as api from '@fishing-permits/domain/api/checkout';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Context } from '../../context.ts';
import { countTry } from '../../http/rate-limit.ts';
import type { Call } from '../../http/route.ts';
import { networkOf } from '../../http/visitor.ts';
import { keyedDigest } from '../../keys.ts';
import { checkCode } from '../accounts/email-codes.ts';
import { accountBuyer, type Buyer } from '../orders/buyer.ts';
import { throttle } from '../sessions/throttles.ts';

const CHECKOUTS = { name: 'checkout', tries: 200, perMinutes: 60 };
const GUEST_CHECKOUTS = { name: 'guest-checkout', perMinutes: 60, perAddress: 40, perNetwork: 600 };

export async function findBuyer(
  context: Context,
  { body: { email, holderName }, caller, language, request }: Call<typeof api.createCheckout>,
): Promise<Buyer> {
  if (caller) {
    await countTry(context, CHECKOUTS, caller.userId);
    return accountBuyer(caller);
  }
  if (!email) throw new Refusal('unauthenticated');
  await throttle(context, GUEST_CHECKOUTS, { request, email });
  const networkDigest = keyedDigest(context.keys, 'network', networkOf(request));
  return { userId: null, email, name: holderName, language, isConfirmed: false, networkDigest };
}

/** The code is not used up, so that a guest whose card is declined need not ask for another. */
export async function confirmBuyer(
  context: Context,
  { body: { code }, request }: Call<typeof api.createCheckout>,
  buyer: Buyer,
): Promise<Buyer> {
  if (buyer.isConfirmed || !code) return buyer;
  await checkCode(context, request, { email: buyer.email, purpose: 'guest', code });
  return { ...buyer, isConfirmed: true };
}

/** The networks that a user has signed in from. Guesses from elsewhere hold up no sign-in there. */
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { startSession } from '../../http/session.ts';
import { networkOf } from '../../http/visitor.ts';
import { keyedDigest } from '../../keys.ts';

/** Longer than a session that is left unused, and than the wait from one season to the next. */
const KNOWN_MS = 400 * DAY_MS;

/** A request that names an address. */
export interface Attempt {
  request: FastifyRequest;
  email: string;
}

export function addressOnNetwork({ request, email }: Attempt): string {
  return `${networkOf(request)} ${email}`;
}

function digestOfAttempt({ keys }: Context, attempt: Attempt): string {
  return keyedDigest(keys, 'known-network', addressOnNetwork(attempt));
}

export async function isKnownNetwork(context: Context, attempt: Attempt): Promise<boolean> {
  const known = await context.db
    .selectFrom('knownNetworks')
    .select('userId')
    .where('digest', '=', digestOfAttempt(context, attempt))
    .executeTakeFirst();
  return known !== undefined;
}

/** Notes the network of a user who has shown who they are, and gives the token of a new session. */
export async function admit(
  context: Context,
  trx: Trx,
  attempt: Attempt,
  userId: string,
): Promise<string> {
  const expiresAt = new Date(context.now().getTime() + KNOWN_MS);
  await trx
    .insertInto('knownNetworks')
    .values({ digest: digestOfAttempt(context, attempt), userId, expiresAt })
    .onConflict((conflict) => conflict.column('digest').doUpdateSet({ expiresAt }))
    .execute();
  return startSession({ ...context, db: trx }, userId);
}

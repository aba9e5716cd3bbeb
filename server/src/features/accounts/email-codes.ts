/** A code shows that its reader can open the address's mail. An address has one at a time. */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Language } from '@fishing-permits/domain/languages';
import { CODE_DIGITS, CODE_MINUTES } from '@fishing-permits/domain/schemas/credentials';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { countTry } from '../../http/rate-limit.ts';
import { newSecret } from '../../keys.ts';
import type { Letter } from '../mail/letter.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { CODE_REQUESTS, CODE_TRIES, throttle, unthrottle } from '../sessions/throttles.ts';

const TRIES_PER_CODE = 5;
/** From everywhere. It bounds the mail that one address gets, and the guesses at its codes. */
const CODES_PER_ADDRESS = { name: 'codes', tries: 24, perMinutes: 24 * 60 };

function codeOf({ keys }: Context, seed: string): string {
  const number = Buffer.from(keys.signer.hmac(`email-code:${seed}`)).readUIntBE(0, 6);
  return String(number % 10 ** CODE_DIGITS).padStart(CODE_DIGITS, '0');
}

export function wrongCode(): Refusal {
  return new Refusal('wrong_code', { field: 'code' });
}

export async function throttleCodeRequest(
  context: Context,
  request: FastifyRequest,
  email: string,
): Promise<void> {
  await throttle(context, CODE_REQUESTS, { request, email });
  await countTry(context, CODES_PER_ADDRESS, email);
}

/** A code that still works is sent again, so neither slow mail nor a stranger's request spoils it. */
async function issueCode(context: Context, trx: Trx, email: string): Promise<string> {
  const now = context.now();
  await trx
    .deleteFrom('emailCodes')
    .where('email', '=', email)
    .where((eb) => eb('tries', '>=', TRIES_PER_CODE).or('expiresAt', '<=', now.toISOString()))
    .execute();
  const expiresAt = new Date(now.getTime() + CODE_MINUTES * 60_000);
  const { seed } = await trx
    .insertInto('emailCodes')
    .values({ email, seed: newSecret(), expiresAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ expiresAt }))
    .returning('seed')
    .executeTakeFirstOrThrow();
  return codeOf(context, seed);
}

/** Takes the same steps whether or not the address has an account. Only the letter tells. */
export async function mailCode(
  context: Context,
  trx: Trx,
  { email, language }: { email: string; language: Language },
  write: (code: string, hasAccount: boolean) => Letter,
): Promise<void> {
  const code = await issueCode(context, trx, email);
  const user = await trx
    .selectFrom('users')
    .select('language')
    .where('email', '=', email)
    .executeTakeFirst();
  const letter = write(code, user !== undefined);
  await queueMail(context, trx, {
    to: email,
    language: user?.language ?? language,
    letter,
    kind: 'code',
  });
}

/**
 * Counts a try, and refuses a wrong, expired or missing code alike. Resolves to the step that uses
 * the code up, for the transaction that does what the code allows.
 */
export async function checkCode(
  context: Context,
  request: FastifyRequest,
  { email, code }: { email: string; code: string },
): Promise<(trx: Trx) => Promise<unknown>> {
  await throttle(context, CODE_TRIES, { request, email });
  const { seed } = await context.db
    .updateTable('emailCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', context.now().toISOString())
    .returning('seed')
    .executeTakeFirstOrThrow(wrongCode);
  if (code !== codeOf(context, seed)) throw wrongCode();
  await unthrottle(context, CODE_TRIES, { request, email });

  return (trx) =>
    trx
      .deleteFrom('emailCodes')
      .where('email', '=', email)
      .where('seed', '=', seed)
      .returning('email')
      .executeTakeFirstOrThrow(wrongCode);
}

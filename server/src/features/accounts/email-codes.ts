/** A code shows that its reader can open the address's mail. An address has one at a time for each purpose. */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Language } from '@fishing-permits/domain/languages';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  LONG_CODE_DIGITS,
} from '@fishing-permits/domain/schemas/credentials';
import type { FastifyRequest } from 'fastify';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { isWithinLimit } from '../../http/rate-limit.ts';
import { newSecret } from '../../keys.ts';
import type { Letter } from '../mail/letter.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { CODE_TRIES, throttle, unthrottle } from '../sessions/throttles.ts';

const TRIES_PER_CODE = 5;
/**
 * Strangers can spend short codes with wrong tries, and would guess one in the end. So an address
 * gets only a few, and then long ones, which are too long to guess and need no limit on tries.
 */
const SHORT_CODES = { name: 'short-codes', tries: 6, perMinutes: 24 * 60 };
/** Past this much mail to an address, a letter is not sent again while its last copy still works. */
const LETTERS = { name: 'codes', tries: 24, perMinutes: 24 * 60 };
const COPIES = { name: 'code-copies', tries: 1, perMinutes: CODE_MINUTES };

/** A code does only what its letter says. */
export type Purpose = 'signUp' | 'signIn' | 'reset' | 'guest' | 'erase';

interface Slot {
  email: string;
  purpose: Purpose;
}

interface Code {
  seed: string;
  isLong: boolean;
}

function digitsOf({ keys }: Context, { seed, isLong }: Code): string {
  const length = isLong ? LONG_CODE_DIGITS : CODE_DIGITS;
  const number = Buffer.from(keys.signer.hmac(`email-code:${seed}`)).readUIntBE(0, 6);
  return String(number % 10 ** length).padStart(length, '0');
}

function stillWorks(eb: ExpressionBuilder<Tables, 'emailCodes'>, now: Date): Expression<SqlBool> {
  const hasTries = eb('tries', '<', TRIES_PER_CODE).or('isLong', '=', true);
  return eb.and([hasTries, eb('expiresAt', '>', now.toISOString())]);
}

export function wrongCode(): Refusal {
  return new Refusal('wrong_code', { field: 'code' });
}

/** A code that still works is sent again, so neither slow mail nor a stranger's request spoils it. */
async function issueCode(context: Context, trx: Trx, { email, purpose }: Slot): Promise<Code> {
  const now = context.now();
  await trx
    .deleteFrom('emailCodes')
    .where('email', '=', email)
    .where((eb) => eb.not(stillWorks(eb, now)))
    .execute();
  const expiresAt = new Date(now.getTime() + CODE_MINUTES * 60_000);
  const seed = newSecret();
  const code = await trx
    .insertInto('emailCodes')
    .values({ email, purpose, seed, expiresAt })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet({ expiresAt }))
    .returning(['seed', 'isLong'])
    .executeTakeFirstOrThrow();
  const isNew = code.seed === seed;
  if (!isNew || (await isWithinLimit({ ...context, db: trx }, SHORT_CODES, email))) return code;
  await trx
    .updateTable('emailCodes')
    .set({ isLong: true })
    .where((eb) => eb.and({ email, purpose }))
    .execute();
  return { seed, isLong: true };
}

/** Takes the same steps whether or not the address has an account. Only the letter tells. */
export async function mailCode(
  context: Context,
  trx: Trx,
  { email, language, purpose }: Slot & { language: Language },
  write: (code: string, hasAccount: boolean) => Letter,
): Promise<void> {
  const code = await issueCode(context, trx, { email, purpose });
  const inTrx = { ...context, db: trx };
  const isDue =
    (await isWithinLimit(inTrx, LETTERS, email)) || (await isWithinLimit(inTrx, COPIES, code.seed));
  if (!isDue) return;

  const user = await trx
    .selectFrom('users')
    .select('language')
    .where('email', '=', email)
    .executeTakeFirst();
  const letter = write(digitsOf(context, code), user !== undefined);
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
  { email, purpose, code }: Slot & { code: string },
): Promise<(trx: Trx) => Promise<unknown>> {
  await throttle(context, CODE_TRIES, { request, email });
  const mailed = await context.db
    .updateTable('emailCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where((eb) => eb.and({ email, purpose }))
    .where((eb) => stillWorks(eb, context.now()))
    .returning(['seed', 'isLong'])
    .executeTakeFirstOrThrow(wrongCode);
  if (code !== digitsOf(context, mailed)) throw wrongCode();
  await unthrottle(context, CODE_TRIES, { request, email });

  return (trx) =>
    trx
      .deleteFrom('emailCodes')
      .where('email', '=', email)
      .where('seed', '=', mailed.seed)
      .returning('email')
      .executeTakeFirstOrThrow(wrongCode);
}

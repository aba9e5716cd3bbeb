import type * as api from '@fishing-permits/domain/api/accounts';
import { sql } from 'kysely';
import type { Action } from '../../http/route.ts';
import { admit } from '../sessions/known-networks.ts';
import { hashPassword, isPassword } from '../sessions/passwords.ts';
import { CODE_REQUESTS, throttle } from '../sessions/throttles.ts';
import { checkCode, mailCode, wrongCode } from './email-codes.ts';
import { accountLetter } from './letters.ts';

/**
 * When two sign-ups for an address give different passwords, nothing says which came from its owner:
 * a stranger may have been first or last. So neither is kept, and the password must come with the code.
 */
export const signUp: Action<typeof api.signUp> = async (context, { body, language, request }) => {
  const { db, now } = context;
  const { email, password, displayName } = body;
  await throttle(context, CODE_REQUESTS, { request, email });

  const earlier = await db
    .selectFrom('signUps')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  const [passwordHash, isRepeat] = await Promise.all([
    hashPassword(password),
    isPassword(password, earlier?.passwordHash),
  ]);
  const agreedHash = isRepeat ? earlier?.passwordHash : null;

  await db.transaction().execute(async (trx) => {
    // Kept for an address that has an account too, so that both cases take the same steps.
    const details = { displayName, language, requestedAt: now() };
    await trx
      .insertInto('signUps')
      .values({ email, passwordHash, ...details })
      .onConflict((conflict) =>
        conflict.column('email').doUpdateSet({
          ...details,
          passwordHash: sql`case when sign_ups.password_hash = ${agreedHash} then sign_ups.password_hash end`,
        }),
      )
      .execute();
    await mailCode(
      context,
      trx,
      { email, language, purpose: 'signUp' },
      accountLetter(context, 'signUp'),
    );
  });
  return {};
};

export const confirmEmail: Action<typeof api.confirmEmail> = async (context, { body, request }) => {
  const spendCode = await checkCode(context, request, { ...body, purpose: 'signUp' });
  const chosenHash = body.password && (await hashPassword(body.password));

  return context.db.transaction().execute(async (trx) => {
    const pending = await trx
      .deleteFrom('signUps')
      .where('email', '=', body.email)
      .returningAll()
      .executeTakeFirstOrThrow(wrongCode);
    await spendCode(trx);
    const passwordHash = chosenHash ?? pending.passwordHash;
    const user = await trx
      .insertInto('users')
      .values({
        email: body.email,
        passwordHash,
        displayName: body.displayName ?? pending.displayName,
        language: pending.language,
        createdAt: context.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(wrongCode);
    const token = await admit(context, trx, { request, email: body.email }, user.id);
    return { token, hasPassword: passwordHash !== null };
  });
};

import { Refusal } from '@fishing-permits/domain/api/refusal';
import type * as api from '@fishing-permits/domain/api/session';
import type { Action } from '../../http/route.ts';
import { admit } from './known-networks.ts';
import { isPassword } from './passwords.ts';
import { PASSWORD_TRIES, throttleSignIn, unthrottle } from './throttles.ts';

export const signIn: Action<typeof api.signIn> = async (context, { body, request }) => {
  const { email, password } = body;
  await throttleSignIn(context, { request, email });
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isPassword(password, user?.passwordHash)) || !user)
    throw new Refusal('wrong_credentials');
  await unthrottle(context, PASSWORD_TRIES, { request, email });

  return context.db.transaction().execute(async (trx) => {
    // A password that was changed while this one was being checked must not leave a session behind.
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new Refusal('wrong_credentials'));
    return { token: await admit(context, trx, { request, email }, user.id) };
  });
};

import { Refusal } from '@fishing-permits/domain/api/refusal';
import type * as api from '@fishing-permits/domain/api/session';
import type { Action } from '../../http/route.ts';
import { startSession } from '../../http/session.ts';
import { isPassword } from './passwords.ts';

export const signIn: Action<typeof api.signIn> = async (context, { body }) => {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', body.email)
    .executeTakeFirst();
  if (!(await isPassword(body.password, user?.passwordHash)) || !user)
    throw new Refusal('wrong_credentials');
  return { token: await startSession(context, user.id) };
};

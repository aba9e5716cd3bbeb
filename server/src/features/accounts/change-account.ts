import type * as api from '@fishing-permits/domain/api/accounts';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { countTry } from '../../http/rate-limit.ts';
import type { Action } from '../../http/route.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { hashPassword, isPassword } from '../sessions/passwords.ts';
import { passwordChangedLetter } from './letters.ts';

const PASSWORD_CHANGES = { name: 'change-password', tries: 10, perMinutes: 15 };

export const changeProfile: Action<typeof api.changeProfile> = async ({ db }, { body, caller }) => {
  const changed = await db
    .updateTable('users')
    .set((eb) => ({
      displayName: body.displayName ?? eb.ref('displayName'),
      language: body.language ?? eb.ref('language'),
    }))
    .where('id', '=', caller.userId)
    .returning(['displayName', 'language'])
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
  return { ...caller, ...changed };
};

export const changePassword: Action<typeof api.changePassword> = async (context, call) => {
  const { body, caller } = call;
  await countTry(context, PASSWORD_CHANGES, caller.userId);
  const wrongPassword = (): Refusal => new Refusal('wrong_password', { field: 'currentPassword' });
  const current = await context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', caller.userId)
    .executeTakeFirstOrThrow(wrongPassword);
  if (!(await isPassword(body.currentPassword, current.passwordHash))) throw wrongPassword();

  const passwordHash = await hashPassword(body.password);
  await context.db.transaction().execute(async (trx) => {
    await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', caller.userId)
      .where('passwordHash', '=', current.passwordHash)
      .returning('id')
      .executeTakeFirstOrThrow(wrongPassword);
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', caller.userId)
      .where('id', '<>', caller.sessionId)
      .execute();
    const letter = passwordChangedLetter(context);
    await queueMail(context, trx, { to: caller.email, language: caller.language, letter });
  });
  return {};
};

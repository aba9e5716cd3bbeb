import type * as api from '@fishing-permits/domain/api/accounts';
import type { Action } from '../../http/route.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { admit } from '../sessions/known-networks.ts';
import { hashPassword } from '../sessions/passwords.ts';
import { PASSWORD_TRIES, unthrottle } from '../sessions/throttles.ts';
import { checkCode, wrongCode } from './email-codes.ts';
import { passwordChangedLetter } from './letters.ts';

export const resetPassword: Action<typeof api.resetPassword> = async (context, call) => {
  const { body, request } = call;
  const spendCode = await checkCode(context, request, { ...body, purpose: 'reset' });
  const passwordHash = await hashPassword(body.password);
  await unthrottle(context, PASSWORD_TRIES, { request, email: body.email });

  return context.db.transaction().execute(async (trx) => {
    await spendCode(trx);
    const user = await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('email', '=', body.email)
      .returning(['id', 'language'])
      .executeTakeFirstOrThrow(wrongCode);
    await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
    const letter = passwordChangedLetter(context);
    await queueMail(context, trx, { to: body.email, language: user.language, letter });
    return { token: await admit(context, trx, { request, email: body.email }, user.id) };
  });
};

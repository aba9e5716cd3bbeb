import type * as api from '@fishing-permits/domain/api/accounts';
import type { Action } from '../../http/route.ts';
import { admit } from '../sessions/known-networks.ts';
import { hashPassword } from '../sessions/passwords.ts';
import { CODE_REQUESTS, PASSWORD_TRIES, throttle, unthrottle } from '../sessions/throttles.ts';
import { checkCode, mailCode, wrongCode } from './email-codes.ts';
import { noAccountLetter, resetLetter } from './letters.ts';

export const forgotPassword: Action<typeof api.forgotPassword> = async (context, call) => {
  const { email } = call.body;
  await throttle(context, CODE_REQUESTS, { request: call.request, email });
  await context.db
    .transaction()
    .execute((trx) =>
      mailCode(
        context,
        trx,
        { email, language: call.language, purpose: 'reset' },
        (code, hasAccount) =>
          hasAccount ? resetLetter(code) : noAccountLetter(context.settings.publicUrl),
      ),
    );
  return {};
};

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
      .returning('id')
      .executeTakeFirstOrThrow(wrongCode);
    await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
    return { token: await admit(context, trx, { request, email: body.email }, user.id) };
  });
};

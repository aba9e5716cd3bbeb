import type * as api from '@fishing-permits/domain/api/accounts';
import type { Action } from '../../http/route.ts';
import { startSession } from '../../http/session.ts';
import { hashPassword } from '../sessions/passwords.ts';
import { PASSWORD_TRIES, unthrottle } from '../sessions/throttles.ts';
import { checkCode, mailCode, throttleCodeRequest, wrongCode } from './email-codes.ts';
import { noAccountLetter, resetLetter } from './letters.ts';

export const forgotPassword: Action<typeof api.forgotPassword> = async (context, call) => {
  const { email } = call.body;
  await throttleCodeRequest(context, call.request, email);
  await context.db
    .transaction()
    .execute((trx) =>
      mailCode(context, trx, { email, language: call.language }, (code, hasAccount) =>
        hasAccount ? resetLetter(code) : noAccountLetter(context.settings.publicUrl),
      ),
    );
  return {};
};

export const resetPassword: Action<typeof api.resetPassword> = async (context, call) => {
  const { body, request } = call;
  const spendCode = await checkCode(context, request, body);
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
    return { token: await startSession({ ...context, db: trx }, user.id) };
  });
};

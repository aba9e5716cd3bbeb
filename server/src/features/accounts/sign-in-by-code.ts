import type * as api from '@fishing-permits/domain/api/accounts';
import type { Action } from '../../http/route.ts';
import { admit } from '../sessions/known-networks.ts';
import { checkCode, wrongCode } from './email-codes.ts';

export const signInByCode: Action<typeof api.signInByCode> = async (context, { body, request }) => {
  const { email } = body;
  const spendCode = await checkCode(context, request, { ...body, purpose: 'signIn' });

  return context.db.transaction().execute(async (trx) => {
    await spendCode(trx);
    const user = await trx
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .forShare()
      .executeTakeFirstOrThrow(wrongCode);
    return { token: await admit(context, trx, { request, email }, user.id) };
  });
};

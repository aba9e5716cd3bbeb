import type * as api from '@fishing-permits/domain/api/guests';
import type { Action } from '../../http/route.ts';
import { checkCode } from '../accounts/email-codes.ts';
import { erasePurchases } from '../accounts/erase-purchases.ts';
import { cancelOpenPayments } from '../payments/cancel-payment.ts';

/** An account with the same address stays, with what was bought while signed in to it. */
export const eraseGuest: Action<typeof api.eraseGuest> = async (context, { body, request }) => {
  const spendCode = await checkCode(context, request, { ...body, purpose: 'erase' });
  const guest = { userId: null, email: body.email };
  await cancelOpenPayments(context, guest);
  await context.db.transaction().execute(async (trx) => {
    await spendCode(trx);
    await erasePurchases(context, trx, guest);
  });
  return {};
};

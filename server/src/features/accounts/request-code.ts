import type * as api from '@fishing-permits/domain/api/accounts';
import type { Context } from '../../context.ts';
import type { Call } from '../../http/route.ts';
import { CODE_REQUESTS, throttle } from '../sessions/throttles.ts';
import { mailCode, type Purpose } from './email-codes.ts';
import { accountLetter } from './letters.ts';

type CodeRequest = Pick<Call<typeof api.forgotPassword>, 'body' | 'language' | 'request'>;

/** The action of a route that takes an address and mails it a code. */
export function requestCode(
  purpose: Purpose,
): (context: Context, call: CodeRequest) => Promise<object> {
  return async (context, { body: { email }, language, request }) => {
    await throttle(context, CODE_REQUESTS, { request, email });
    await context.db
      .transaction()
      .execute((trx) =>
        mailCode(context, trx, { email, language, purpose }, accountLetter(context, purpose)),
      );
    return {};
  };
}

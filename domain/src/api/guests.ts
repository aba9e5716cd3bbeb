/** For buyers without an account. No reply tells anything about the address. */
import { object } from 'yup';
import { code } from '../schemas/credentials.ts';
import { email } from '../schemas/fields.ts';
import { endpoint, nothing } from './endpoint.ts';

export const requestGuestCode = endpoint({
  method: 'POST',
  path: '/guest-codes',
  summary: 'Mail the code for a checkout that was refused with email_unconfirmed',
  access: 'public',
  body: object({ email }),
  response: nothing,
});

export const mailPermitsAgain = endpoint({
  method: 'POST',
  path: '/guest-permits/mail',
  summary: 'Mail links to the current permits that were bought with this address and no account',
  access: 'public',
  body: object({ email }),
  response: nothing,
});

export const requestErasureCode = endpoint({
  method: 'POST',
  path: '/guest-erasure/code',
  summary: 'Mail the code that an erasure needs',
  access: 'public',
  body: object({ email }),
  response: nothing,
});

export const eraseGuest = endpoint({
  method: 'POST',
  path: '/guest-erasure',
  summary: 'Erase the personal data of an address’s orders. The sales stay in the sellers’ books',
  access: 'public',
  body: object({ email, code }),
  response: nothing,
});

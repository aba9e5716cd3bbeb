import { object } from 'yup';
import { code, newPassword, password } from '../schemas/credentials.ts';
import { email, flag, language, name, plain } from '../schemas/fields.ts';
import { profile } from '../schemas/profile.ts';
import { endpoint, nothing } from './endpoint.ts';

export const signUp = endpoint({
  method: 'POST',
  path: '/sign-up',
  summary: 'Mail a code that confirms the address. Repeat it to resend the code',
  access: 'public',
  body: object({ email, password: newPassword, displayName: name }),
  response: nothing,
});

export const resendSignUpCode = endpoint({
  method: 'POST',
  path: '/sign-up-codes',
  summary: 'Mail the code of a sign-up again, without giving the password again',
  access: 'public',
  body: object({ email }),
  response: nothing,
});

export const confirmEmail = endpoint({
  method: 'POST',
  path: '/confirm-email',
  summary:
    'Create the account and sign in. After sign-ups with different passwords, only a password sent here counts',
  access: 'public',
  body: object({ email, code, password: newPassword.optional(), displayName: name.optional() }),
  response: object({ token: plain, hasPassword: flag }),
});

export const requestSignInCode = endpoint({
  method: 'POST',
  path: '/sign-in-codes',
  summary: 'Mail a code that signs in. Repeat it to resend the code',
  access: 'public',
  body: object({ email }),
  response: nothing,
});

export const signInByCode = endpoint({
  method: 'POST',
  path: '/sign-in-by-code',
  summary: 'Exchange an address and its mailed code for a session token',
  access: 'public',
  body: object({ email, code }),
  response: object({ token: plain }),
});

export const forgotPassword = endpoint({
  method: 'POST',
  path: '/forgot-password',
  summary: 'Mail a code for choosing a new password. Repeat it to resend the code',
  access: 'public',
  body: object({ email }),
  response: nothing,
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/reset-password',
  summary: 'Set a new password with the mailed code, end every session and sign in',
  access: 'public',
  body: object({ email, code, password: newPassword }),
  response: object({ token: plain }),
});

export const changeProfile = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the caller’s name, or the language of their mail',
  access: 'user',
  body: object({ displayName: name.optional(), language: language.optional() }),
  response: profile,
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/me/password',
  summary: 'Change the caller’s password and end their other sessions',
  access: 'user',
  body: object({ currentPassword: password, password: newPassword }),
  response: nothing,
});

export const exportOwnData = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Download everything that is kept about the caller',
  access: 'user',
  response: 'application/json',
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the caller’s account. Their licenses stay in the sellers’ books',
  access: 'user',
  response: nothing,
});

import { object } from 'yup';
import { password } from '../schemas/credentials.ts';
import { email, plain } from '../schemas/fields.ts';
import { profile } from '../schemas/profile.ts';
import { endpoint, nothing } from './endpoint.ts';

export const signIn = endpoint({
  method: 'POST',
  path: '/sign-in',
  summary: 'Exchange an address and password for a session token',
  access: 'public',
  body: object({ email, password }),
  response: object({ token: plain }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/sign-out',
  summary: 'End this session',
  access: 'user',
  response: nothing,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Read the caller’s profile and memberships',
  access: 'user',
  response: profile,
});

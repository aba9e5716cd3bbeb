import { object } from 'yup';
import { count, flag, plain } from '../schemas/fields.ts';
import { license } from '../schemas/license.ts';
import { pass } from '../schemas/pass.ts';
import { endpoint, idParams } from './endpoint.ts';

/** A POST, so that the token stays out of a proxy's log. */
export const readPass = endpoint({
  method: 'POST',
  path: '/read-pass',
  summary: 'Read the license that a pass link shows. Changes nothing',
  access: 'public',
  body: object({ token: plain.max(100) }).required(),
  response: object({ pass, version: count }),
});

export const replacePassLink = endpoint({
  method: 'POST',
  path: '/licenses/:id/replace-link',
  summary: 'End the pass link of one of the caller’s licenses, and give it a new one',
  access: 'buyer',
  params: idParams,
  response: license,
});

export const getPassOptions = endpoint({
  method: 'GET',
  path: '/pass-options',
  summary: 'Tell which wallets the service makes passes for, and whether it sends SMS',
  access: 'public',
  response: object({ wallets: object({ apple: flag, google: flag }).required(), sms: flag }),
});

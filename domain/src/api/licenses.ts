import { object } from 'yup';
import { listOf } from '../schemas/fields.ts';
import { license } from '../schemas/license.ts';
import { endpoint } from './endpoint.ts';

export const listLicenses = endpoint({
  method: 'GET',
  path: '/licenses',
  summary: 'List the caller’s own licenses',
  access: 'buyer',
  response: object({ licenses: listOf(license) }),
});

import type * as api from '@fishing-permits/domain/api/issuing';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { digestOf } from '../../digest.ts';
import type { Action } from '../../http/route.ts';

/** The link is spent for everyone but the account that has the license, which may try again. */
export const claimLicense: Action<typeof api.claimLicense> = (
  { db },
  { body, caller: { userId } },
) =>
  db
    .updateTable('licenses')
    .set({ userId })
    .where(
      'id',
      '=',
      db
        .selectFrom('issuedLicenses')
        .select('licenseId')
        .where('tokenDigest', '=', digestOf(body.token)),
    )
    .where('status', '=', 'paid')
    .where((eb) => eb('userId', '=', userId).or('userId', 'is', null))
    .returning('id as licenseId')
    .executeTakeFirstOrThrow(() => new Refusal('link_spent'));

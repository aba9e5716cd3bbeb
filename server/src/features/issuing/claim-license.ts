import type * as api from '@fishing-permits/domain/api/issuing';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { digestOf } from '../../digest.ts';
import type { Action } from '../../http/route.ts';

/** Once used, the link works only for the account that used it, so that a lost reply can be retried. */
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

import type * as api from '@fishing-permits/domain/api/issuing';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { digestOf } from '../../digest.ts';
import type { Action } from '../../http/route.ts';

export const claimLicense: Action<typeof api.claimLicense> = (
  { db },
  { body, caller: { userId } },
) =>
  db.transaction().execute(async (trx) => {
    const tokenDigest = digestOf(body.token);
    const link = trx
      .selectFrom('issuedLicenses')
      .select('licenseId')
      .where('tokenDigest', '=', tokenDigest);
    // The license first, in the order that a reissue locks them. A spent link undoes it.
    await trx.updateTable('licenses').set({ userId }).where('id', '=', link).execute();
    return trx
      .updateTable('issuedLicenses')
      .set({ tokenDigest: null })
      .where('tokenDigest', '=', tokenDigest)
      .returning('licenseId')
      .executeTakeFirstOrThrow(() => new Refusal('link_spent'));
  });

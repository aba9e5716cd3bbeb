import type * as api from '@fishing-permits/domain/api/issuing';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { digestOf } from '../../digest.ts';
import type { Action } from '../../http/route.ts';

export const claimLicense: Action<typeof api.claimLicense> = (
  { db },
  { body, caller: { userId } },
) =>
  db.transaction().execute(async (trx) => {
    const { licenseId } = await trx
      .updateTable('issuedLicenses')
      .set({ tokenDigest: null })
      .where('tokenDigest', '=', digestOf(body.token))
      .returning('licenseId')
      .executeTakeFirstOrThrow(() => new Refusal('link_spent'));
    await trx.updateTable('licenses').set({ userId }).where('id', '=', licenseId).execute();
    return { licenseId };
  });

import * as api from '@fishing-permits/domain/api/passes';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { documentVersion } from '@fishing-permits/domain/documents';
import { notFound } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import { isOwnedBy } from '../licenses/ownership.ts';
import { replacePassLinks, withPassUrl } from '../licenses/pass-link.ts';
import { selectOwnLicenses } from '../licenses/read-licenses.ts';
import { findPass } from './find-pass.ts';

export const passRoutes = [
  route(api.readPass, async (context, { body }) => {
    const pass = await findPass(context, body.token);
    if (typeof pass === 'string') throw new Refusal(pass);
    return { pass, version: documentVersion() };
  }),

  route(api.replacePassLink, (context, { params, caller }) =>
    context.db.transaction().execute(async (trx) => {
      const own = selectOwnLicenses(trx)
        .where('licenses.id', '=', params.id)
        .where(isOwnedBy(caller))
        .where('passEdition', 'is not', null);
      // Locked, so that a link which an erasure is ending does not come back.
      await own.forNoKeyUpdate('licenses').executeTakeFirstOrThrow(notFound);
      await replacePassLinks(trx, [params.id], context.now());
      return withPassUrl(context, await own.executeTakeFirstOrThrow());
    }),
  ),

  route(api.getPassOptions, async ({ wallets, sms }) => ({
    wallets: { apple: wallets.apple !== undefined, google: wallets.google !== undefined },
    sms: sms !== undefined,
  })),
];

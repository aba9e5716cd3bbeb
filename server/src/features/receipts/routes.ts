import * as api from '@fishing-permits/domain/api/receipts';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Db } from '../../db/database.ts';
import { notFound } from '../../http/errors.ts';
import { route } from '../../http/route.ts';
import type { Caller, Guest } from '../../http/session.ts';
import { isOwnedBy } from '../licenses/ownership.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { permitFile } from './permit-file.ts';
import { readReceipts } from './read-receipts.ts';

/** To anyone but its owner and its seller's admins, a license does not exist. */
async function readLicenseFor(db: Db, caller: Caller | Guest, id: string): Promise<License> {
  const { isOwn, ...license } = await selectLicenses(db)
    .select(isOwnedBy(caller).as('isOwn'))
    .where('licenses.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const isSellersAdmin =
    'memberships' in caller &&
    caller.memberships.some(({ orgId, role }) => orgId === license.orgId && role === 'admin');
  if (!isOwn && !isSellersAdmin) throw notFound();
  return license;
}

export const receiptRoutes = [
  route(api.listReceipts, async (context, { caller, params, query, language }) => {
    const { id } = await readLicenseFor(context.db, caller, params.id);
    const receipts = await readReceipts(context, id, query.language ?? language);
    return {
      receipts: receipts.map((receipt) => ({ ...receipt, lines: receipt.sections.flat() })),
    };
  }),
  route(api.getPermitPdf, async (context, { caller, params, query, language }) => {
    const license = await readLicenseFor(context.db, caller, params.id);
    const wanted = query.language ?? language;
    const receipts = await readReceipts(context, license.id, wanted);
    const { fileName, render } = permitFile(context, { licenses: [license], receipts }, wanted);
    return { fileName, content: await render() };
  }),
];

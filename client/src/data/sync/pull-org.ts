import { INSPECTION_CACHE_DAYS, type SyncHeads, syncOrg } from '@fishing-permits/domain/api/sync';
import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import { addDays, swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { profile, readToken, withSessionLock } from '../account/session-state';
import { apiAs } from '../http/send';
import { keepLaterLicense } from '../store/later-license';
import { orgCheckpoints, type OrgLicenseRow, orgLicenses, unreadCache } from '../store/tables';
import { followFeed } from './follow-feed';

/** The session or the membership ended while a page was on its way. */
export class AccessEnded extends Error {}

function toRow(value: LicenseRecord): OrgLicenseRow {
  const validTo = new Date(value.validTo).toISOString();
  return { id: value.cardNumber, orgId: value.orgId, validTo, value };
}

/** A new epoch removes nothing here: permits sold after the backup are as good as before. */
export async function pullOrg(
  token: string,
  { epoch, serverTime }: SyncHeads,
  { orgId, counter }: SyncHeads['orgs'][number],
): Promise<void> {
  const whileMember = (task: () => Promise<void>): Promise<void> =>
    withSessionLock(async () => {
      const memberships = (await profile.read())?.memberships ?? [];
      const isMember = memberships.some((membership) => membership.orgId === orgId);
      if (!isMember || (await readToken()) !== token) throw new AccessEnded();
      await task();
    });

  let cache = (await orgCheckpoints.get(orgId)) ?? unreadCache(orgId);
  await followFeed({
    head: { epoch, counter },
    checkpoint: cache,
    fetchPage: (query) => apiAs(token, { isBulk: true })(syncOrg, { params: { orgId }, query }),
    storePage: (page, checkpoint) =>
      whileMember(async () => {
        // Caches are found by their checkpoints, so no record may be stored without one.
        await orgCheckpoints.put([cache]);
        await orgLicenses.put(page.licenses.map(toRow), keepLaterLicense);
        cache = { ...cache, ...checkpoint };
        await orgCheckpoints.put([cache]);
      }),
  });

  await whileMember(async () => {
    // By the server's clock, since a phone set years ahead would empty the cache for good.
    const firstKeptDay = addDays(swedishDay(serverTime), -INSPECTION_CACHE_DAYS);
    const validTo = { $lt: swedishInstant(firstKeptDay).toISOString() };
    await orgLicenses.removeWhere({ orgId, validTo });
    await orgCheckpoints.put([{ ...cache, syncedAt: serverTime }]);
  });
}

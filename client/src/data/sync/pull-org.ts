import { INSPECTION_CACHE_DAYS, type SyncHeads, syncOrg } from '@fishing-permits/domain/api/sync';
import { addDays, swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { profile, readToken, withSessionLock } from '../account/session-state';
import { apiAs } from '../http/send';
import { cards, type OrgCheckpoint } from '../store/collections';
import { keepLaterLicense } from '../store/later-license';
import { cardsOf, orgCheckpoints, orgLicenses, UNREAD } from '../store/tables';
import { pullFeed } from './pull-feed';

/** The session or the membership ended while a page was on its way. */
export class AccessEnded extends Error {}

/** A new epoch removes nothing here: permits sold after the backup are as good as before. */
export async function pullOrg(
  token: string,
  { epoch, version, serverTime }: SyncHeads,
  { orgId, counter }: SyncHeads['orgs'][number],
): Promise<void> {
  const whileMember = <Result>(task: () => Promise<Result>): Promise<Result> =>
    withSessionLock(async () => {
      const memberships = (await profile.read())?.memberships ?? [];
      const isMember = memberships.some((membership) => membership.orgId === orgId);
      if (!isMember || (await readToken()) !== token) throw new AccessEnded();
      return task();
    });
  const read = async (): Promise<OrgCheckpoint> =>
    (await orgCheckpoints.get(orgId)) ?? { id: orgId, ...UNREAD, syncedAt: null };
  const set = (changes: Partial<OrgCheckpoint>): Promise<void> =>
    whileMember(async () => orgCheckpoints.put([{ ...(await read()), ...changes }]));

  await pullFeed({
    name: orgId,
    collection: cards,
    head: { epoch, version, counter },
    checkpoint: { read, set },
    async fetchPage(query) {
      const page = await apiAs(token, { isBulk: true })(syncOrg, { params: { orgId }, query });
      const pulled = cardsOf(page.licenses, page.version);
      const ids = pulled.map(({ id }) => id);
      const stored = await whileMember(() => orgLicenses.find({ id: { $in: ids } }));
      const known = new Map(stored.map((card) => [card.id, card]));
      const rows = pulled.map((card) => keepLaterLicense(card, known.get(card.id) ?? card));
      return { ...page, rows };
    },
  });

  // By the server's clock, since a phone set years ahead would empty the cache for good.
  const firstKeptDay = addDays(swedishDay(serverTime), -INSPECTION_CACHE_DAYS);
  const validTo = { $lt: swedishInstant(firstKeptDay).toISOString() };
  await orgLicenses.removeWhere({ orgId, validTo });
  await set({ syncedAt: serverTime });
}

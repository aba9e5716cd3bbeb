/** What leaves the device, and what stays, when a session or a membership ends. */
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { deviceValue } from '../device-value';
import { noteUnsentCount } from '../outbox/lost-writes';
import { catchReports, licenses, orgCheckpoints, orgLicenses, outbox } from '../store/tables';
import { checkoutDraft, unfinishedPayment } from '../unfinished-payment';
import { rememberAccount } from './remade-account';
import {
  ifStillSignedIn,
  ownCheckpoint,
  ownerId,
  profile,
  readToken,
  withSessionLock,
  writeToken,
} from './session-state';

/**
 * - `refused`: the server answered 401. Permits stay readable.
 * - `restored`: the same, because the server was restored. An inspector's cache also waits for the
 *   next sign-in, since it may be all that knows of a later permit or revocation.
 * - `signed_out`: by choice, or someone else signs in. Unsent writes wait for their user.
 * - `deleted`: the account is gone, and nothing of it stays.
 */
export type Ending = 'refused' | 'restored' | 'signed_out' | 'deleted';

const KEEP_CACHES_MS = 7 * DAY_MS;
const cachesKeptUntil = deviceValue('cachesKeptUntil', 0);

/** Call it with the session lock held. */
export async function clearSession(ending: Ending): Promise<void> {
  if (ending !== 'deleted') await rememberAccount();
  await cachesKeptUntil.set(ending === 'restored' ? Date.now() + KEEP_CACHES_MS : 0);
  await writeToken(null);
  await profile.reset();
  if (ending === 'restored') return;
  if (ending !== 'refused') await removeOwnRecords(ending);
  // Last, since a large cache takes seconds.
  await keepOnlyOrgCaches([]);
}

async function removeOwnRecords(ending: Ending): Promise<void> {
  await ownCheckpoint.reset();
  // A guest's payment belongs to the device.
  await unfinishedPayment.update((begun) => (begun?.userId === null ? begun : null));
  await checkoutDraft.reset();
  await licenses.removeWhere({});
  await catchReports.removeWhere({});
  const userId = await ownerId.read();
  if (userId) {
    await outbox.removeWhere(ending === 'deleted' ? { userId } : { userId, state: 'sent' });
    await noteUnsentCount();
  }
  // Kept until now, so that someone else's sign-in finishes the job if the app is closed half-way.
  await ownerId.reset();
}

export async function endSession(token: string, ending: Ending): Promise<void> {
  await ifStillSignedIn(token, () => clearSession(ending));
}

/** Finishes a clearing during which the app was closed, or a last page of licenses was stored. */
export function clearLeftoverCaches(): Promise<void> {
  return withSessionLock(async () => {
    if (Date.now() < (await cachesKeptUntil.read())) return;
    const signedIn = (await readToken()) ? await profile.read() : null;
    await keepOnlyOrgCaches(signedIn?.memberships.map(({ orgId }) => orgId) ?? []);
  });
}

export async function dropMembership(token: string, orgId: string): Promise<void> {
  await ifStillSignedIn(token, async () => {
    const signedIn = await profile.read();
    if (!signedIn) return;
    const memberships = signedIn.memberships.filter((membership) => membership.orgId !== orgId);
    await profile.set({ ...signedIn, memberships });
    await keepOnlyOrgCaches(memberships.map((membership) => membership.orgId));
  });
}

/** The checkpoints go first, so that a cache whose clearing was cut short never counts as whole. */
export async function keepOnlyOrgCaches(orgIds: string[]): Promise<void> {
  await orgCheckpoints.removeWhere({ id: { $nin: orgIds } });
  // The ranges of the index around those that stay, where `$nin` would read every row.
  let previous = '';
  for (const next of [...orgIds, '~'].sort()) {
    await orgLicenses.removeWhere({ orgId: { $gt: previous, $lt: next } });
    previous = next;
  }
}

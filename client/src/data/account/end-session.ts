/** What leaves the device, and what stays, when a session or a membership ends. */
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { deviceValue } from '../device-value';
import { noteUnsentCount } from '../outbox/lost-writes';
import {
  catchReports,
  licenses,
  orgCheckpoints,
  orgLicenses,
  outbox,
  unreadCache,
} from '../store/tables';
import { unfinishedPayment } from '../unfinished-payment';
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
  await unfinishedPayment.reset();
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

/** Finishes a sign-out during which the app was closed. */
export function clearLeftoverCaches(): Promise<void> {
  return withSessionLock(async () => {
    if (Date.now() < (await cachesKeptUntil.read())) return;
    if (!(await readToken())) await keepOnlyOrgCaches([]);
  });
}

export async function dropMembership(token: string, orgId: string): Promise<void> {
  await ifStillSignedIn(token, async () => {
    await profile.update(
      (signedIn) =>
        signedIn && {
          ...signedIn,
          memberships: signedIn.memberships.filter((membership) => membership.orgId !== orgId),
        },
    );
    await clearOrgCache(orgId);
  });
}

export async function keepOnlyOrgCaches(orgIds: string[]): Promise<void> {
  for (const { id } of await orgCheckpoints.find()) {
    if (!orgIds.includes(id)) await clearOrgCache(id);
  }
}

/** The checkpoint is rewound first and removed last, so a clearing cut short is safe and resumed. */
async function clearOrgCache(orgId: string): Promise<void> {
  await orgCheckpoints.put([unreadCache(orgId)]);
  await orgLicenses.removeWhere({ orgId });
  await orgCheckpoints.remove([orgId]);
}

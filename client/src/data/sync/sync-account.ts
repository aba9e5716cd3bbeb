import { Refusal } from '@fishing-permits/domain/api/refusal';
import { type SyncHeads, syncOwn } from '@fishing-permits/domain/api/sync';
import { ifStillSignedIn, ownCheckpoint, profile } from '../account/session-state';
import { storeOwn } from '../account/store-own';
import { apiAs } from '../http/send';
import { deliverWrites, pruneSentWrites } from '../outbox/deliver';
import { queueAgain } from '../outbox/rows';
import { AccessEnded, pullOrg } from './pull-org';

/** Pulls the user's records, sends their waiting writes and fills their organizations' caches. */
export async function syncAccount(token: string, heads: SyncHeads): Promise<void> {
  if (await isOwnStale(heads)) await pullOwn(token, { retriesRefused: true });

  const userId = (await profile.read())?.userId;
  const isSameUser = await ifStillSignedIn(token, () => pruneSentWrites(heads.serverTime));
  if (!userId || !isSameUser) return;
  const hasDelivered = await deliverWrites(token, userId, (task) => ifStillSignedIn(token, task));
  if (hasDelivered) await pullOwn(token, { retriesRefused: false });

  for (const org of heads.orgs) await pullOrg(token, heads, org).catch(ignoreEndedAccess);
}

/** The device has already been put right by then, so the rest of the sync goes on. */
export function ignoreEndedAccess(error: unknown): void {
  const code = error instanceof Refusal && error.code;
  const hasEnded =
    error instanceof AccessEnded || code === 'unauthenticated' || code === 'not_a_member';
  if (!hasEnded) throw error;
}

async function isOwnStale({ epoch, own, orgs }: SyncHeads): Promise<boolean> {
  const [checkpoint, signedIn] = await Promise.all([ownCheckpoint.read(), profile.read()]);
  const knownOrgIds = signedIn?.memberships.map(({ orgId }) => orgId);
  return (
    checkpoint?.epoch !== epoch ||
    checkpoint.digest !== own ||
    !knownOrgIds ||
    orgs.some(({ orgId }) => !knownOrgIds.includes(orgId))
  );
}

async function pullOwn(token: string, options: { retriesRefused: boolean }): Promise<void> {
  const own = await apiAs(token)(syncOwn);
  await ifStillSignedIn(token, async () => {
    // What they lacked may be back: a membership, or a license rebuilt after a restore.
    if (options.retriesRefused) await queueAgain({ userId: own.profile.userId, state: 'refused' });
    await storeOwn(own);
  });
}

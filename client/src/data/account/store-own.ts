import type { Reply } from '@fishing-permits/domain/api/endpoint';
import type { syncOwn } from '@fishing-permits/domain/api/sync';
import { forgetDeliveredReports, resendLostWrites } from '../outbox/after-pull';
import { keepLaterLicense } from '../store/later-license';
import { catchReports, copiesOf, licenses, valuesOf } from '../store/tables';
import { keepOnlyOrgCaches } from './end-session';
import { ownCheckpoint, ownerId, profile } from './session-state';

export type OwnRecords = Reply<typeof syncOwn>;

/** Stores the records of the user who is signed in. Call it with the session lock held. */
export async function storeOwn(own: OwnRecords): Promise<void> {
  const { epoch, version, digest } = own;
  const { userId, memberships } = own.profile;
  await ownerId.set(userId);

  const previous = await ownCheckpoint.read();
  if (previous && previous.epoch !== epoch)
    await resendLostWrites(userId, valuesOf(await catchReports.find()), own.catchReports);

  // A permit that a restored server lacks bears an older epoch, and so it stays.
  await licenses.put(copiesOf(own.licenses, epoch, version), keepLaterLicense);
  await licenses.removeWhere({ epoch, id: { $nin: own.licenses.map(({ id }) => id) } });

  await catchReports.put(copiesOf(own.catchReports, epoch, version));
  await catchReports.removeWhere({ id: { $nin: own.catchReports.map(({ id }) => id) } });
  await forgetDeliveredReports(userId);

  await keepOnlyOrgCaches(memberships.map(({ orgId }) => orgId));
  await profile.set(own.profile);
  await ownCheckpoint.set({ epoch, digest });
}

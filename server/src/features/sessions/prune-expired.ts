import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import type { Job } from '../../jobs/jobs.ts';

export const pruneExpired: Job = {
  name: 'prune-expired',
  schedule: '17 * * * *',
  async run({ db, now, log }) {
    const daysAgo = (days: number): string =>
      new Date(now().getTime() - days * DAY_MS).toISOString();
    await db.deleteFrom('sessions').where('expiresAt', '<', daysAgo(0)).execute();
    await db.deleteFrom('knownNetworks').where('expiresAt', '<', daysAgo(0)).execute();
    await db.deleteFrom('invitations').where('expiresAt', '<', now().toISOString()).execute();
    await db.deleteFrom('rateCounters').where('resetsAt', '<', daysAgo(0)).execute();
    await db.deleteFrom('emailCodes').where('expiresAt', '<', daysAgo(0)).execute();
    await db.deleteFrom('signUps').where('requestedAt', '<', daysAgo(1)).execute();
    await db.deleteFrom('erasedAddresses').where('erasedAt', '<', daysAgo(30)).execute();
    await db
      .updateTable('orders')
      .set({ networkDigest: null })
      .where('networkDigest', 'is not', null)
      .where('createdAt', '<', daysAgo(1))
      .execute();
    const unsent = await db
      .deleteFrom('queuedMail')
      .where('expiresAt', '<', daysAgo(0))
      .returning('id')
      .execute();
    for (const { id } of unsent) log.error({ mailId: id }, 'gave up on a mail');
  },
};

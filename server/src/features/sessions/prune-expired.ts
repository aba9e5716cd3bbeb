import type { Job } from '../../jobs/jobs.ts';

export const pruneExpired: Job = {
  name: 'prune-expired',
  schedule: '17 * * * *',
  async run({ db, now }) {
    await db.deleteFrom('sessions').where('expiresAt', '<', now().toISOString()).execute();
    await db.deleteFrom('rateCounters').where('resetsAt', '<', now().toISOString()).execute();
  },
};

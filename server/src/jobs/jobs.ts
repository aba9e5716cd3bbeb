import { fromKysely, type JobResult, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context.ts';
import type { Database, Db } from '../db/database.ts';

/** Work done outside a request, by any instance. It may run twice, so it must be safe to repeat. */
export interface Job<Data extends object = object> {
  name: string;
  /** A cron expression in Swedish time, for a job that starts by itself. */
  schedule?: string;
  run(context: Context, data: Data): Promise<void>;
}

export interface Jobs {
  /** Queues the job if `db`'s transaction commits. */
  enqueue<Data extends object>(db: Db, job: Job<Data>, data: Data): Promise<void>;
  /** Runs what is waiting now rather than at the workers' next poll, and awaits what they took. */
  runWaiting(context: Context, job: Job): Promise<void>;
  startWorkers(context: Context): Promise<void>;
  stop(): Promise<void>;
}

const BATCH_SIZE = 20;
/** Retries for about a day. */
const QUEUE = {
  retryLimit: 30,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
  expireInSeconds: 300,
  deleteAfterSeconds: 3600,
};

function runBatch(
  context: Context,
  job: Job,
  batch: { id: string; data: object }[],
): Promise<JobResult[]> {
  return Promise.all(
    batch.map(async ({ id, data }): Promise<JobResult> => {
      try {
        await job.run(context, data);
        return { id, status: 'completed' };
      } catch (err) {
        context.log.error({ err, job: job.name }, 'job failed');
        return { id, status: 'failed' };
      }
    }),
  );
}

export async function openJobs(database: Database, allJobs: Job[], log: Logger): Promise<Jobs> {
  const boss = new PgBoss(database.queueOptions);
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  await boss.start();
  for (const { name, schedule } of allJobs) {
    // A scheduled job never overlaps or piles up, and its next run is its retry.
    await boss.createQueue(
      name,
      schedule ? { ...QUEUE, policy: 'exclusive', retryLimit: 0 } : QUEUE,
    );
  }

  /** The batch that each job's worker took last. */
  const working = new Map<string, Promise<JobResult[]>>();

  return {
    async enqueue(db, job, data) {
      await boss.send(job.name, data, { db: fromKysely(db) });
    },
    async runWaiting(context, job) {
      const batch = await boss.fetch<object>(job.name, { batchSize: 1000 });
      for (const { id, status } of await runBatch(context, job, batch)) {
        await (status === 'completed' ? boss.complete(job.name, id) : boss.fail(job.name, id));
      }
      await working.get(job.name);
    },
    async startWorkers(context) {
      for (const job of allJobs) {
        if (job.schedule)
          await boss.schedule(job.name, job.schedule, {}, { tz: 'Europe/Stockholm' });
        const polling = {
          pollingIntervalSeconds: job.schedule ? 15 : 1,
          batchSize: BATCH_SIZE,
          burstWhenBatchFull: true,
        };
        await boss.work<object>(job.name, { ...polling, perJobResults: true }, (batch) => {
          const results = runBatch(context, job, batch);
          working.set(job.name, results);
          return results;
        });
      }
    },
    stop: () => boss.stop({ graceful: true, timeout: 20_000 }),
  };
}

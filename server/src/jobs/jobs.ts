import { fromKysely, type JobResult, PgBoss, type SendOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context.ts';
import type { Database, Db } from '../db/database.ts';

export interface Queue {
  name: string;
  /** The most that run at the same time, over all instances. */
  atOnce?: number;
  /** For about how long a job that fails is tried again. One day, if left out. */
  retryDays?: number;
}

/** Work done outside a request, by any instance. It may run twice, so it must be safe to repeat. */
export interface Job<Data extends object = object> extends Queue {
  /** A cron expression in Swedish time, for a job that starts by itself. */
  schedule?: string;
  run(context: Context, data: Data): Promise<void>;
}

export interface Jobs {
  /** Queues the job if `db`'s transaction commits. Jobs with a higher priority run first. */
  enqueue<Data extends object>(
    db: Db,
    job: Queue & Partial<Job<Data>>,
    data: Data,
    priority?: number,
  ): Promise<void>;
  countWaiting(queue: Queue): Promise<number>;
  /** Runs what is waiting now rather than at the workers' next poll, and awaits what they took. */
  runWaiting(context: Context, job: Job): Promise<void>;
  startWorkers(context: Context): Promise<void>;
  stop(): Promise<void>;
}

const BATCH_SIZE = 20;
const QUEUE = {
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
  expireInSeconds: 300,
  deleteAfterSeconds: 3600,
};
/** The jobs of an instance that died count toward `atOnce` until their missing heartbeat is seen. */
const HEARTBEAT_SECONDS = 15;

function sendOptions({ name, atOnce, retryDays = 1 }: Queue): SendOptions {
  return {
    // The first ten tries take about an hour, and then there is one an hour.
    retryLimit: 10 + 24 * retryDays,
    retentionSeconds: (14 + retryDays) * 86_400,
    ...(atOnce && { group: { id: name }, heartbeatSeconds: HEARTBEAT_SECONDS }),
  };
}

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
  const boss = new PgBoss({
    ...database.queueOptions,
    superviseIntervalSeconds: HEARTBEAT_SECONDS,
    monitorIntervalSeconds: HEARTBEAT_SECONDS,
  });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  await boss.start();
  for (const { name, schedule } of allJobs) {
    // Only one run of a scheduled job is queued at a time. It is not retried, since it will run
    // again anyway.
    await boss.createQueue(
      name,
      schedule ? { ...QUEUE, policy: 'exclusive', retryLimit: 0 } : QUEUE,
    );
  }

  /** The batch that each job's worker took last. */
  const working = new Map<string, Promise<JobResult[]>>();

  return {
    async enqueue(db, job, data, priority = 0) {
      await boss.send(job.name, data, { ...sendOptions(job), priority, db: fromKysely(db) });
    },
    async countWaiting({ name }) {
      return (await boss.findJobs(name, { queued: true, limit: 100_000 })).length;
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
          batchSize: job.atOnce ?? BATCH_SIZE,
          groupConcurrency: job.atOnce,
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

import { allPages, allRoutes } from '../features/all.ts';
import { measureBacklog } from '../features/health/measure-backlog.ts';
import { createApp } from '../http/create-app.ts';
import { createMetricsApp } from '../http/metrics.ts';
import { closeContext } from '../open-context.ts';
import { readEnvironment } from './environment.ts';
import { listen, stopSignal } from './listen.ts';
import { openRealContext, realEnvironment } from './real-context.ts';

/** Things stop in the opposite order to their start: first requests, then jobs, then the database. */
export async function serve(): Promise<void> {
  const env = readEnvironment(realEnvironment);
  await using running = new AsyncDisposableStack();
  const context = running.adopt(await openRealContext(env), closeContext);
  const app = running.use(await createApp(context, [...allRoutes, ...allPages]));
  if (env.METRICS_PORT !== undefined) {
    const metrics = createMetricsApp(app, () => measureBacklog(context));
    await listen(running.use(metrics), env.METRICS_HOST, env.METRICS_PORT);
  }
  await context.jobs.startWorkers(context);
  const stopped = stopSignal();
  await listen(app, env.HOST, env.PORT);
  await stopped;
  context.log.info('stopping');
}

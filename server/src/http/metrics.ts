import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context.ts';

/** Measures `app`, and gives a server of its own for Prometheus, so that no public port shows them. */
export function createMetricsApp(app: FastifyInstance, { db }: Context): FastifyInstance {
  const register = new Registry();
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requests.observe(
      { method, route: routeOptions.url ?? 'other', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const backlog = new Gauge({
    name: 'fishing_permits_backlog',
    help: 'Work that is not finished, over all instances. It is absent while the database is down',
    labelNames: ['kind'],
    registers: [register],
  });
  async function measureBacklog(): Promise<void> {
    const counted = db.fn.countAll<number>().as('count');
    const paymentsThatAre = (status: 'open' | 'returning'): Promise<{ count: number }> =>
      db
        .selectFrom('payments')
        .select(counted)
        .where('status', '=', status)
        .executeTakeFirstOrThrow();
    backlog.set({ kind: 'open_payments' }, (await paymentsThatAre('open')).count);
    backlog.set({ kind: 'money_to_return' }, (await paymentsThatAre('returning')).count);
    backlog.set(
      { kind: 'mail' },
      (await db.selectFrom('queuedMail').select(counted).executeTakeFirstOrThrow()).count,
    );
  }

  return Fastify().get('/metrics', async (_request, reply) => {
    await measureBacklog().catch(() => backlog.reset());
    return reply.type(register.contentType).send(await register.metrics());
  });
}

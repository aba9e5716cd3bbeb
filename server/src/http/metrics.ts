import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Measures `app`, and gives a server of its own for Prometheus, so that no public port shows them. */
export function createMetricsApp(
  app: FastifyInstance,
  measureBacklog: () => Promise<Record<string, number>>,
): FastifyInstance {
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

  return Fastify().get('/metrics', async (_request, reply) => {
    const counts = await measureBacklog().catch(() => ({}));
    backlog.reset();
    for (const [kind, count] of Object.entries<number>(counts)) backlog.set({ kind }, count);
    return reply.type(register.contentType).send(await register.metrics());
  });
}

import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context.ts';
import { sendError } from './errors.ts';
import { publishOpenApi } from './openapi.ts';
import type { Route } from './route.ts';
import { limitFloods } from './limit-floods.ts';
import { sendSecurityHeaders } from './security-headers.ts';
import { serveUploads } from './serve-uploads.ts';
import { serveWebApp } from './static-files.ts';
import { proxyTrust } from './visitor.ts';

export async function createApp(
  context: Context,
  routes: Pick<Route, 'mount'>[],
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    requestTimeout: 120_000,
    trustProxy: proxyTrust(context.settings),
    // A request that reaches us during shutdown is still served, on a connection that then closes.
    return503OnClosing: false,
  });
  app.decorateRequest('caller');
  app.setErrorHandler(sendError);
  // Each route parses and checks its own input with yup. Its JSON schemas only describe.
  app.setValidatorCompiler(() => () => true);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, text, done) =>
    done(null, text),
  );

  // Logs the route's pattern rather than its URL, which may hold a name, an address or a token.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });

  // A connection that is busy when shutdown begins would otherwise be kept alive for over a minute.
  app.addHook('preClose', (done) => {
    const sweeper = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once('close', () => clearInterval(sweeper));
    done();
  });

  sendSecurityHeaders(app, context.settings);
  if (context.settings.rateLimits) await limitFloods(app, context);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await app.register(multipart);
  await publishOpenApi(app);
  for (const { mount } of routes) mount(app, context);
  serveUploads(app, context);
  await serveWebApp(app);
  return app;
}

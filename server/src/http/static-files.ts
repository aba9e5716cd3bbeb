import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ASSETS_DIR, WEB_APP_DIR } from '../paths.ts';
import { notFound } from './errors.ts';

const HASHED_NAME = /[.-][\da-f]{12,}\./;
/** The app's own paths have no dot. Anything else that is missing is a 404, never the app's page. */
const APP_PATH = /^\/(?!api\/|media\/)[^.?]*(\?|$)/;

export async function serveMedia(
  app: FastifyInstance,
  prefix: string,
  root: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    prefix,
    decorateReply: false,
    maxAge: '1d',
    index: false,
  });
}

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await serveMedia(app, '/media/', join(ASSETS_DIR, 'media'));
  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || !APP_PATH.test(request.url)) throw notFound();
    return reply.sendFile('index.html');
  });
}

import { extname } from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { isFileKey } from '../providers/files/file-store.ts';
import { notFound } from './errors.ts';

export const MEDIA_PATH = '/media/uploads/';

/** All that is ever stored. None of these can hold a script that a page would run. */
export const MEDIA_TYPES = {
  webp: 'image/webp',
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

const mediaTypes = new Map(Object.entries(MEDIA_TYPES));

export function serveUploads(app: FastifyInstance, { files }: Context): void {
  app.get<{ Params: { key: string } }>(
    `${MEDIA_PATH}:key`,
    { schema: { hide: true }, compress: false },
    async ({ params: { key } }, reply) => {
      const mediaType = mediaTypes.get(extname(key).slice(1));
      const file = mediaType && isFileKey(key) && (await files.get(key));
      if (!file) throw notFound();
      return reply
        .headers({
          'content-type': mediaType,
          'content-length': file.sizeBytes,
          'cache-control': 'public, max-age=31536000, immutable',
          // A PDF is kept as it came and may hold scripts, so nothing here is ever a page of ours.
          'content-disposition': mediaType === MEDIA_TYPES.pdf ? 'attachment' : 'inline',
          'content-security-policy': "sandbox; default-src 'none'",
          'x-content-type-options': 'nosniff',
        })
        .send(file.content);
    },
  );
}

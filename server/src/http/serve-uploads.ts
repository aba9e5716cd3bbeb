import { extname } from 'node:path';
import { FILE_SIZE_HEADER } from '@fishing-permits/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { isFileKey } from '../providers/files/file-store.ts';
import { notFound } from './errors.ts';
import { requireUploadAccess } from './upload-access.ts';

export const MEDIA_PATH = '/media/uploads/';

/** These are the only types that are stored. None of them can hold a script that a page would run. */
export const MEDIA_TYPES = {
  webp: 'image/webp',
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

/** A shared cache asks again within ten minutes, so that a removal or a suspension reaches it. */
const CACHING = {
  public: 'public, max-age=31536000, immutable, s-maxage=600',
  private: 'private, no-store',
};

const mediaTypes = new Map(Object.entries(MEDIA_TYPES));

export function serveUploads(app: FastifyInstance, context: Context): void {
  app.get<{ Params: { key: string } }>(
    `${MEDIA_PATH}:key`,
    { schema: { hide: true }, compress: false },
    async ({ params: { key }, headers }, reply) => {
      const mediaType = mediaTypes.get(extname(key).slice(1));
      if (!mediaType || !isFileKey(key)) throw notFound();
      const access = await requireUploadAccess(context, MEDIA_PATH + key, headers.authorization);
      const file = await context.files.get(key);
      if (!file) throw notFound();
      return reply
        .headers({
          'content-type': mediaType,
          'content-length': file.sizeBytes,
          [FILE_SIZE_HEADER]: file.sizeBytes,
          'cache-control': CACHING[access],
          // A PDF is kept as it came and may hold scripts, so nothing here is ever a page of ours.
          'content-disposition': mediaType === MEDIA_TYPES.pdf ? 'attachment' : 'inline',
          'content-security-policy': "sandbox; default-src 'none'",
          'x-content-type-options': 'nosniff',
        })
        .send(file.content);
    },
  );
}

/** Stores and deletes uploads. The rest of the server knows an upload only by its address. */
import { hash, randomUUID } from 'node:crypto';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import { MEDIA_PATH, type MEDIA_TYPES } from '../../http/serve-uploads.ts';
import type { Job } from '../../jobs/jobs.ts';

export interface Media {
  extension: keyof typeof MEDIA_TYPES;
  content: Buffer;
}

const DIGEST_LENGTH = 24;

/** Gives an address that is never used for anything else, so it can be cached for good. */
export async function storeMedia({ files }: Context, media: Media): Promise<string> {
  const digest = hash('sha256', media.content).slice(0, DIGEST_LENGTH);
  const key = `${digest}-${randomUUID()}.${media.extension}`;
  await files.put(key, media.content);
  return MEDIA_PATH + key;
}

/** An address begins with a digest of what it holds. */
export function haveSameContent(url: string, otherUrl: string): boolean {
  return url.startsWith(otherUrl.slice(0, MEDIA_PATH.length + DIGEST_LENGTH));
}

export const deleteMedia: Job<{ keys: string[] }> = {
  name: 'delete-media',
  async run({ files }, { keys }) {
    for (const key of keys) await files.delete(key);
  },
};

/** Deletes the uploads among `urls` if `db`'s transaction commits. Bundled pictures are left alone. */
export async function discardMedia({ jobs }: Context, db: Db, urls: string[]): Promise<void> {
  const keys = urls
    .filter((url) => url.startsWith(MEDIA_PATH))
    .map((url) => url.slice(MEDIA_PATH.length));
  if (keys.length > 0) await jobs.enqueue(db, deleteMedia, { keys });
}

/** Gives a `catch` handler that deletes files whose database row was refused. */
export function discardOnFailure(
  context: Context,
  urls: string[],
): (error: unknown) => Promise<never> {
  return async (error) => {
    // After any other failure the commit may have gone through, and the row needs its file.
    if (error instanceof Refusal) await discardMedia(context, context.db, urls);
    throw error;
  };
}

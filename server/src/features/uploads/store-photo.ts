import type { AreaPhoto } from '@fishing-permits/domain/schemas/area';
import type { Context } from '../../context.ts';
import type { Conversion } from './convert-picture.ts';
import { storeMedia } from './media.ts';
import { convert, kindOf, requirePicture } from './pictures.ts';

const PHOTO_SIZES = { sidePixels: 1600, thumbnailPixels: 720 };

/** Stores an uploaded picture, and gives its addresses. Without a thumbnail they are the same. */
export async function storePhoto(
  context: Context,
  upload: Buffer,
  sizes: Pick<Conversion, 'sidePixels' | 'thumbnailPixels'> = PHOTO_SIZES,
): Promise<Omit<AreaPhoto, 'credit'>> {
  requirePicture(await kindOf(upload), 'not_a_picture');
  const { content, thumbnail } = await convert({ ...sizes, content: upload, extension: 'webp' });
  const url = await storeMedia(context, { extension: 'webp', content });
  if (!thumbnail) return { url, thumbnailUrl: url };
  return {
    url,
    thumbnailUrl: await storeMedia(context, { extension: 'webp', content: thumbnail }),
  };
}

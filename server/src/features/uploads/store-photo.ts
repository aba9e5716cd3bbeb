import type { AreaPhoto } from '@fishing-permits/domain/schemas/area';
import type { Context } from '../../context.ts';
import { storeMedia } from './media.ts';
import { convertPicture, kindOf, requirePicture } from './pictures.ts';

const SIDE_PIXELS = { large: 1600, thumbnail: 720 };

/** Stores an uploaded picture at one size, and gives its address. */
export async function storePicture(
  context: Context,
  upload: Buffer,
  sidePixels = SIDE_PIXELS.large,
): Promise<string> {
  requirePicture(await kindOf(upload), 'not_a_picture');
  const content = await convertPicture(upload, sidePixels, (picture) =>
    picture.webp({ quality: 78 }).toBuffer(),
  );
  return storeMedia(context, { extension: 'webp', content });
}

export async function storePhoto(
  context: Context,
  upload: Buffer,
): Promise<Omit<AreaPhoto, 'credit'>> {
  return {
    url: await storePicture(context, upload),
    thumbnailUrl: await storePicture(context, upload, SIDE_PIXELS.thumbnail),
  };
}

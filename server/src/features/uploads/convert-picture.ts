/** Runs in a process of its own. `pictures.ts` starts it. */
import { setTimeout } from 'node:timers/promises';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { MEGABYTE, UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import sharp, { type Sharp } from 'sharp';

/** A camera's largest photo needs under 300 MB, and about 450 MB if it is saved as progressive. */
const MAX_MEMORY_BYTES = 520 * MEGABYTE;

const ENCODERS = {
  webp: (picture: Sharp) => picture.webp({ quality: 78 }),
  jpg: (picture: Sharp) => picture.flatten({ background: 'white' }).jpeg({ quality: 85 }),
  png: (picture: Sharp) =>
    picture.flatten({ background: 'white' }).png({ palette: true, effort: 1, dither: 0 }),
};

export interface Conversion {
  content: Buffer;
  /** The picture is made to fit a square with this side. */
  sidePixels: number;
  extension: keyof typeof ENCODERS;
  /** For a smaller copy as well. */
  thumbnailPixels?: number;
}

export interface Converted {
  content: Buffer;
  thumbnail?: Buffer;
}

/** Whatever sharp writes is in sRGB and has no metadata, so the camera's position never leaves. */
async function encode({ content, sidePixels, extension }: Conversion): Promise<Buffer> {
  const header = await sharp(content, { limitInputPixels: false }).metadata();
  if (header.width * header.height > UPLOAD_LIMITS.pixels) throw new Refusal('too_many_pixels');
  if (header.format === 'tiff' && (header.pages ?? 1) > 1) {
    // A map's smaller overviews of itself count as pages too.
    const second = await sharp(content, { page: 1 }).metadata();
    if (second.width * second.height * 3 > header.width * header.height)
      throw new Refusal('several_pages');
  }
  // Cameras and scanners write small faults that decoders only warn about.
  const picture = sharp(content, { autoOrient: true, failOn: 'error' });
  picture.resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true });
  return ENCODERS[extension](picture).toBuffer();
}

/**
 * What a decoder needs depends on a picture's format, depth, shape and interlacing, and lies outside
 * the heap that Node can limit. So it is measured while sharp works on another thread.
 */
async function watchMemory(): Promise<never> {
  while (process.memoryUsage.rss() < MAX_MEMORY_BYTES) await setTimeout(5);
  throw new Refusal('too_many_pixels', { message: 'The picture needs too much memory to read.' });
}

export async function convertPicture(conversion: Conversion): Promise<Converted> {
  sharp.cache(false);
  sharp.concurrency(1);
  try {
    const content = await Promise.race([encode(conversion), watchMemory()]);
    const { thumbnailPixels: sidePixels } = conversion;
    if (!sidePixels) return { content };
    return { content, thumbnail: await encode({ ...conversion, content, sidePixels }) };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_damaged');
  }
}

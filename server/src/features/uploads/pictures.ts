import { type ErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import type { Sharp } from 'sharp';
import { inTurn, MAX_WORK_SECONDS } from './heavy-work.ts';
import { isZip } from './unzip.ts';

/** Only these reach the decoder. It would also take SVG, which can refer to other files. */
const PICTURE_KINDS = new Set(['jpg', 'png', 'apng', 'webp', 'avif', 'gif', 'tif']);

/** What a file is by its bytes, as its usual extension. */
export async function kindOf(content: Uint8Array): Promise<string | undefined> {
  // The library would unpack an archive on this thread, to tell what is inside.
  if (isZip(content)) return 'zip';
  const { fileTypeFromBuffer } = await import('file-type');
  const found = await fileTypeFromBuffer(content).catch(() => undefined);
  return found?.ext;
}

export function requirePicture(kind: string | undefined, otherwise: ErrorCode): void {
  if (kind === 'heic') throw new Refusal('heic_picture');
  if (!PICTURE_KINDS.has(kind ?? '')) throw new Refusal(otherwise);
}

/**
 * Lets `convert` work on a picture that is upright and fits a square of `sidePixels`. Whatever sharp
 * writes is in sRGB and has no metadata, so the camera's position never leaves.
 */
export async function convertPicture<Result>(
  content: Buffer,
  sidePixels: number,
  convert: (picture: Sharp) => Promise<Result>,
): Promise<Result> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);

  return inTurn(async () => {
    try {
      const header = await sharp(content, { limitInputPixels: false }).metadata();
      if (header.width * header.height > UPLOAD_LIMITS.pixels) throw new Refusal('too_many_pixels');
      if (header.format === 'tiff' && (header.pages ?? 1) > 1) {
        // A map's smaller overviews of itself count as pages too.
        const second = await sharp(content, { page: 1 }).metadata();
        if (second.width * second.height * 3 > header.width * header.height)
          throw new Refusal('several_pages');
      }
      // Cameras and scanners write small faults that decoders only warn about.
      const picture = sharp(content, { autoOrient: true, failOn: 'error' })
        .timeout({ seconds: MAX_WORK_SECONDS })
        .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true });
      return await convert(picture);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw new Refusal(String(error).includes('timeout') ? 'file_too_complex' : 'file_damaged');
    }
  });
}

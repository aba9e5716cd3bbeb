import { type ErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import { workerPath } from '../../paths.ts';
import type { Conversion, Converted, convertPicture } from './convert-picture.ts';
import { runWorker } from './run-worker.ts';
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

/** Gives the picture upright, and in the size and format that are asked for. */
export function convert(conversion: Conversion): Promise<Converted> {
  return runWorker<typeof convertPicture>(workerPath('uploads', 'convert-picture'), conversion);
}

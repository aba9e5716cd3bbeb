import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { AreaFile } from '@fishing-permits/domain/schemas/area';
import type { Context } from '../../context.ts';
import { MEDIA_TYPES } from '../../http/serve-uploads.ts';
import { type Media, storeMedia } from './media.ts';
import { convert, kindOf, requirePicture } from './pictures.ts';

/** The largest picture that every phone draws. A scanned map's depth figures stay legible at it. */
const SIDE_PIXELS = 4096;
const PDF_END_BYTES = 4096;

async function forPhones(upload: Buffer): Promise<Media> {
  const kind = await kindOf(upload);
  if (kind === 'pdf') {
    if (!upload.subarray(-PDF_END_BYTES).includes('%%EOF')) throw new Refusal('file_damaged');
    return { extension: 'pdf', content: upload };
  }

  requirePicture(kind, 'not_a_document');
  // Android opens no TIFF. Scans and drawings become PNG, which keeps thin lines sharp.
  const extension = kind === 'jpg' ? 'jpg' : 'png';
  const { content } = await convert({ content: upload, sidePixels: SIDE_PIXELS, extension });
  return { extension, content };
}

/** Stores a PDF as it is, and a picture in a form that any phone opens. */
export async function storeDocument(
  context: Context,
  upload: Buffer,
): Promise<Pick<AreaFile, 'url' | 'mimeType' | 'sizeBytes'>> {
  const media = await forPhones(upload);
  return {
    url: await storeMedia(context, media),
    mimeType: MEDIA_TYPES[media.extension],
    sizeBytes: media.content.length,
  };
}

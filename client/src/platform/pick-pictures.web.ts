import { type PickedFile, pickFiles } from './pick-files';

/** Safari on an iPhone turns a HEIC photo into JPEG by itself. */
export function pickPictures({ multiple = false } = {}): Promise<PickedFile[]> {
  return pickFiles({ types: ['image/*'], multiple });
}

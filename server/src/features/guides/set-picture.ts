import type { setSpeciesPicture } from '@fishing-permits/domain/api/guides';
import type { Context } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import type { Call } from '../../http/route.ts';
import { publishGuides } from '../catalogue/entries.ts';
import { discardMedia } from '../uploads/media.ts';
import { storePhoto } from '../uploads/store-photo.ts';
import { withUpload } from '../uploads/with-upload.ts';

const TABLES = { species: 'species', article: 'articles' } as const;
/** Every device keeps every guide's picture, so they are smaller than an area's. */
const SIDE_PIXELS = 1200;

export async function setPicture(
  context: Context,
  call: Call<typeof setSpeciesPicture>,
  kind: keyof typeof TABLES,
): Promise<Record<string, never>> {
  const { db } = context;
  const { id } = call.params;
  const { url: imageUrl } = await withUpload(context, call, ({ content }) =>
    storePhoto(context, content, { sidePixels: SIDE_PIXELS }),
  );
  const isSet = await db.transaction().execute(async (trx) => {
    const before = await trx
      .selectFrom(TABLES[kind])
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const unused = before ? before.imageUrl : imageUrl;
    await discardMedia(context, trx, unused ? [unused] : []);
    if (!before) return false;
    await trx.updateTable(TABLES[kind]).set({ imageUrl }).where('id', '=', id).execute();
    await publishGuides(trx, kind, [{ id, document: { ...before, imageUrl } }]);
    return true;
  });
  if (!isSet) throw notFound();
  return {};
}

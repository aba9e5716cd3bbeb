import type * as api from '@fishing-permits/domain/api/area-editor';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { json } from '../../db/columns.ts';
import { checkEdit } from '../../http/edits.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { discardMedia, discardOnFailure, haveSameContent } from '../uploads/media.ts';
import { storePhoto } from '../uploads/store-photo.ts';
import { withUpload } from '../uploads/with-upload.ts';
import { changeArea, readDraft, requireRoom } from './change-area.ts';

export const addPhoto: Action<typeof api.addPhoto> = async (context, call) => {
  await readDraft(context.db, call.params);
  const stored = await withUpload(context, call, ({ content }) => storePhoto(context, content));
  const urls = [stored.url, stored.thumbnailUrl];
  return changeArea(context, call, async (trx, { photos }) => {
    if (call.query.once && photos.some(({ url }) => haveSameContent(url, stored.url))) {
      await discardMedia(context, trx, urls);
      return null;
    }
    requireRoom(photos, UPLOAD_LIMITS.photosPerArea);
    return { columns: { photos: json([...photos, { ...stored, credit: call.query.credit }]) } };
  }).catch(discardOnFailure(context, urls));
};

export const arrangePhotos: Action<typeof api.arrangePhotos> = (context, call) =>
  changeArea(context, call, (_trx, { photos }) => {
    const rest = new Map(photos.map((photo) => [photo.url, photo]));
    const first = call.body.photos.map(({ url, credit }) => {
      const photo = rest.get(url);
      if (!photo) throw notFound();
      rest.delete(url);
      return { ...photo, credit };
    });
    return { columns: { photos: json([...first, ...rest.values()]) } };
  });

export const savePhoto: Action<typeof api.savePhoto> = (context, call) =>
  changeArea(context, call, (_trx, { photos }) => {
    const at = photos.findIndex(({ url }) => url === call.query.url);
    const photo = photos[at];
    if (!photo) throw notFound();
    const edit = checkEdit(call.body, { ...photo, isFirst: at === 0 });
    if (!edit) return null;
    const credited = { ...photo, credit: edit.credit };
    const arranged = photos.toSpliced(at, 1).toSpliced(edit.isFirst ? 0 : at, 0, credited);
    return { columns: { photos: json(arranged) } };
  });

export const removePhoto: Action<typeof api.removePhoto> = (context, call) =>
  changeArea(context, call, async (trx, { photos }) => {
    const photo = photos.find(({ url }) => url === call.query.url);
    if (!photo) throw notFound();
    await discardMedia(context, trx, [photo.url, photo.thumbnailUrl]);
    return { columns: { photos: json(photos.filter((other) => other !== photo)) } };
  });

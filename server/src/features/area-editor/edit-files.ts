import { parse } from 'node:path';
import type * as api from '@fishing-permits/domain/api/area-editor';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { checkEdit } from '../../http/edits.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { discardMedia, discardOnFailure, haveSameContent } from '../uploads/media.ts';
import { storeDocument } from '../uploads/store-document.ts';
import { toName } from '../uploads/to-name.ts';
import { withUpload } from '../uploads/with-upload.ts';
import { changeArea, readDraft, requireRoom } from './change-area.ts';

export const addAreaFile: Action<typeof api.addAreaFile> = async (context, call) => {
  const area = await readDraft(context.db, call.params);
  const file = await withUpload(context, call, async ({ name, content }) => ({
    ...(await storeDocument(context, content)),
    title: call.query.title || toName(parse(name).name.replaceAll('_', ' ')) || area.name,
    areaId: area.id,
  }));
  return changeArea(context, call, async (trx, { files }) => {
    if (call.query.once && files.some(({ url }) => haveSameContent(url, file.url))) {
      await discardMedia(context, trx, [file.url]);
      return null;
    }
    requireRoom(files, UPLOAD_LIMITS.filesPerArea);
    await trx.insertInto('areaFiles').values(file).execute();
    return { note: file.title };
  }).catch(discardOnFailure(context, [file.url]));
};

export const renameAreaFile: Action<typeof api.renameAreaFile> = (context, call) =>
  changeArea(context, call, async (trx, area) => {
    const file = area.files.find(({ id }) => id === call.params.partId);
    if (!file) throw notFound();
    const edit = checkEdit(call.body, file);
    if (!edit) return null;
    await trx.updateTable('areaFiles').set(edit).where('id', '=', file.id).execute();
    return { note: edit.title };
  });

export const removeAreaFile: Action<typeof api.removeAreaFile> = (context, call) =>
  changeArea(context, call, async (trx, area) => {
    const { title, url } = await trx
      .deleteFrom('areaFiles')
      .where('areaId', '=', area.id)
      .where('id', '=', call.params.partId)
      .returning(['title', 'url'])
      .executeTakeFirstOrThrow(notFound);
    await discardMedia(context, trx, [url]);
    return { note: title };
  });

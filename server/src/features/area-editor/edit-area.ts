import type * as api from '@fishing-permits/domain/api/area-editor';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { json } from '../../db/columns.ts';
import { checkEdit } from '../../http/edits.ts';
import type { Action } from '../../http/route.ts';
import { workerPath } from '../../paths.ts';
import type { joinShapes } from '../boundaries/join-shapes.ts';
import { runWorker } from '../uploads/run-worker.ts';
import { changeArea, readDraft, requireWhole } from './change-area.ts';

export const saveAreaTexts: Action<typeof api.saveAreaTexts> = (context, call) =>
  changeArea(context, call, (_trx, area) => {
    const texts = checkEdit(call.body, area);
    return texts && { columns: { ...texts, translations: json(texts.translations) } };
  });

export const saveBoundary: Action<typeof api.saveBoundary> = async (context, call) => {
  await readDraft(context.db, call.params);
  const { boundary, center } = await runWorker<typeof joinShapes>(
    workerPath('boundaries', 'join-shapes'),
    call.body.shapes,
  );
  return changeArea(
    context,
    call,
    (_trx, area) =>
      checkEdit(
        { ...call.body, shapes: [boundary] },
        { shapes: area.boundary ? [area.boundary] : [] },
      ) && {
        columns: { boundary: json(boundary), center: json(center) },
      },
  );
};

export const saveAreaSpecies: Action<typeof api.saveAreaSpecies> = (context, call) =>
  changeArea(context, call, async (trx, { id: areaId, species: present }) => {
    const stored = present.map(({ speciesId, presence }) => ({ speciesId, presence }));
    if (!checkEdit(call.body, { species: stored })) return null;
    const known = await trx.selectFrom('species').select('id').execute();
    const unused = new Set(known.map(({ id }) => id));
    const wrong = call.body.species.findIndex(({ speciesId }) => !unused.delete(speciesId));
    if (wrong >= 0) {
      const field = `species[${wrong}].speciesId`;
      const message = `${field} is unknown, or is given twice`;
      throw new Refusal('invalid_input', { field, message, reason: 'oneOf' });
    }

    await trx.deleteFrom('areaSpecies').where('areaId', '=', areaId).execute();
    const rows = call.body.species.map((species) => ({ ...species, areaId }));
    if (rows.length > 0) await trx.insertInto('areaSpecies').values(rows).execute();
    return {};
  });

export const publishArea: Action<typeof api.publishArea> = (context, call) =>
  changeArea(context, call, (_trx, before) => {
    if (before.published) return null;
    requireWhole(before);
    return { action: 'area_published', columns: { published: true } };
  });

export const unpublishArea: Action<typeof api.unpublishArea> = (context, call) =>
  changeArea(context, call, (_trx, { published }) =>
    published ? { action: 'area_unpublished', columns: { published: false } } : null,
  );

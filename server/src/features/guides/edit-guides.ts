import type * as api from '@fishing-permits/domain/api/guides';
import { json } from '../../db/columns.ts';
import { checkEdit } from '../../http/edits.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { publishGuides } from '../catalogue/entries.ts';
import { discardMedia } from '../uploads/media.ts';

export const updateSpecies: Action<typeof api.updateSpecies> = ({ db }, { params: { id }, body }) =>
  db.transaction().execute(async (trx) => {
    const stored = await trx
      .selectFrom('species')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    const edit = checkEdit(body, stored);
    if (!edit) return stored;
    const document = await trx
      .updateTable('species')
      .set({ ...edit, translations: json(edit.translations) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await publishGuides(trx, 'species', [{ id, document }]);
    return document;
  });

/** The caller chooses the id, so a repeated request never makes a second article. */
export const saveArticle: Action<typeof api.saveArticle> = (
  { db, now },
  { params: { id }, body },
) =>
  db.transaction().execute(async (trx) => {
    // Species, areas and articles share a feed, where one id can only stand for one of them.
    const otherKind = await trx
      .selectFrom('catalogueEntries')
      .select('id')
      .where('feed', '=', 'catalogue')
      .where('id', '=', id)
      .where('kind', '!=', 'article')
      .executeTakeFirst();
    if (otherKind) throw notFound();

    const stored = await trx
      .selectFrom('articles')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    checkEdit(body, stored);
    const { title, summary, body: text, translations } = body;
    const columns = { title, summary, body: text, translations: json(translations) };
    const document = await trx
      .insertInto('articles')
      .values({ ...columns, id, publishedAt: now() })
      .onConflict((row) => row.column('id').doUpdateSet(columns))
      .returningAll()
      .executeTakeFirstOrThrow();
    await publishGuides(trx, 'article', [{ id, document }]);
    return document;
  });

export const deleteArticle: Action<typeof api.deleteArticle> = (context, { params: { id } }) =>
  context.db.transaction().execute(async (trx) => {
    const { imageUrl } = await trx
      .deleteFrom('articles')
      .where('id', '=', id)
      .returning('imageUrl')
      .executeTakeFirstOrThrow(notFound);
    await discardMedia(context, trx, imageUrl ? [imageUrl] : []);
    await publishGuides(trx, 'article', [{ id, document: null }]);
    return {};
  });

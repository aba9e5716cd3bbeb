/** What the service's operator does about sellers' uploads. */
import type * as api from '@fishing-permits/domain/api/sellers';
import { sql } from 'kysely';
import { json } from '../../db/columns.ts';
import { PAGE_SIZE } from '../../db/paging.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { MEDIA_PATH } from '../../http/serve-uploads.ts';
import { findHost } from '../../http/upload-access.ts';
import type { Letter } from '../mail/letter.ts';
import { mailAdmins } from '../members/mail-admins.ts';
import { discardMedia } from '../uploads/media.ts';
import { changeArea } from './change-area.ts';

export const findHostedFiles: Action<typeof api.findHostedFiles> = async (
  { db },
  { query: { q = '', skip = 0 } },
) => {
  const wanted = new RegExp(`${MEDIA_PATH}[\\w.-]+`).exec(q)?.[0] ?? q;
  const { rows } = await sql<api.HostedFile>`
    select url, thumbnail_url, title, areas.name as area_name, seller.name as org_name
    from areas join organizations as seller on seller.id = org_id, lateral (
      select url, null as thumbnail_url, title from area_files where area_id = areas.id
      union all
      select photo ->> 'url', photo ->> 'thumbnailUrl', null from jsonb_array_elements(photos) as photo
    ) as upload
    where starts_with(url, ${MEDIA_PATH})
      and strpos(lower(concat_ws(' ', url, thumbnail_url, title, areas.name, seller.name)), lower(${wanted})) > 0
    order by areas.updated_at desc, areas.id, title, url
    limit ${PAGE_SIZE} offset ${skip}`.execute(db);
  return { files: rows, next: rows.length === PAGE_SIZE ? skip + PAGE_SIZE : null };
};

function removalLetter(reason: string, link: string): Letter {
  return (t) => ({
    subject: t('fileRemoved.subject'),
    paragraphs: [t('fileRemoved.body', { reason }), link],
  });
}

export const removeHostedFile: Action<typeof api.removeHostedFile> = async (
  context,
  { caller, body: { url, reason } },
) => {
  const params = await findHost(context.db, url);
  if (!params) throw notFound();
  await changeArea(context, { caller, params }, async (trx, { id, orgId, name, photos, files }) => {
    const file = files.find((each) => each.url === url);
    const photo = photos.find((each) => each.url === url || each.thumbnailUrl === url);
    if (!file && !photo) throw notFound();
    await trx
      .deleteFrom('areaFiles')
      .where((eb) => eb.and({ areaId: id, url }))
      .execute();
    await discardMedia(context, trx, photo ? [photo.url, photo.thumbnailUrl] : [url]);
    const link = `${context.settings.publicUrl}/orgs/${orgId}/audit`;
    await mailAdmins(context, trx, orgId, removalLetter(reason, link));
    return {
      columns: { photos: json(photos.filter((each) => each !== photo)) },
      action: 'file_taken_down',
      subject: file ? `${file.title}, ${name}` : name,
      note: reason,
    };
  });
  return {};
};

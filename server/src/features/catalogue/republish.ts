import { documentVersion } from '@fishing-permits/domain/documents';
import type { Db } from '../../db/database.ts';
import { once } from '../../db/installation.ts';
import { entriesOf, lockCatalogue, publishGuides } from './entries.ts';
import { publishAreas } from './publish-areas.ts';

const AREAS_AT_A_TIME = 200;

/** Publishes everything anew, once for each version, so that new fields get their true values. */
export async function republishCatalogue(db: Db): Promise<void> {
  await once(db, `publish-version-${documentVersion()}`, async (trx) => {
    await lockCatalogue(trx);
    const species = await trx.selectFrom('species').selectAll().execute();
    await publishGuides(trx, 'species', entriesOf(species));
    const articles = await trx.selectFrom('articles').selectAll().execute();
    await publishGuides(trx, 'article', entriesOf(articles));

    const areaIds = (await trx.selectFrom('areas').select('id').execute()).map(({ id }) => id);
    while (areaIds.length > 0) await publishAreas(trx, areaIds.splice(0, AREAS_AT_A_TIME));
  });
}

import { json } from '../../db/columns.ts';
import type { Db } from '../../db/database.ts';
import { once } from '../../db/installation.ts';
import { entriesOf, publishGuides } from '../catalogue/entries.ts';
import { readBundledArticles, readBundledSpecies } from './bundled-guides.ts';

/** Fills a new database with the bundled guides. From then on they are the operator's. */
export async function loadGuides(db: Db): Promise<void> {
  await once(db, 'load-guides', async (trx) => {
    const species = readBundledSpecies();
    const articles = readBundledArticles();
    await trx
      .insertInto('species')
      .values(species.map((row) => ({ ...row, translations: json(row.translations) })))
      .execute();
    await trx
      .insertInto('articles')
      .values(articles.map((row) => ({ ...row, translations: json(row.translations) })))
      .execute();
    await publishGuides(trx, 'species', entriesOf(species));
    await publishGuides(trx, 'article', entriesOf(articles));
  });
}

import { randomUUID } from 'node:crypto';
import * as api from '@fishing-permits/domain/api/guides';
import { syncCatalogue, syncHeads } from '@fishing-permits/domain/api/sync';
import { SPECIES_TOPICS } from '@fishing-permits/domain/schemas/guides';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createUser } from '../../../test/factories.ts';
import { startServer } from '../../../test/server.ts';
import { upload } from '../../../test/upload.ts';
import { loadGuides } from './load-guides.ts';

const server = await startServer();
const { db, guest } = server;
const operator = await createUser(server, { isOperator: true });
const bundled = await guest.api(syncCatalogue, { query: { since: 0 } });
const pike = bundled.species.find(({ latinName }) => latinName === 'Esox lucius')!;
const draft = { title: 'Ismete', summary: 'Gädda från isen.', body: 'Borra.', translations: {} };

const statusOf = async (url: string) => (await guest.send({ url })).statusCode;

/** What a device that was up to date gets after `change`. */
async function syncedAfter(change: () => Promise<unknown>) {
  const { catalogue } = await guest.api(syncHeads);
  await change();
  return guest.api(syncCatalogue, { query: { since: catalogue } });
}

test('a new database has every guide in three languages, with its pictures', async () => {
  expect(bundled.species).toHaveLength(35);
  expect(bundled.articles).toHaveLength(10);
  for (const species of bundled.species) {
    for (const text of [species, species.translations.en, species.translations.de]) {
      expect(
        SPECIES_TOPICS.filter((topic) => !text?.[topic]),
        species.latinName,
      ).toEqual([]);
    }
    expect(await statusOf(species.imageUrl.replace('.webp', '-small.webp'))).toBe(200);
  }
  for (const article of bundled.articles) {
    for (const text of [article, article.translations.en, article.translations.de])
      expect(text?.body).toMatch(/^## /);
  }
  for (const { imageUrl } of [...bundled.species, ...bundled.articles]) {
    expect(await statusOf(imageUrl!), imageUrl!).toBe(200);
  }
});

test('the operator’s edits and deletions reach devices, and survive a restart', async () => {
  const { id } = bundled.articles[0]!;
  const changes = await syncedAfter(async () => {
    const body = { ...pike, season: 'Hela året.', latinName: 'Esox alius' };
    await operator.api(api.updateSpecies, { params: { id: pike.id }, body });
    await operator.api(api.deleteArticle, { params: { id } });
    await Promise.all([loadGuides(db), loadGuides(db)]);
  });
  expect(changes).toMatchObject({
    species: [{ ...pike, season: 'Hela året.' }],
    articles: [],
    removedIds: [id],
  });
});

test('saving an article again changes it, and keeps its date', async () => {
  const params = { id: randomUUID() };
  const first = await operator.api(api.saveArticle, { params, body: draft });
  server.clock.advance(60_000);
  const { articles } = await syncedAfter(() =>
    operator.api(api.saveArticle, { params, body: { ...draft, title: 'Angeldon' } }),
  );
  expect(articles).toEqual([{ ...first, title: 'Angeldon' }]);
});

test('an article needs a text, and cannot take a species’ id', async () => {
  await expect(
    operator.api(api.saveArticle, { params: { id: randomUUID() }, body: { ...draft, body: ' ' } }),
  ).rejects.toMatchObject({ code: 'invalid_input', field: 'body' });
  await expect(
    operator.api(api.saveArticle, { params: { id: pike.id }, body: draft }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('an uploaded picture is published, and the one that it replaces is deleted', async () => {
  const create = { width: 8, height: 4, channels: 3, background: 'green' } as const;
  const photo = await sharp({ create }).png().toBuffer();
  const send = (content: Buffer | string, id = pike.id) =>
    upload(operator, api.setSpeciesPicture, content, { params: { id } });

  const first = (await syncedAfter(() => send(photo))).species[0]!.imageUrl;
  const second = (await syncedAfter(() => send(photo))).species[0]!.imageUrl;
  await server.runJobs();
  expect(await Promise.all([pike.imageUrl, first, second].map(statusOf))).toEqual([200, 404, 200]);
  expect((await send('<svg/>')).json()).toMatchObject({ code: 'not_a_picture' });
  expect((await send(photo, randomUUID())).statusCode).toBe(404);
});

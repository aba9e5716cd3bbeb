import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language } from '@fishing-permits/domain/languages';
import { id, listOf, plain, timestamp } from '@fishing-permits/domain/schemas/fields';
import {
  type Article,
  article,
  type Species,
  species,
} from '@fishing-permits/domain/schemas/guides';
import { object } from 'yup';
import { ASSETS_DIR } from '../../paths.ts';

const articleIndex = listOf(object({ id, slug: plain, publishedAt: timestamp }).required());

function read(path: string): Promise<string> {
  return readFile(join(ASSETS_DIR, 'guides', path), 'utf8');
}

/** A file holds a heading, a one-paragraph summary and the body. */
async function readArticleText(slug: string, language: Language): Promise<object> {
  const markdown = await read(`articles/${slug}.${language}.md`);
  const [heading, summary, ...body] = markdown.split(/\r?\n\r?\n/);
  return { title: heading?.replace(/^# /, ''), summary, body: body.join('\n\n') };
}

export async function readBundledSpecies(): Promise<Species[]> {
  return listOf(species).validateSync(JSON.parse(await read('species.json')));
}

export async function readBundledArticles(): Promise<Article[]> {
  const index = articleIndex.validateSync(JSON.parse(await read('articles.json')));
  return Promise.all(
    index.map(async ({ slug, ...entry }) =>
      article.validateSync({
        ...entry,
        ...(await readArticleText(slug, 'sv')),
        translations: {
          en: await readArticleText(slug, 'en'),
          de: await readArticleText(slug, 'de'),
        },
        imageUrl: `/media/articles/${slug}.webp`,
      }),
    ),
  );
}

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Language, translationsFrom } from '@fishing-permits/domain/languages';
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

const GUIDES_DIR = join(ASSETS_DIR, 'guides');

function read(path: string): string {
  return readFileSync(join(GUIDES_DIR, path), 'utf8');
}

/** A file holds a heading, a one-paragraph summary and the body. A language may lack one. */
function readArticleText(slug: string, language: Language): object | undefined {
  const path = `articles/${slug}.${language}.md`;
  if (!existsSync(join(GUIDES_DIR, path))) return undefined;
  const [heading, summary, ...body] = read(path).split(/\r?\n\r?\n/);
  return { title: heading?.replace(/^# /, ''), summary, body: body.join('\n\n') };
}

export function readBundledSpecies(): Species[] {
  return listOf(species).validateSync(JSON.parse(read('species.json')));
}

export function readBundledArticles(): Article[] {
  const index = articleIndex.validateSync(JSON.parse(read('articles.json')));
  return index.map(({ slug, ...entry }) =>
    article.validateSync({
      ...entry,
      ...readArticleText(slug, 'sv'),
      translations: translationsFrom((language) => readArticleText(slug, language)),
      imageUrl: `/media/articles/${slug}.webp`,
    }),
  );
}

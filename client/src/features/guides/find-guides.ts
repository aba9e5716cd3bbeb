import { everyNameOf, speciesName } from '@fishing-permits/domain/species-name';
import { foldText } from '@fishing-permits/domain/fold-text';
import { type Language, localize } from '@fishing-permits/domain/languages';
import type { Article, Species } from '@fishing-permits/domain/schemas/guides';

/** Those that hold every word of the query. One with a text that is exactly the query comes first. */
function matching<Guide>(
  guides: Guide[],
  query: string,
  textsOf: (guide: Guide) => string[],
): Guide[] {
  const wanted = foldText(query);
  return guides
    .map((guide) => ({ guide, texts: textsOf(guide).map(foldText) }))
    .filter(({ texts }) => wanted.split(' ').every((word) => texts.join(' ').includes(word)))
    .sort((a, b) => Number(b.texts.includes(wanted)) - Number(a.texts.includes(wanted)))
    .map(({ guide }) => guide);
}

/** In alphabetical order. Any of a species' names finds it, whatever the reader's language. */
export function findSpecies(all: Species[], language: Language, query = ''): Species[] {
  const collator = new Intl.Collator(language);
  const sorted = [...all].sort((a, b) =>
    collator.compare(speciesName(a, language), speciesName(b, language)),
  );
  return matching(sorted, query, everyNameOf);
}

/** A visitor is likelier to know English than Swedish, so English fills the gaps first. */
export function readableIn<Guide extends Species | Article>(
  guide: Guide,
  language: Language,
): Guide {
  return language === 'sv' ? guide : localize(localize(guide, 'en'), language);
}

/** Newest first, in the reader's language. */
export function findArticles(all: Article[], language: Language, query = ''): Article[] {
  const sorted = all
    .map((article) => readableIn(article, language))
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
  return query
    ? matching(sorted, query, ({ title, summary, body }) => [title, summary, body])
    : sorted;
}

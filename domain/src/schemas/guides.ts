import { type InferType, object } from 'yup';
import { count, id, line, listOf, name, plain, text, timestamp, translationsOf } from './fields.ts';

export const SPECIES_TOPICS = [
  'description',
  'identification',
  'habitat',
  'season',
  'methods',
  'protection',
] as const;

const speciesText = {
  description: text,
  identification: text,
  habitat: text,
  season: text,
  methods: text,
  protection: text,
};

export const species = object({
  id,
  fishbaseSpecCode: count.max(1_000_000),
  commonNameSv: name,
  commonNameEn: name,
  commonNameDe: name,
  latinName: name,
  /** Other names that anglers search by, in any language. */
  otherNames: listOf(name).max(20),
  ...speciesText,
  translations: translationsOf(speciesText),
  imageUrl: plain,
  /** Roughly the largest ever caught in Sweden. A report above these gets a question. */
  maxLengthCm: count.min(1).max(1000),
  maxWeightGrams: count.min(1).max(1_000_000),
}).required();
export type Species = InferType<typeof species>;

/** What the operator's form changes. The scientific name and code say which species it is. */
export const speciesFields = species.omit(['id', 'fishbaseSpecCode', 'latinName', 'imageUrl']);

const articleText = { title: name, summary: line, /** Markdown. */ body: text.required() };

export const article = object({
  id,
  ...articleText,
  translations: translationsOf(articleText),
  imageUrl: plain.nullable(),
  publishedAt: timestamp,
}).required();
export type Article = InferType<typeof article>;

export const articleFields = article.omit(['id', 'imageUrl', 'publishedAt']);

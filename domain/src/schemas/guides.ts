import { type InferType, object } from 'yup';
import { count, id, line, listOf, name, plain, text, timestamp, translationsOf } from './fields.ts';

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
  maxLengthCm: count.max(1000),
  maxWeightGrams: count.max(1_000_000),
}).required();
export type Species = InferType<typeof species>;

const articleText = { title: name, summary: line, /** Markdown. */ body: text };

export const article = object({
  id,
  ...articleText,
  translations: translationsOf(articleText),
  imageUrl: plain.nullable(),
  publishedAt: timestamp,
}).required();
export type Article = InferType<typeof article>;

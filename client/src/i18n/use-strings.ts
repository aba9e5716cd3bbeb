import { type Language, LANGUAGES } from '@fishing-permits/domain/languages';
import { useMemo } from 'react';
import { i18n, useLanguage } from './language';

type Phrases = Record<string, string>;

type Placeholders<Phrase> = Phrase extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** Any text that holds every placeholder of the English phrase. */
type Translation<Phrase> = Phrase extends `${string}{{${infer Name}}}${infer Rest}`
  ? `${string}{{${Name}}}${string}` & Translation<Rest>
  : string;

type Translated<English> = { [Key in keyof English]: Translation<English[Key]> };

/** `fish_one` and `fish_other` are asked for as `fish`, with a `count`. */
type KeyOf<English> = {
  [Key in keyof English]: Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
}[keyof English] &
  string;

type ValueNames<English, Key extends string> = Key extends keyof English
  ? Placeholders<English[Key]>
  : 'count' | Placeholders<English[`${Key}_other` & keyof English]>;

type Values<Name extends string> = [Name] extends [never]
  ? []
  : [values: { [Each in Name]: Each extends 'count' ? number : string | number }];

export interface Strings<English extends Phrases = Phrases> {
  namespace: string;
  english: English;
}

export type Translate<Table extends Strings> = <Key extends KeyOf<Table['english']>>(
  key: Key,
  ...values: Values<ValueNames<Table['english'], Key>>
) => string;

let tableCount = 0;

/** A feature's own words. They travel in its chunk, and a missing translation fails to compile. */
export function defineStrings<const English extends Phrases>(
  table: { en: English } & NoInfer<Record<Exclude<Language, 'en'>, Translated<English>>>,
): Strings<English> {
  const namespace = `strings-${tableCount++}`;
  for (const language of LANGUAGES) i18n.addResourceBundle(language, namespace, table[language]);
  return { namespace, english: table.en };
}

export function useStrings<Table extends Strings>({ namespace }: Table): Translate<Table> {
  const language = useLanguage();
  return useMemo(
    () =>
      (key: string, ...[values]: [{ count?: unknown }?]) =>
        i18n.t(key, {
          lng: language,
          ns: namespace,
          replace: values,
          count: typeof values?.count === 'number' ? values.count : undefined,
        }),
    [language, namespace],
  );
}

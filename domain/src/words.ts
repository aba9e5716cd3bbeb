/** The words of the app, the mail and the PDFs, from the catalogues in `domain/locales`. */
import { createInstance } from 'i18next';
import type English from '../locales/en.json';
import type { Language } from './languages.ts';

type Catalogue = typeof English;
export type Section = keyof Catalogue;

/** The messages' paths, such as `results.valid`. `fish_one` and `fish_other` are both `fish`. */
type Keys<Group, Key = keyof Group> = Key extends keyof Group & string
  ? Group[Key] extends object
    ? `${Key}.${Keys<Group[Key]>}`
    : Key extends `${infer Base}_${Intl.LDMLPluralRule}`
      ? Base
      : Key
  : never;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** The names of the values that a message needs. */
type Needs<Group, Key extends string> = Key extends `${infer Head}.${infer Rest}`
  ? Needs<Group[Head & keyof Group], Rest>
  : Key extends keyof Group
    ? Placeholders<Group[Key]>
    : 'count' | Placeholders<Group[`${Key}_other` & keyof Group]>;

type NeedsInSection<Own, Key extends string> =
  Key extends Keys<Own> ? Needs<Own, Key> : Needs<Catalogue['common'], Key>;

type Values<Name> = [Name] extends [never]
  ? []
  : [values: { [Each in Name & string]: Each extends 'count' ? number : string | number }];

/** Words a message of the section, or else of `common`. A wrong key or value is a type error. */
export type Words<Name extends Section> = <
  Key extends Keys<Catalogue[Name]> | Keys<Catalogue['common']>,
>(
  key: Key,
  ...values: Values<NeedsInSection<Catalogue[Name], Key>>
) => string;

const i18n = createInstance();
void i18n.init({
  resources: {},
  fallbackLng: false,
  fallbackNS: 'common',
  initAsync: false,
  // Nothing here is put into HTML.
  interpolation: { escapeValue: false },
});

/** The server adds every language as it starts, and the app only the one that it shows. */
export function addCatalogue(language: Language, catalogue: Record<string, object>): void {
  for (const [section, messages] of Object.entries(catalogue)) {
    i18n.addResourceBundle(language, section, messages);
  }
}

export function wordsIn<Name extends Section>(language: Language, section: Name): Words<Name> {
  return (key: string, ...[values]: [{ count?: unknown }?]) =>
    i18n.t(key, {
      lng: language,
      ns: section,
      replace: values,
      count: typeof values?.count === 'number' ? values.count : undefined,
    });
}

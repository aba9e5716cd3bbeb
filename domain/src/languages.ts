/**
 * Each language has a catalogue in `domain/locales`. It is named in itself, so that every reader
 * can find theirs.
 */
export const LANGUAGE_DETAILS = {
  sv: { name: 'Svenska', locale: 'sv-SE' },
  en: { name: 'English', locale: 'en-GB' },
  de: { name: 'Deutsch', locale: 'de-DE' },
};
export type Language = keyof typeof LANGUAGE_DETAILS;

export function isLanguage(code: string | null | undefined): code is Language {
  return Object.hasOwn(LANGUAGE_DETAILS, code ?? '');
}

export const LANGUAGES = Object.keys(LANGUAGE_DETAILS).filter(isLanguage);

/** A record's own fields are Swedish. Its translations hold whichever of them exist in other languages. */
export type Translations<Field extends string> = Partial<
  Record<Exclude<Language, 'sv'>, Partial<Record<Field, string>>>
>;

/** A record's translations, with what `translate` gives for each language but Swedish. */
export function translationsFrom<Text>(
  translate: (language: Exclude<Language, 'sv'>) => Text,
): Record<string, Text> {
  const others = LANGUAGES.filter((language) => language !== 'sv');
  return Object.fromEntries(others.map((language) => [language, translate(language)]));
}

/** The record with its text in `language`, falling back to Swedish field by field. */
export function localize<Text extends { translations: Translations<string> }>(
  record: Text,
  language: Language,
): Text {
  if (language === 'sv') return record;
  const translated = Object.entries(record.translations[language] ?? {});
  return { ...record, ...Object.fromEntries(translated.filter(([, text]) => text)) };
}

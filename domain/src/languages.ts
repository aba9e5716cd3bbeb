export const LANGUAGES = ['sv', 'en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A record's own fields are Swedish. Its translations hold whichever of them exist in other languages. */
export type Translations<Field extends string> = Partial<
  Record<Exclude<Language, 'sv'>, Partial<Record<Field, string>>>
>;

/** The record with its text in `language`, falling back to Swedish field by field. */
export function localize<Text extends { translations: Translations<string> }>(
  record: Text,
  language: Language,
): Text {
  if (language === 'sv') return record;
  const translated = Object.entries(record.translations[language] ?? {});
  return { ...record, ...Object.fromEntries(translated.filter(([, text]) => text)) };
}

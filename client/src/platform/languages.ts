import { getLocales } from 'expo-localization';
// Hermes has no Intl.PluralRules, by which i18next chooses a plural form.
import 'intl-pluralrules';

/** The codes of the reader's languages, such as `sv`, the preferred one first. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}

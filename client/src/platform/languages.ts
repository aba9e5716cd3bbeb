import { getLocales } from 'expo-localization';

/** The codes of the reader's languages, such as `sv`, the preferred one first. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap(({ languageCode }) => languageCode ?? []);
}

import { type Language, LANGUAGES } from '@fishing-permits/domain/languages';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { deviceLanguages } from '@/platform/languages';
import { setPageLanguage } from '@/platform/page';
import { getPreference, setPreference } from '@/platform/preferences';

const PREFERENCE = 'language';

/** Each language under its own name, so that a reader finds theirs whatever is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  sv: 'Svenska',
  en: 'English',
  de: 'Deutsch',
};

function firstSpoken(wanted: (string | null)[]): Language {
  return wanted.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export const i18n = createInstance().use(initReactI18next);
i18n.on('languageChanged', setPageLanguage);
// Hermes lacks Intl.PluralRules. i18next then tells one from many, as all three languages do.
void i18n.init({
  lng: firstSpoken([getPreference(PREFERENCE), ...deviceLanguages()]),
  resources: {},
  fallbackLng: false,
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

/** The reader's choice, or else the first of the device's languages that the app speaks. */
export function useLanguage(): Language {
  useTranslation(undefined, { useSuspense: false });
  return firstSpoken([i18n.language]);
}

export function setLanguage(language: Language): void {
  setPreference(PREFERENCE, language);
  void i18n.changeLanguage(language);
}

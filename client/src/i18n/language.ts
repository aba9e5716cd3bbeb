import { isLanguage, type Language, LANGUAGES } from '@fishing-permits/domain/languages';
import { useSyncExternalStore } from 'react';
import { deviceLanguages } from '@/platform/languages';
import { setPageLanguage } from '@/platform/page';
import { getPreference, setPreference } from '@/platform/preferences';
import { loadCatalogue } from './load-catalogue';

const PREFERENCE = 'language';
const RETRY_MS = 2000;

/** The reader's choice, or else the first of the device's languages that the app speaks. */
let wanted = [getPreference(PREFERENCE), ...deviceLanguages()].find(isLanguage) ?? 'en';
let loaded: Language | undefined;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function show(language: Language): void {
  loaded = language;
  setPageLanguage(language);
  for (const listener of listeners) listener();
}

/** A permit must open offline, so any catalogue that the device has is better than none. */
async function showFirstAvailable(): Promise<void> {
  for (const language of new Set([wanted, 'en' as const, ...LANGUAGES])) {
    try {
      await loadCatalogue(language);
      return show(language);
    } catch {
      continue;
    }
  }
  setTimeout(() => void showFirstAvailable(), RETRY_MS);
}

void showFirstAvailable();

export function currentLanguage(): Language {
  return loaded ?? wanted;
}

/** Undefined until the first catalogue has arrived. No screen is drawn before that. */
export function useLoadedLanguage(): Language | undefined {
  return useSyncExternalStore(subscribe, () => loaded);
}

export function useLanguage(): Language {
  return useLoadedLanguage() ?? wanted;
}

/** Fails, and changes nothing that shows or is stored, if the catalogue cannot be downloaded. */
export async function setLanguage(language: Language): Promise<void> {
  wanted = language;
  await loadCatalogue(language);
  // A later choice may have overtaken this one.
  if (wanted !== language) return;
  setPreference(PREFERENCE, language);
  show(language);
}

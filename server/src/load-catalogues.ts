import { LANGUAGES } from '@fishing-permits/domain/languages';
import { addCatalogue } from '@fishing-permits/domain/words';

export async function loadCatalogues(): Promise<void> {
  for (const language of LANGUAGES) {
    // The bundler finds the files by this relative path.
    const file = await import(`../../domain/locales/${language}.json`, { with: { type: 'json' } });
    addCatalogue(language, file.default);
  }
}

import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import type { Language } from '@fishing-permits/domain/languages';
import { addCatalogue } from '@fishing-permits/domain/words';
import { catalogueFiles } from './catalogue-files';

export async function loadCatalogue(language: Language): Promise<void> {
  try {
    addCatalogue(language, (await catalogueFiles(`./${language}.json`)).default);
  } catch (error) {
    throw new Unreachable(error);
  }
}

import type { Language } from '@fishing-permits/domain/languages';
import type { Species } from '@fishing-permits/domain/schemas/guides';

export const NAME_FIELDS = { sv: 'commonNameSv', en: 'commonNameEn', de: 'commonNameDe' } as const;

export function speciesName(species: Species, language: Language): string {
  return species[NAME_FIELDS[language]];
}

export function everyNameOf(species: Species): string[] {
  const { commonNameSv, commonNameEn, commonNameDe, latinName, otherNames } = species;
  return [commonNameSv, commonNameEn, commonNameDe, latinName, ...otherNames];
}

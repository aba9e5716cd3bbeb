import type { Language } from './languages.ts';
import type { Species } from './schemas/guides.ts';

/** A species has a name in these languages. Readers of any other get the English one. */
export const NAME_FIELDS = { sv: 'commonNameSv', en: 'commonNameEn', de: 'commonNameDe' } as const;

export function hasSpeciesNames(language: Language): language is keyof typeof NAME_FIELDS {
  return language in NAME_FIELDS;
}

export function speciesName(species: Species, language: Language): string {
  return species[NAME_FIELDS[hasSpeciesNames(language) ? language : 'en']];
}

export function everyNameOf(species: Species): string[] {
  const names = Object.values(NAME_FIELDS).map((field) => species[field]);
  return [...names, species.latinName, ...species.otherNames];
}

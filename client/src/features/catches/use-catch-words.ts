import type { Species } from '@fishing-permits/domain/schemas/guides';
import { speciesName } from '@fishing-permits/domain/species-name';
import { useSpecies } from '@/data/catalogue';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';

interface CatchWords {
  guide: readonly Species[];
  speciesOf: (speciesId: string) => Species | undefined;
  nameOf: (speciesId: string) => string;
  /** "74 cm, 2.5 kg", or whichever of them is known. */
  sizeOf: (lengthCm: number | null, weightGrams: number | null) => string;
}

export function useCatchWords(): CatchWords {
  const t = useWords('catches');
  const format = useFormat();
  const language = useLanguage();
  const guide = useSpecies() ?? [];
  const speciesOf = (speciesId: string): Species | undefined =>
    guide.find(({ id }) => id === speciesId);

  return {
    guide,
    speciesOf,
    nameOf(speciesId) {
      const species = speciesOf(speciesId);
      return species ? speciesName(species, language) : t('unknownSpecies');
    },
    sizeOf: (lengthCm, weightGrams) =>
      [
        lengthCm && `${format.number(lengthCm)}\u00a0cm`,
        weightGrams && `${format.number(weightGrams / 1000, 3)}\u00a0kg`,
      ]
        .filter(Boolean)
        .join(', '),
  };
}

import { type Language, LANGUAGES, translationsFrom } from '@fishing-permits/domain/languages';
import type { ProductInput } from '@fishing-permits/domain/schemas/area-draft';
import { wordsIn } from '@fishing-permits/domain/words';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/data/api-query';
import { loadCatalogue } from '@/i18n/load-catalogue';

/** All but the price, which only the seller can know. */
export type ProductTemplate = Omit<ProductInput, 'priceOre'> & { priceOre?: number };

type Kind = 'hours24' | 'day' | 'week' | 'year' | 'family' | 'youth';

function textOf(kind: Kind, language: Language): { name: string; condition?: string } {
  const t = wordsIn(language, 'productTemplates');
  return { name: t(`names.${kind}`), ...(kind === 'youth' && { condition: t('youthCondition') }) };
}

function template(kind: Kind, terms: Partial<ProductTemplate>): ProductTemplate {
  return {
    kind: 'hours',
    durationHours: 24,
    durationDays: 1,
    season: { from: '01-01', to: '12-31' },
    closedPeriods: [],
    condition: null,
    question: null,
    ...textOf(kind, 'sv'),
    translations: translationsFrom((language) => textOf(kind, language)),
    active: true,
    buyerChoosesHour: false,
    dailyQuota: null,
    maxCompanions: 0,
    ...terms,
  };
}

async function loadTemplates(): Promise<ProductTemplate[]> {
  await Promise.all(LANGUAGES.map(loadCatalogue));
  return [
    template('hours24', {}),
    template('day', { kind: 'days' }),
    template('week', { durationHours: 168 }),
    template('year', { kind: 'season' }),
    template('family', { maxCompanions: 4 }),
    template('youth', { kind: 'season', priceOre: 0 }),
  ];
}

/** A template names its product in every language, so it waits for every catalogue. */
export function useProductTemplates(): UseQueryResult<ProductTemplate[]> {
  return useQuery({ queryKey: ['product-templates'], queryFn: loadTemplates }, queryClient);
}

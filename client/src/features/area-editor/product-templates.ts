import type { ProductInput } from '@fishing-permits/domain/schemas/area-draft';

/** All but the price, which only the seller can know. */
export type ProductTemplate = Omit<ProductInput, 'priceOre'> & { priceOre?: number };

function template(
  [name, en, de]: [string, string, string],
  terms: Partial<ProductTemplate>,
): ProductTemplate {
  return {
    name,
    kind: 'hours',
    durationHours: 24,
    durationDays: 1,
    season: { from: '01-01', to: '12-31' },
    closedPeriods: [],
    condition: null,
    question: null,
    translations: { en: { name: en }, de: { name: de } },
    active: true,
    buyerChoosesHour: false,
    dailyQuota: null,
    maxCompanions: 0,
    ...terms,
  };
}

export const PRODUCT_TEMPLATES = [
  template(['Dygnskort', '24-hour permit', '24-Stunden-Karte'], {}),
  template(['Dagkort', 'Day permit', 'Tageskarte'], { kind: 'days' }),
  template(['Veckokort', 'Week permit', 'Wochenkarte'], { durationHours: 168 }),
  template(['Årskort', 'Year permit', 'Jahreskarte'], { kind: 'season' }),
  template(['Familjekort', 'Family permit', 'Familienkarte'], { maxCompanions: 4 }),
  template(['Ungdomskort', '', ''], {
    kind: 'season',
    priceOre: 0,
    condition: 'Under 16 år',
    translations: {
      en: { name: 'Youth permit', condition: 'Under 16' },
      de: { name: 'Jugendkarte', condition: 'Unter 16' },
    },
  }),
];

/** Invented records for tests. Each function takes the fields that a test cares about. */

import type { Area } from '@fishing-permits/domain/schemas/area';
import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import type { Article, Species } from '@fishing-permits/domain/schemas/guides';
import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { HOUR_MS, swedishDay } from '@fishing-permits/domain/swedish-time';

export function sampleId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export const IDS = {
  org: sampleId(1),
  area: sampleId(2),
  product: sampleId(3),
  species: sampleId(4),
  article: sampleId(5),
  user: sampleId(6),
  license: sampleId(7),
  report: sampleId(8),
};

export const PASSWORD = 'correct horse battery';

const ORG_NAME = 'Exempelföreningen';
const CREATED_AT = '2027-01-01T12:00:00.000Z';

export function hoursFromNow(hours: number): string {
  return new Date(Math.floor(Date.now() / 1000) * 1000 + hours * HOUR_MS).toISOString();
}

export function sampleProduct(fields: Partial<PermitProduct> = {}): PermitProduct {
  return {
    id: IDS.product,
    areaId: IDS.area,
    name: 'Dygnskort',
    kind: 'hours',
    durationHours: 24,
    durationDays: null,
    season: null,
    closedPeriods: [],
    condition: null,
    question: null,
    translations: { en: { name: '24-hour permit' } },
    priceOre: 12_500,
    currency: 'SEK',
    active: true,
    buyerChoosesHour: false,
    dailyQuota: null,
    maxCompanions: 0,
    snapshotId: 'first',
    ...fields,
  };
}

export function sampleArea(fields: Partial<Area> = {}): Area {
  const id = fields.id ?? IDS.area;
  return {
    id,
    name: 'Vänern',
    municipality: 'Karlstad',
    county: 'Värmland',
    center: { lat: 59, lon: 13.5 },
    thumbnailUrl: null,
    speciesIds: [IDS.species],
    lowestPriceOre: 12_500,
    orgId: IDS.org,
    orgName: ORG_NAME,
    isSample: true,
    takesPayments: true,
    description: 'Sveriges största sjö.',
    rules: 'Högst tre gäddor per dygn.',
    translations: {
      en: { description: 'Sweden’s largest lake.', rules: 'At most three pike a day.' },
    },
    boundary: {
      type: 'Polygon',
      coordinates: [
        [
          [13, 58.5],
          [14, 58.5],
          [13.5, 59.5],
          [13, 58.5],
        ],
      ],
    },
    photoUrls: [],
    photos: [],
    species: [{ speciesId: IDS.species, presence: 'common' }],
    pointsOfInterest: [],
    files: [],
    products: [sampleProduct({ areaId: id })],
    catchReporting: 'optional',
    catchTotals: [],
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function sampleSpecies(fields: Partial<Species> = {}): Species {
  return {
    id: IDS.species,
    fishbaseSpecCode: 258,
    commonNameSv: 'Gädda',
    commonNameEn: 'Northern pike',
    commonNameDe: 'Hecht',
    latinName: 'Esox lucius',
    otherNames: [],
    description: 'En rovfisk.',
    identification: 'Lång och grön.',
    habitat: 'Vassvikar.',
    season: 'Vår och höst.',
    methods: 'Spinnfiske.',
    protection: '',
    translations: { en: { description: 'A predator.' } },
    imageUrl: '/media/species/esox-lucius.webp',
    maxLengthCm: 135,
    maxWeightGrams: 22_000,
    ...fields,
  };
}

export function sampleArticle(fields: Partial<Article> = {}): Article {
  return {
    id: IDS.article,
    title: 'Spinnfiske',
    summary: 'Kasta och veva.',
    body: 'Börja med ett skeddrag.',
    translations: {
      en: { title: 'Spinning', summary: 'Cast and reel.', body: 'Start with a spoon.' },
    },
    imageUrl: null,
    publishedAt: CREATED_AT,
    ...fields,
  };
}

export function sampleProfile(fields: Partial<Profile> = {}): Profile {
  return {
    userId: IDS.user,
    email: 'angler@example.com',
    displayName: 'Åsa Öberg',
    language: 'en',
    isOperator: false,
    memberships: [],
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function sampleMember(role: 'inspector' | 'admin', fields: Partial<Profile> = {}): Profile {
  return sampleProfile({ memberships: [{ orgId: IDS.org, orgName: ORG_NAME, role }], ...fields });
}

/** Active now. */
function sampleFacts() {
  return {
    id: IDS.license,
    cardNumber: '123456789',
    orgId: IDS.org,
    areaId: IDS.area,
    productId: IDS.product,
    holderName: 'Åsa Öberg',
    validFrom: hoursFromNow(-1),
    validTo: hoursFromNow(23),
    status: 'paid' as const,
    revision: 1,
    companions: [],
    answer: null,
  };
}

/** Its codes have the right form, but nobody has signed them. */
export function sampleLicense(fields: Partial<License> = {}): License {
  const facts = { ...sampleFacts(), ...fields };
  const { name, rules, translations } = sampleArea();
  const qrPayload = `${facts.cardNumber}.${Date.parse(facts.validTo) / 1000}.${'A'.repeat(22)}`;
  return {
    orderId: facts.id,
    userId: IDS.user,
    holderPhone: null,
    pricePaidOre: 12_500,
    refundedOre: 0,
    paymentRef: 'payment',
    qrPayload,
    qrCode: qrPayload,
    snapshot: {
      seller: {
        name: ORG_NAME,
        orgNumber: '000000-0000',
        vatRate: 0,
        vatExemption: 'non_profit',
        isSample: true,
      },
      area: { name, rules, translations: { en: { rules: translations.en?.rules } } },
      product: sampleProduct(),
    },
    createdAt: CREATED_AT,
    ...facts,
  };
}

export function sampleRecord(fields: Partial<LicenseRecord> = {}): LicenseRecord {
  return {
    ...sampleFacts(),
    areaName: 'Vänern',
    product: sampleProduct(),
    hasReported: false,
    recentChecks: [],
    codeHashes: [],
    ...fields,
  };
}

export function sampleReport(fields: Partial<CatchReport> = {}): CatchReport {
  return {
    id: IDS.report,
    licenseId: IDS.license,
    areaId: IDS.area,
    date: '2027-01-02',
    method: null,
    hoursFished: null,
    catches: [],
    ...fields,
  };
}

/** A request to report no catch on a license's first day. */
export function reportOn({ id, validFrom }: { id: string; validFrom: string }) {
  const body = { licenseId: id, date: swedishDay(validFrom), catches: [] };
  return { params: { id: sampleId(Math.floor(Math.random() * 1e12)) }, body };
}

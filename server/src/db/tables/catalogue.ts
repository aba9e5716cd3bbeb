import type {
  Area,
  AreaFile,
  AreaSpecies,
  PointOfInterest,
} from '@fishing-permits/domain/schemas/area';
import type { Article, Species } from '@fishing-permits/domain/schemas/guides';
import type { LicenseSnapshot } from '@fishing-permits/domain/schemas/license';
import type { PermitProduct, YearlyRange } from '@fishing-permits/domain/schemas/product';
import type { Generated, GeneratedAlways } from 'kysely';
import type {
  Json,
  JsonWithDefault,
  NullableJson,
  Timestamp,
  TimestampWithDefault,
} from '../columns.ts';

type Identified<Row> = Omit<Row, 'id'> & { id: Generated<string> };
type Translated<Row extends { translations: unknown }> = Omit<Row, 'translations'> & {
  translations: JsonWithDefault<Row['translations']>;
};

export type Feed = 'catalogue' | 'area_details';

export interface CatalogueTables {
  species: Identified<Translated<Species>>;
  articles: Identified<Translated<Omit<Article, 'publishedAt'>>> & { publishedAt: Timestamp };
  areas: {
    id: Generated<string>;
    orgId: string;
    name: string;
    municipality: string;
    county: string;
    description: string;
    rules: string;
    translations: JsonWithDefault<Area['translations']>;
    /** A draft may lack its center and boundary. */
    center: NullableJson<Area['center']>;
    boundary: NullableJson<Area['boundary']>;
    photos: JsonWithDefault<Area['photos']>;
    catchReporting: Generated<Area['catchReporting']>;
    catchTotals: JsonWithDefault<Area['catchTotals']>;
    published: Generated<boolean>;
    updatedAt: TimestampWithDefault;
  };
  areaSpecies: AreaSpecies & { areaId: string };
  pointsOfInterest: Identified<PointOfInterest>;
  areaFiles: Identified<AreaFile>;
  permitProducts: {
    id: Generated<string>;
    areaId: string;
    position: GeneratedAlways<number>;
    name: string;
    kind: Generated<PermitProduct['kind']>;
    durationHours: number | null;
    durationDays: number | null;
    season: NullableJson<YearlyRange>;
    buyerChoosesHour: Generated<boolean>;
    closedPeriods: JsonWithDefault<YearlyRange[]>;
    dailyQuota: number | null;
    maxCompanions: Generated<number>;
    condition: string | null;
    question: string | null;
    translations: JsonWithDefault<PermitProduct['translations']>;
    priceOre: number;
    currency: Generated<'SEK'>;
    active: Generated<boolean>;
  };
  snapshots: {
    id: string;
    seller: Json<LicenseSnapshot['seller']>;
    area: Json<LicenseSnapshot['area']>;
    product: Json<LicenseSnapshot['product']>;
    areaName: GeneratedAlways<string>;
    version: Generated<number>;
  };
  currentSnapshots: { productId: string; snapshotId: string };
  catalogueEntries: {
    feed: Feed;
    id: string;
    kind: 'area' | 'species' | 'article';
    counter: number;
    /** What devices get. Null is a tombstone. */
    document: NullableJson<object>;
    version: Generated<number>;
  };
}

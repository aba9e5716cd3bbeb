import type { VatRate } from '@fishing-permits/domain/money';
import type { PermitProduct, ProductTerms } from '@fishing-permits/domain/schemas/product';
import { sql } from 'kysely';
import { batchedLookup } from '../../db/batched-lookup.ts';
import type { Db } from '../../db/database.ts';
import { notFound } from '../../http/errors.ts';

/** A product, with all that decides whether and how it is sold. */
export interface Offer extends Pick<
  PermitProduct,
  'id' | 'areaId' | 'priceOre' | 'buyerChoosesHour' | 'dailyQuota' | 'maxCompanions' | 'snapshotId'
> {
  terms: ProductTerms;
  areaName: string;
  isListed: boolean;
  orgId: string;
  vatRate: VatRate;
  payoutAccount: string | null;
  takesPayments: boolean;
  salesWait: boolean;
  offersSwish: boolean;
  requiresReports: boolean;
}

const findOffer = batchedLookup('permitProducts.id', (db) =>
  db
    .selectFrom('permitProducts')
    .innerJoin('currentSnapshots', 'productId', 'permitProducts.id')
    .innerJoin('snapshots', 'snapshots.id', 'snapshotId')
    .innerJoin('areas', 'areas.id', 'permitProducts.areaId')
    .innerJoin('organizations', 'organizations.id', 'areas.orgId')
    .select([
      'permitProducts.id',
      'permitProducts.areaId',
      'priceOre',
      'buyerChoosesHour',
      'dailyQuota',
      'maxCompanions',
      'snapshotId',
      'product as terms',
      'areaName',
      'areas.orgId',
      'vatRate',
      'payoutAccount',
      'takesPayments',
      'salesWait',
      sql<boolean>`offers_swish and takes_swish`.as('offersSwish'),
      sql<boolean>`permit_products.active and published and organizations.active`.as('isListed'),
      sql<boolean>`catch_reporting = 'required'`.as('requiresReports'),
    ]),
);

export async function readOffer(db: Db, productId: string): Promise<Offer> {
  const [offer] = await findOffer(db, productId);
  if (!offer) throw notFound();
  return offer;
}

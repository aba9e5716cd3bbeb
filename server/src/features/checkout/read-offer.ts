import type { VatRate } from '@fishing-permits/domain/money';
import type { PermitProduct, ProductTerms } from '@fishing-permits/domain/schemas/product';
import { sql } from 'kysely';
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
  offersSwish: boolean;
  requiresReports: boolean;
}

export async function readOffer(db: Db, productId: string): Promise<Offer> {
  const { rows } = await sql<Offer>`
    select p.id, p.area_id, p.price_ore, p.buyer_chooses_hour, p.daily_quota, p.max_companions,
      c.snapshot_id, s.product as terms, p.active and a.published and o.active as is_listed,
      s.area_name, a.org_id, o.vat_rate, o.payout_account, o.takes_payments, o.offers_swish,
      a.catch_reporting = 'required' as requires_reports
    from permit_products p
    join current_snapshots c on c.product_id = p.id
    join snapshots s on s.id = c.snapshot_id
    join areas a on a.id = p.area_id
    join organizations o on o.id = a.org_id
    where p.id = ${productId}`.execute(db);
  const [offer] = rows;
  if (!offer) throw notFound();
  return offer;
}

import type { Area } from '@fishing-permits/domain/schemas/area';
import type { LicenseSnapshot } from '@fishing-permits/domain/schemas/license';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { digestOf } from '../../digest.ts';

type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** An area as its seller has it now, listed or not. */
export interface AreaState {
  /** A draft may lack its place. */
  area: Omit<Area, 'center' | 'boundary'> & Pick<Row<'areas'>, 'center' | 'boundary'>;
  published: boolean;
  /** Published, by a seller who is active. */
  listed: boolean;
  /** Retired ones too. `area.products` has only those on sale. */
  products: (PermitProduct & { snapshot: LicenseSnapshot })[];
}

const PRESENCE_ORDER = ['common', 'occasional', 'rare'];

function snapshotOf(
  org: Row<'organizations'>,
  area: Row<'areas'>,
  product: Row<'permitProducts'>,
): LicenseSnapshot {
  const { orgNumber, vatRate, vatExemption, isSample } = org;
  const {
    name,
    kind,
    durationHours,
    durationDays,
    season,
    closedPeriods,
    condition,
    question,
    translations,
  } = product;
  const { en, de } = area.translations;
  return {
    seller: { name: org.name, orgNumber, vatRate, vatExemption, isSample },
    area: {
      name: area.name,
      rules: area.rules,
      translations: { en: { rules: en?.rules }, de: { rules: de?.rules } },
    },
    product: {
      name,
      kind,
      durationHours,
      durationDays,
      season,
      closedPeriods,
      condition,
      question,
      translations,
    },
  };
}

function byArea<Part extends { areaId: string }>(parts: Part[]): (areaId: string) => Part[] {
  const groups = Map.groupBy(parts, ({ areaId }) => areaId);
  return (areaId) => groups.get(areaId) ?? [];
}

export async function readAreas(db: Db, areaIds: string[]): Promise<AreaState[]> {
  if (areaIds.length === 0) return [];
  const areas = await db.selectFrom('areas').selectAll().where('id', 'in', areaIds).execute();
  const orgRows = await db
    .selectFrom('organizations')
    .selectAll()
    .where('id', 'in', db.selectFrom('areas').select('orgId').where('id', 'in', areaIds))
    .execute();
  const orgs = new Map(orgRows.map((org) => [org.id, org]));
  const speciesOf = byArea(
    await db
      .selectFrom('areaSpecies')
      .selectAll()
      .where('areaId', 'in', areaIds)
      .orderBy('speciesId')
      .execute(),
  );
  const pointsOf = byArea(
    await db
      .selectFrom('pointsOfInterest')
      .selectAll()
      .where('areaId', 'in', areaIds)
      .orderBy('name')
      .orderBy('id')
      .execute(),
  );
  const filesOf = byArea(
    await db
      .selectFrom('areaFiles')
      .selectAll()
      .where('areaId', 'in', areaIds)
      .orderBy('title')
      .orderBy('id')
      .execute(),
  );
  const productsOf = byArea(
    await db
      .selectFrom('permitProducts')
      .selectAll()
      .where('areaId', 'in', areaIds)
      .orderBy('position')
      .execute(),
  );

  return areas.flatMap((row) => {
    const org = orgs.get(row.orgId);
    if (!org) return [];
    const products = productsOf(row.id).map((product) => {
      const snapshot = snapshotOf(org, row, product);
      return { ...product, snapshot, snapshotId: digestOf(snapshot) };
    });
    const onSale = products
      .filter(({ active }) => active)
      .map(({ snapshot: _snapshot, ...product }) => product);
    const paidPricesOre = onSale.map(({ priceOre }) => priceOre).filter((priceOre) => priceOre > 0);
    const freeOrNothing = onSale.length > 0 ? 0 : null;
    const species = speciesOf(row.id).toSorted(
      (a, b) => PRESENCE_ORDER.indexOf(a.presence) - PRESENCE_ORDER.indexOf(b.presence),
    );
    const area = {
      ...row,
      orgName: org.name,
      isSample: org.isSample,
      takesPayments: org.takesPayments,
      thumbnailUrl: row.photos[0]?.thumbnailUrl ?? null,
      photoUrls: row.photos.map(({ url }) => url),
      species,
      speciesIds: species.map(({ speciesId }) => speciesId),
      pointsOfInterest: pointsOf(row.id),
      files: filesOf(row.id),
      products: onSale,
      // A free youth permit must not make a water look free.
      lowestPriceOre: paidPricesOre.length > 0 ? Math.min(...paidPricesOre) : freeOrNothing,
    };
    return { area, products, published: row.published, listed: row.published && org.active };
  });
}

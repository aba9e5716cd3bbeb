import { translationsFrom } from '@fishing-permits/domain/languages';
import { pickFields } from '@fishing-permits/domain/pick-fields';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { LicenseSnapshot } from '@fishing-permits/domain/schemas/license';
import { type PermitProduct, productTerms } from '@fishing-permits/domain/schemas/product';
import { CamelCasePlugin, type Selectable } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { digestOf } from '../../digest.ts';

type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

/** An area as its seller has it now, listed or not. */
export interface AreaState {
  /** A draft may have no boundary or centre yet. */
  area: Omit<Area, 'center' | 'boundary'> & Pick<Row<'areas'>, 'center' | 'boundary'>;
  published: boolean;
  /** Published, by a seller who is active. */
  listed: boolean;
  /** This includes retired products. `area.products` has only those on sale. */
  products: (PermitProduct & { snapshot: LicenseSnapshot })[];
}

function snapshotOf(
  org: Row<'organizations'>,
  { name, rules, translations }: Row<'areas'>,
  product: Row<'permitProducts'>,
): LicenseSnapshot {
  const { orgNumber, vatRate, vatExemption, isSample } = org;
  const translatedRules = translationsFrom((language) => ({
    rules: translations[language]?.rules,
  }));
  return {
    seller: { name: org.name, orgNumber, vatRate, vatExemption, isSample },
    area: { name, rules, translations: translatedRules },
    product: pickFields(productTerms, product),
  };
}

export async function readAreas(db: Db, areaIds: string[]): Promise<AreaState[]> {
  if (areaIds.length === 0) return [];
  const rows = await db
    .selectFrom('areas')
    .selectAll()
    .select((eb) => {
      const id = eb.ref('areas.id');
      const org = eb
        .selectFrom('organizations')
        .selectAll('organizations')
        .whereRef('id', '=', 'areas.orgId');
      const species = eb
        .selectFrom('areaSpecies')
        .selectAll('areaSpecies')
        .where('areaId', '=', id);
      const points = eb
        .selectFrom('pointsOfInterest')
        .selectAll('pointsOfInterest')
        .where('areaId', '=', id);
      const files = eb.selectFrom('areaFiles').selectAll('areaFiles').where('areaId', '=', id);
      const products = eb
        .selectFrom('permitProducts')
        .selectAll('permitProducts')
        .where('areaId', '=', id);
      return [
        jsonObjectFrom(org).$notNull().as('org'),
        // The values of `presence` sort alphabetically from the commonest to the rarest.
        jsonArrayFrom(species.orderBy('presence').orderBy('speciesId')).as('species'),
        jsonArrayFrom(points.orderBy('name').orderBy('id')).as('pointsOfInterest'),
        jsonArrayFrom(files.orderBy('title').orderBy('id')).as('files'),
        jsonArrayFrom(products.orderBy('position')).as('products'),
      ];
    })
    .where('id', 'in', areaIds)
    // The database's own plugin leaves keys inside JSON alone, and here they are columns' names.
    .withPlugin(new CamelCasePlugin())
    .execute();

  return rows.map(({ org, ...row }) => {
    const products = row.products.map((product) => {
      const snapshot = snapshotOf(org, row, product);
      return { ...product, snapshot, snapshotId: digestOf(snapshot) };
    });
    const onSale = products
      .filter(({ active }) => active)
      .map(({ snapshot: _snapshot, ...product }) => product);
    const paidPricesOre = onSale.map(({ priceOre }) => priceOre).filter((priceOre) => priceOre > 0);
    const freeOrNothing = onSale.length > 0 ? 0 : null;
    const area = {
      ...row,
      orgName: org.name,
      isSample: org.isSample,
      takesPayments: org.takesPayments,
      thumbnailUrl: row.photos[0]?.thumbnailUrl ?? null,
      photoUrls: row.photos.map(({ url }) => url),
      speciesIds: row.species.map(({ speciesId }) => speciesId),
      products: onSale,
      // A free youth permit must not make a water look free.
      lowestPriceOre: paidPricesOre.length > 0 ? Math.min(...paidPricesOre) : freeOrNothing,
    };
    return { area, products, published: row.published, listed: row.published && org.active };
  });
}

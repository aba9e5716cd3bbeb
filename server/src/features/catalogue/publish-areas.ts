import { documentVersion } from '@fishing-permits/domain/documents';
import { pickFields } from '@fishing-permits/domain/pick-fields';
import { areaSummary } from '@fishing-permits/domain/schemas/area';
import { json } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import { lockCatalogue, writeEntries } from './entries.ts';
import { type AreaState, readAreas } from './read-areas.ts';

async function storeSnapshots(trx: Trx, products: AreaState['products']): Promise<void> {
  if (products.length === 0) return;
  await trx
    .insertInto('snapshots')
    .values(
      products.map(({ snapshotId, snapshot: { seller, area, product } }) => ({
        id: snapshotId,
        seller: json(seller),
        area: json(area),
        product: json(product),
        version: documentVersion(),
      })),
    )
    .onConflict((row) => row.doNothing())
    .execute();
  await trx
    .insertInto('currentSnapshots')
    .values(products.map(({ id, snapshotId }) => ({ productId: id, snapshotId })))
    .onConflict((row) =>
      row.column('productId').doUpdateSet((eb) => ({ snapshotId: eb.ref('excluded.snapshotId') })),
    )
    .execute();
}

/**
 * Brings what anglers see, and the terms that new licenses get, in line with the tables. Call it
 * last in any transaction that changed or deleted an area or its parts.
 */
export async function publishAreas(trx: Trx, areaIds: string[]): Promise<void> {
  await lockCatalogue(trx);
  const states = await readAreas(trx, areaIds);
  await storeSnapshots(
    trx,
    states.flatMap(({ products }) => products),
  );

  const listed = new Map(
    states.filter((state) => state.listed).map((state) => [state.area.id, state]),
  );
  const entries = areaIds.map((id) => ({ id, state: listed.get(id) }));
  await writeEntries(
    trx,
    'catalogue',
    'area',
    entries.map(({ id, state }) => ({
      id,
      document: state ? pickFields(areaSummary, state.area) : null,
    })),
  );
  await writeEntries(
    trx,
    'area_details',
    'area',
    entries.map(({ id, state }) => ({ id, document: state?.area ?? null })),
  );
}

/** Publishes all of a seller's areas, after a change to the seller itself. */
export async function publishSeller(trx: Trx, orgId: string): Promise<void> {
  await lockCatalogue(trx);
  const areas = await trx.selectFrom('areas').select('id').where('orgId', '=', orgId).execute();
  await publishAreas(
    trx,
    areas.map(({ id }) => id),
  );
}

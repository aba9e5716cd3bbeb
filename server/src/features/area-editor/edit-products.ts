import type * as api from '@fishing-permits/domain/api/area-editor';
import type { Checked } from '@fishing-permits/domain/api/endpoint';
import { formatOre } from '@fishing-permits/domain/money';
import type { AreaDraft } from '@fishing-permits/domain/schemas/area-draft';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { json, nullableJson } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import { checkEdit, idFor } from '../../http/edits.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { type Change, changeArea, requireRoom } from './change-area.ts';

function productsOf(area: AreaDraft): AreaDraft['products'] {
  return [...area.products, ...area.retiredProducts];
}

/** Licenses keep the snapshot that they were sold on, so the row can change freely. */
async function writeProduct(
  trx: Trx,
  area: AreaDraft,
  id: string,
  edit: Checked<typeof api.saveProduct>['body'],
): Promise<Change | null> {
  const stored = productsOf(area).find((each) => each.id === id);
  const product = checkEdit(edit, stored);
  if (!product) return null;
  if (!stored) requireRoom(productsOf(area), UPLOAD_LIMITS.productsPerArea);
  const columns = {
    ...product,
    season: nullableJson(product.season),
    closedPeriods: json(product.closedPeriods),
    translations: json(product.translations),
  };
  await trx
    .insertInto('permitProducts')
    .values({ ...columns, id, areaId: area.id })
    .onConflict((row) => row.column('id').doUpdateSet(columns))
    .execute();
  return {
    action: stored ? 'product_changed' : 'product_created',
    subject: `${product.name}, ${area.name}`,
    note: formatOre(product.priceOre),
  };
}

export const createProduct: Action<typeof api.createProduct> = (context, call) => {
  const { requestId, ...edit } = call.body;
  return changeArea(context, call, (trx, area) =>
    writeProduct(trx, area, idFor(area.id, requestId), edit),
  );
};

export const saveProduct: Action<typeof api.saveProduct> = (context, call) =>
  changeArea(context, call, (trx, area) => {
    if (!productsOf(area).some(({ id }) => id === call.params.partId)) throw notFound();
    return writeProduct(trx, area, call.params.partId, call.body);
  });

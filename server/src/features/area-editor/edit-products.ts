import type * as api from '@fishing-permits/domain/api/area-editor';
import { formatOre } from '@fishing-permits/domain/money';
import type { ProductInput } from '@fishing-permits/domain/schemas/area-draft';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import type { InsertObject, UpdateObject } from 'kysely';
import { json, nullableJson } from '../../db/columns.ts';
import type { Tables } from '../../db/tables.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { changeArea, requireRoom } from './change-area.ts';

type Row = InsertObject<Tables, 'permitProducts'> & UpdateObject<Tables, 'permitProducts'>;

function toRow(areaId: string, product: ProductInput): Row {
  return {
    ...product,
    areaId,
    season: nullableJson(product.season),
    closedPeriods: json(product.closedPeriods),
    translations: json(product.translations),
  };
}

function describe(areaName: string, product: ProductInput): { subject: string; note: string } {
  return { subject: `${product.name}, ${areaName}`, note: formatOre(product.priceOre) };
}

export const createProduct: Action<typeof api.createProduct> = (context, call) =>
  changeArea(context, call, async (trx, { id, name, products, retiredProducts }) => {
    requireRoom([...products, ...retiredProducts], UPLOAD_LIMITS.productsPerArea);
    await trx.insertInto('permitProducts').values(toRow(id, call.body)).execute();
    return { action: 'product_created', ...describe(name, call.body) };
  });

/** Licenses keep the snapshot that they were sold on, so the row can change freely. */
export const saveProduct: Action<typeof api.saveProduct> = (context, call) =>
  changeArea(context, call, async (trx, { id, name }) => {
    await trx
      .updateTable('permitProducts')
      .set(toRow(id, call.body))
      .where('areaId', '=', id)
      .where('id', '=', call.params.partId)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    return { action: 'product_changed', ...describe(name, call.body) };
  });

import type { exportSalesCsv } from '@fishing-permits/domain/api/books';
import type { Sale } from '@fishing-permits/domain/api/sales';
import { swedishDay, swedishDayAndTime } from '@fishing-permits/domain/swedish-time';
import { licenseState } from '@fishing-permits/domain/validity';
import { wordsIn } from '@fishing-permits/domain/words';
import type { Context } from '../../context.ts';
import type { Download } from '../../http/download.ts';
import type { Call } from '../../http/route.ts';
import { isSaleOf, selectSales } from '../sales/select-sales.ts';
import { type Cells, type SheetFormat, spreadsheet } from './spreadsheet.ts';

const ROWS_AT_A_TIME = 1000;

const COLUMNS = [
  'cardNumber',
  'sold',
  'holder',
  'phone',
  'area',
  'product',
  'validFrom',
  'validTo',
  'status',
  'price',
  'refunded',
] as const;

function cellsOf(sale: Sale, state: string): Cells {
  // The hyphen keeps Excel from reading it as a figure and dropping the 0.
  const phone = sale.holderPhone?.replace(/^.{3}/, '$&-') ?? null;
  return [
    sale.cardNumber,
    swedishDayAndTime(sale.createdAt),
    sale.holderName,
    phone,
    sale.areaName,
    sale.productName,
    swedishDayAndTime(sale.validFrom),
    swedishDayAndTime(sale.validTo),
    state,
    sale.pricePaidOre / 100,
    sale.refundedOre / 100,
  ];
}

export function exportSales(
  { db, now: clock }: Context,
  { params, query, language }: Call<typeof exportSalesCsv>,
  format: SheetFormat,
): Promise<Download> {
  const now = clock();
  const t = wordsIn(language, 'salesExport');
  const isChosen = isSaleOf(params.orgId, query, now);

  async function* rows(): AsyncGenerator<Cells> {
    yield COLUMNS.map((column) => t(`columns.${column}`));
    let after: string | undefined;
    do {
      const sales = await selectSales(db, isChosen, ROWS_AT_A_TIME, after).execute();
      for (const sale of sales) yield cellsOf(sale, t(`states.${licenseState(sale, now)}`));
      after = sales[ROWS_AT_A_TIME - 1]?.id;
    } while (after);
  }
  return spreadsheet(format, `${t('fileName')}-${swedishDay(now)}`, rows());
}

import type { exportSalesCsv } from '@fishing-permits/domain/api/books';
import type { Sale } from '@fishing-permits/domain/api/sales';
import type { Language } from '@fishing-permits/domain/languages';
import { swedishDay, swedishDayAndTime } from '@fishing-permits/domain/swedish-time';
import { type LicenseState, licenseState } from '@fishing-permits/domain/validity';
import type { Context } from '../../context.ts';
import type { Download } from '../../http/download.ts';
import type { Call } from '../../http/route.ts';
import { isSaleOf, selectSales } from '../sales/select-sales.ts';
import { type Cells, type SheetFormat, spreadsheet } from './spreadsheet.ts';

const ROWS_AT_A_TIME = 1000;

const WORDS: Record<Language, Record<LicenseState | 'fileName', string> & { headings: string[] }> =
  {
    sv: {
      fileName: 'salda-kort',
      active: 'Aktivt',
      upcoming: 'Kommande',
      expired: 'Utgånget',
      revoked: 'Återkallat',
      headings: [
        'Kortnummer',
        'Sålt',
        'Innehavare',
        'Telefon',
        'Vatten',
        'Korttyp',
        'Gäller från',
        'Gäller till',
        'Status',
        'Pris (kr)',
        'Återbetalt (kr)',
      ],
    },
    en: {
      fileName: 'sales',
      active: 'Active',
      upcoming: 'Upcoming',
      expired: 'Expired',
      revoked: 'Revoked',
      headings: [
        'Card number',
        'Sold',
        'Holder',
        'Phone',
        'Area',
        'Product',
        'Valid from',
        'Valid until',
        'Status',
        'Price (kr)',
        'Refunded (kr)',
      ],
    },
    de: {
      fileName: 'verkaeufe',
      active: 'Aktiv',
      upcoming: 'Künftig',
      expired: 'Abgelaufen',
      revoked: 'Widerrufen',
      headings: [
        'Kartennummer',
        'Verkauft',
        'Inhaber',
        'Telefon',
        'Gewässer',
        'Kartenart',
        'Gültig ab',
        'Gültig bis',
        'Status',
        'Preis (kr)',
        'Erstattet (kr)',
      ],
    },
  };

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
  const words = WORDS[language];
  const isChosen = isSaleOf(params.orgId, query, now);

  async function* rows(): AsyncGenerator<Cells> {
    yield words.headings;
    let after: string | undefined;
    do {
      const sales = await selectSales(db, isChosen, ROWS_AT_A_TIME, after).execute();
      for (const sale of sales) yield cellsOf(sale, words[licenseState(sale, now)]);
      after = sales[ROWS_AT_A_TIME - 1]?.id;
    } while (after);
  }
  return spreadsheet(format, `${words.fileName}-${swedishDay(now)}`, rows());
}

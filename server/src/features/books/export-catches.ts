import type { exportCatchesCsv } from '@fishing-permits/domain/api/books';
import { METHOD_NAMES } from '@fishing-permits/domain/fishing-methods';
import type { Language } from '@fishing-permits/domain/languages';
import type { Context } from '../../context.ts';
import type { Download } from '../../http/download.ts';
import type { Call } from '../../http/route.ts';
import { reportsOf } from '../catch-reports/read-statistics.ts';
import { type Cells, type SheetFormat, spreadsheet } from './spreadsheet.ts';

const WORDS: Record<Language, { fileName: string; headings: string[] }> = {
  sv: {
    fileName: 'fangster',
    headings: [
      'Rapport',
      'Datum',
      'Vatten',
      'Metod',
      'Timmar',
      'Art',
      'Antal',
      'Återutsatta',
      'Längd (cm)',
      'Vikt (g)',
    ],
  },
  en: {
    fileName: 'catches',
    headings: [
      'Report',
      'Date',
      'Area',
      'Method',
      'Hours',
      'Species',
      'Count',
      'Released',
      'Length (cm)',
      'Weight (g)',
    ],
  },
  de: {
    fileName: 'faenge',
    headings: [
      'Meldung',
      'Datum',
      'Gewässer',
      'Methode',
      'Stunden',
      'Art',
      'Anzahl',
      'Zurückgesetzt',
      'Länge (cm)',
      'Gewicht (g)',
    ],
  },
};
const NAME_COLUMNS = { sv: 'commonNameSv', en: 'commonNameEn', de: 'commonNameDe' } as const;

/** A row for each catch, and one for a report of none. Hours stand once, so that the column adds up. */
export async function exportCatches(
  { db }: Context,
  { params, query, language }: Call<typeof exportCatchesCsv>,
  format: SheetFormat,
): Promise<Download> {
  const words = WORDS[language];
  const species = new Map(
    (await db.selectFrom('species').selectAll().execute()).map((fish) => [
      fish.id,
      fish[NAME_COLUMNS[language]],
    ]),
  );
  const reports = await db
    .selectFrom('catchReports as r')
    .innerJoin('areas', 'areas.id', 'r.areaId')
    .select(['date', 'name', 'method', 'hoursFished', 'catches'])
    .where(reportsOf(params.orgId, query))
    .orderBy('date')
    .orderBy('r.id')
    .execute();

  function* rows(): Generator<Cells> {
    yield words.headings;
    for (const [index, { date, name, method, hoursFished, catches }] of reports.entries()) {
      const caught = catches.map((fish) => [
        species.get(fish.speciesId) ?? null,
        fish.count,
        fish.released ? fish.count : 0,
        fish.lengthCm,
        fish.weightGrams,
      ]);
      for (const [line, cells] of (caught.length > 0
        ? caught
        : [[null, 0, 0, null, null]]
      ).entries()) {
        yield [
          index + 1,
          date,
          name,
          method && METHOD_NAMES[language][method],
          line === 0 ? hoursFished : null,
          ...cells,
        ];
      }
    }
  }
  return spreadsheet(format, `${words.fileName}-${query.year}`, rows());
}

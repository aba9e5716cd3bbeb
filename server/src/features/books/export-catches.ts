import type { exportCatchesCsv } from '@fishing-permits/domain/api/books';
import { speciesName } from '@fishing-permits/domain/species-name';
import { wordsIn } from '@fishing-permits/domain/words';
import type { Context } from '../../context.ts';
import type { Download } from '../../http/download.ts';
import type { Call } from '../../http/route.ts';
import { reportsOf } from '../catch-reports/read-statistics.ts';
import { type Cells, type SheetFormat, spreadsheet } from './spreadsheet.ts';

const COLUMNS = [
  'report',
  'date',
  'area',
  'method',
  'hours',
  'species',
  'count',
  'released',
  'length',
  'weight',
] as const;

/**
 * Gives a row for each catch, and one for a report of no catch. A report's hours are on its first
 * row only, so that the column adds up.
 */
export async function exportCatches(
  { db }: Context,
  { params, query, language }: Call<typeof exportCatchesCsv>,
  format: SheetFormat,
): Promise<Download> {
  const t = wordsIn(language, 'catchesExport');
  const species = new Map(
    (await db.selectFrom('species').selectAll().execute()).map((fish) => [
      fish.id,
      speciesName(fish, language),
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
    yield COLUMNS.map((column) => t(`columns.${column}`));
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
          method && t(`fishingMethods.${method}`),
          line === 0 ? hoursFished : null,
          ...cells,
        ];
      }
    }
  }
  return spreadsheet(format, `${t('fileName')}-${query.year}`, rows());
}

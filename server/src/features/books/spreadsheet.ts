import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { Download } from '../../http/download.ts';

export type Cells = (string | number | null)[];
export type SheetFormat = 'csv' | 'xlsx';

/** As Swedish Excel reads it: marked as UTF-8, with semicolons and decimal commas, and no formulas. */
const CSV = {
  bom: true,
  delimiter: ';',
  record_delimiter: 'windows',
  escape_formulas: true,
  cast: { number: (value: number) => String(value).replace('.', ',') },
};

/** Streams `rows`, so that memory stays flat. In xlsx, text is always a text cell. */
export async function spreadsheet(
  format: SheetFormat,
  name: string,
  rows: Iterable<Cells> | AsyncIterable<Cells>,
): Promise<Download> {
  const writer =
    format === 'csv' ? stringify(CSV) : new (await import('xlsx-write-stream')).default();
  // A failure destroys the writer, and the reply that reads from it reports that.
  return {
    fileName: `${name}.${format}`,
    content: pipeline(Readable.from(rows), writer, () => {}),
  };
}

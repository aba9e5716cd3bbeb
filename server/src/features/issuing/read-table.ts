import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { parse } from 'csv-parse/sync';
import readXlsxFile from 'read-excel-file/node';
import { isZip, unzip } from '../uploads/unzip.ts';

export type Table = string[][];

const SEPARATORS = [';', '\t', ',', '|'];

/** Every table that the file could be: each sheet of a workbook, or its text split at each separator. */
export async function readTables(content: Uint8Array): Promise<Table[]> {
  if (isZip(content)) {
    // The workbook is unpacked here only to check its unpacked size against the limit.
    unzip(content, /./);
    const sheets = await readXlsxFile(Buffer.from(content)).catch(() => {
      throw new Refusal('not_a_member_list');
    });
    return sheets.map(({ data }) => data.map((row) => row.map((cell) => String(cell ?? ''))));
  }

  // Swedish Excel saves plain "CSV" in Windows-1252, and marks only its Unicode kinds.
  const text = legacyHookDecode(content, isUtf8(content) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new Refusal('not_a_member_list');
  return SEPARATORS.flatMap((delimiter) => {
    try {
      return [
        parse(text, {
          delimiter,
          record_delimiter: ['\r\n', '\n', '\r'],
          relax_column_count: true,
          relax_quotes: true,
          ltrim: delimiter !== '\t',
        }),
      ];
    } catch {
      return [];
    }
  });
}

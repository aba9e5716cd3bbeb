import {
  type Holder,
  holder,
  type MemberList,
  rowFault,
} from '@fishing-permits/domain/api/issuing';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { foldText } from '@fishing-permits/domain/fold-text';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { ValidationError } from 'yup';
import { identityOf } from './identity.ts';
import { readTables, type Table } from './read-table.ts';

/** Matched against a heading that is folded and has no spaces. */
const HEADINGS = {
  name: /^(namn|fullstandigtnamn|forochefternamn|medlemsnamn|innehavare|name|fullname|holdername)$/,
  firstName: /^(fornamn|tilltalsnamn|firstname|givenname|vorname)$/,
  lastName: /^(efternamn|lastname|surname|familyname|nachname)$/,
  email: /^(epost|e?mail|mejl)(add?ress?e?)?\d?$/,
  phone: /^(mobil|mobile|mobiltelefon|telefon|tel|tfn|phone|holderphone)(nummer|nr|number)?\d?$/,
};
type Column = keyof typeof HEADINGS;
/** A row with a sum or a line below the list must not get a permit. */
const NO_NAME = /^\P{L}*$|^(summa|totalt?|antal)(?!\p{L})/iu;
/** Titles and notes may stand above the headings. */
const MAX_ROWS_ABOVE = 30;

interface Layout {
  table: Table;
  headingRow: number;
  columnsOf: (column: Column) => number[];
  known: number;
}

function layoutOf(table: Table): Layout[] {
  return table.slice(0, MAX_ROWS_ABOVE).flatMap((cells, headingRow) => {
    const headings = cells.map((cell) => foldText(cell).replaceAll(' ', ''));
    const columnsOf = (column: Column): number[] =>
      headings.flatMap((heading, index) => (HEADINGS[column].test(heading) ? index : []));
    const has = (column: Column): boolean => columnsOf(column).length > 0;
    const known = headings.filter((heading) =>
      Object.values(HEADINGS).some((pattern) => pattern.test(heading)),
    ).length;
    return has('name') || (has('firstName') && has('lastName'))
      ? { table, headingRow, columnsOf, known }
      : [];
  });
}

function typedIn(cells: string[], { columnsOf }: Layout): Record<keyof Holder, string> {
  // Of two columns for phone numbers or addresses, the first that is filled in counts.
  const cell = (column: Column): string =>
    columnsOf(column)
      .map((index) => cells[index]?.trim())
      .find(Boolean) ?? '';
  const [name, firstName, lastName] = [cell('name'), cell('firstName'), cell('lastName')];
  // If there is a column for one half of the name, a column headed "Namn" is the other half.
  const isWhole =
    !(firstName && lastName) && ` ${name} `.includes(` ${firstName || lastName || name} `);
  return {
    holderName: isWhole ? name : `${firstName || name} ${lastName || name}`.trim(),
    email: cell('email'),
    // Excel takes a mobile number for a figure, and drops its first 0.
    holderPhone: cell('phone')
      .replace(/^'/, '')
      .replace(/^7\d{8}$/, '0$&'),
  };
}

/** This blocks the thread, so call it in a worker. */
export async function readMembers(content: Uint8Array): Promise<MemberList> {
  const [layout] = (await readTables(content))
    .flatMap(layoutOf)
    .toSorted((a, b) => b.known - a.known);
  if (!layout) throw new Refusal('no_name_column');
  if (
    (['name', 'firstName', 'lastName'] as const).some(
      (column) => layout.columnsOf(column).length > 1,
    )
  )
    throw new Refusal('ambiguous_columns');

  const { table, headingRow } = layout;
  const headings = table[headingRow] ?? [];
  const rows = [...table.entries()]
    .slice(headingRow + 1)
    .filter(([, cells]) => cells.some((cell) => cell.trim()) && cells.join() !== headings.join());
  if (rows.length === 0) throw new Refusal('no_members');
  if (rows.length > UPLOAD_LIMITS.membersPerList) throw new Refusal('too_many_members');

  const list: MemberList = { holders: [], badRows: [] };
  const seen = new Set<string>();
  for (const [index, cells] of rows) {
    const typed = typedIn(cells, layout);
    const refuse = (field: MemberList['badRows'][number]['field'], value = ''): void =>
      void list.badRows.push({ row: index + 1, field, value: value.slice(0, 100) });
    try {
      const member = holder.validateSync(typed, { disableStackTrace: true });
      const identity = identityOf(member);
      if (cells.slice(headings.length).some((cell) => cell.trim()))
        refuse('columns', cells.join(' | '));
      else if (NO_NAME.test(member.holderName)) refuse('holderName', member.holderName);
      else if (seen.has(identity)) refuse('duplicate', member.holderName);
      else list.holders.push(member);
      seen.add(identity);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const field = rowFault.validateSync(error.path);
      refuse(field, new Map(Object.entries(typed)).get(field));
    }
  }
  return list;
}

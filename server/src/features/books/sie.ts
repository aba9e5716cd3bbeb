/** SIE 4, the format that Swedish bookkeeping programs import. Its words are Swedish in every language. */
import type { BookAccounts } from '@fishing-permits/domain/api/books';
import { oreToDecimal } from '@fishing-permits/domain/money';
import iconv from 'iconv-lite';
import packageJson from '../../../../package.json' with { type: 'json' };
import type { Books, DaySum } from './read-books.ts';

type Account = keyof BookAccounts;

const ACCOUNT_NAMES: [Account, string][] = [
  ['receivable', 'Fordringar för kontokort och kuponger'],
  ['bank', 'Företagskonto'],
  ['vat25', 'Utgående moms 25 %'],
  ['vat6', 'Utgående moms 6 %'],
  ['sales25', 'Försäljning 25 % moms'],
  ['sales6', 'Försäljning 6 % moms'],
  ['sales0', 'Försäljning momsfri'],
  ['platformFees', 'Försäljningsprovisioner'],
  ['providerFees', 'Bankkostnader'],
];
const VOUCHER_TEXTS: Record<DaySum['kind'], string> = {
  sale: 'Sålda fiskekort',
  refund: 'Återbetalda fiskekort',
  dispute: 'Bestridda kortköp',
  fee: 'Avgifter för fiskekort',
};

/** The format escapes only quotes, so a backslash before the closing one would swallow it. */
function quoted(text: string): string {
  return `"${text
    .replace(/\p{Cc}/gu, ' ')
    .replaceAll('\\', '/')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/["”“]/g, '\\"')}"`;
}

/**
 * A debit is positive. One entry is what the provider owes the seller, and the others are income
 * and VAT, or a cost.
 */
function entriesOf({
  kind,
  feeTo,
  isByHand,
  vatRate,
  amountOre,
  vatOre,
}: DaySum): [Account, number][] {
  const receivable: [Account, number] = [isByHand ? 'bank' : 'receivable', amountOre];
  if (kind === 'fee')
    return [receivable, [feeTo === 'platform' ? 'platformFees' : 'providerFees', -amountOre]];
  if (vatRate === 0) return [receivable, ['sales0', -amountOre]];
  return [receivable, [`sales${vatRate}`, vatOre - amountOre], [`vat${vatRate}`, -vatOre]];
}

/** One voucher for each day and kind. The importing program numbers them. */
export function writeSie({ name, orgNumber, accounts, sums }: Books, today: string): Buffer {
  const compact = (day: string): string => day.replaceAll('-', '');
  const used = new Set(sums.flatMap(entriesOf).map(([account]) => account));
  const names = new Map(
    ACCOUNT_NAMES.filter(([account]) => used.has(account)).map(([account, text]) => [
      accounts[account],
      text,
    ]),
  );

  const vouchers = [
    ...Map.groupBy(sums, ({ day, kind }) => `${compact(day)} ${quoted(VOUCHER_TEXTS[kind])}`),
  ].flatMap(([head, group]) => {
    const entries = group.flatMap(entriesOf).filter(([, amountOre]) => amountOre !== 0);
    const rows = entries.map(
      ([account, amountOre]) => `   #TRANS ${accounts[account]} {} ${oreToDecimal(amountOre)}`,
    );
    return rows.length > 0 ? [`#VER "" "" ${head}`, '{', ...rows, '}'] : [];
  });
  const lines = [
    '#FLAGGA 0',
    `#PROGRAM "${packageJson.name}" ${packageJson.version}`,
    '#FORMAT PC8',
    `#GEN ${compact(today)}`,
    '#SIETYP 4',
    `#ORGNR ${orgNumber}`,
    `#FNAMN ${quoted(name)}`,
    ...Array.from(names, ([number, text]) => `#KONTO ${number} ${quoted(text)}`),
    ...vouchers,
  ];
  return Buffer.from(iconv.encode(`${lines.join('\r\n')}\r\n`, 'cp437'));
}

import { includedVatOre, totalOre, totalPaidOre } from '@fishing-permits/domain/money';
import { beyond, NO_LINE, oreOf, type Shares, spread } from '@fishing-permits/domain/shares';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db, Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { CapturedPayment, Return } from '../../providers/payment/provider.ts';
import { creditNoteMail } from '../receipts/mail-jobs.ts';
import type { Line, PaymentAndLines } from './payment-row.ts';
import { isAccepted, sharesOf, type StoredReturn } from './returns.ts';

export type MoneyRow = Omit<Selectable<Tables['moneyRows']>, 'id'>;

type Price = Pick<Line, 'id' | 'pricePaidOre'>;
type Payment = Pick<PaymentAndLines, 'id' | 'orgId' | 'vatRate'> & { lines: Price[] };
export type Movement = Omit<MoneyRow, 'orgId' | 'paymentId' | 'vatOre' | 'vatRate'>;
type SharedReturn = Pick<
  Return,
  'kind' | 'reference' | 'amountOre' | 'status' | 'at' | 'regainedOre'
> & { shares?: Shares };

/** One movement for each share. `sign` is -1 for money that leaves the seller. */
function byLine(
  movement: Omit<Movement, 'licenseId' | 'amountOre'>,
  sign: 1 | -1,
  shares: Shares,
): Movement[] {
  return Object.entries(shares)
    .filter(([, ore]) => ore !== 0)
    .map(([key, ore]) => ({
      ...movement,
      licenseId: key === NO_LINE ? null : key,
      amountOre: sign * ore,
    }));
}

function saleMovements(captured: CapturedPayment, lines: Price[]): Movement[] {
  const { id: reference, currency, amountOre, paidAt: bookedAt, fees } = captured;
  if (currency !== 'SEK') return [];
  const prices = lines.map(({ id, pricePaidOre }): [string, number] => [id, pricePaidOre]);
  const sale = { kind: 'sale', reference, bookedAt, feeTo: null, isByHand: false } as const;
  return [
    ...byLine(sale, 1, spread(amountOre, prices)),
    ...fees.map((fee): Movement => ({
      kind: 'fee',
      reference: fee.reference,
      licenseId: null,
      amountOre: -fee.amountOre,
      bookedAt: fee.at,
      feeTo: fee.to,
      isByHand: false,
    })),
  ];
}

/** A refund is booked once the provider sends it, so one that fails before that leaves no rows. */
function returnMovements(
  made: SharedReturn,
  now: Date,
  booked: Movement[],
  refunded: Shares = {},
): Movement[] {
  const { kind, reference, amountOre, at, status, shares = { [NO_LINE]: amountOre } } = made;
  const own = booked.filter((row) => row.reference === reference);
  if (kind === 'refund' && own.length === 0 && (status === 'waiting' || status === 'undone'))
    return [];
  const common = {
    kind: kind === 'dispute' ? kind : ('refund' as const),
    feeTo: null,
    isByHand: kind === 'repayment',
  };
  const later = (step: string): Parameters<typeof byLine>[0] => ({
    ...common,
    reference: `${reference}:${step}`,
    bookedAt: now.toISOString(),
  });

  // Rows never change, so a refund that is assigned to its lines afterwards is moved by new ones.
  const moved = { ...shares };
  for (const row of own) {
    const key = row.licenseId ?? NO_LINE;
    moved[key] = oreOf(moved, key) + row.amountOre;
  }
  const undoneOre = status === 'undone' ? amountOre : (made.regainedOre ?? 0);
  // What a lost dispute gives back belongs to the lines that had been refunded already.
  const unrefunded = beyond(shares, refunded);
  const rooms = [beyond(shares, unrefunded), unrefunded].flatMap((part) => Object.entries(part));
  return [
    ...(own.length === 0 ? byLine({ ...common, reference, bookedAt: at }, -1, shares) : own),
    ...(own.length > 0 && made.shares ? byLine(later('assigned'), -1, moved) : []),
    ...byLine(later('undone'), 1, spread(undoneOre, rooms)),
  ];
}

/** All that the books should hold for a payment, going by what the provider says of it. */
export function movementsOf(
  captured: CapturedPayment & { returns: (Return & SharedReturn)[] },
  lines: Price[],
  now: Date,
  booked: Movement[] = [],
): Movement[] {
  const sale = saleMovements(captured, lines);
  const returns = captured.returns.flatMap((made) => returnMovements(made, now, booked));
  return sale.length > 0 ? [...sale, ...returns] : [];
}

/**
 * The rows to add to those that are `booked`. A line's VAT is what it adds to the VAT of the lines
 * before it, so the lines' shares add up to the VAT of the whole. It follows what the seller keeps
 * of the line, so it is right to the öre however refunds are split, fail and are made again.
 */
export function moneyRowsFor(
  { id: paymentId, orgId, vatRate, lines }: Payment,
  movements: Movement[],
  booked: MoneyRow[] = [],
): MoneyRow[] {
  function vatOfLine(licenseId: string | null, keptOre: number): number {
    const line = lines.findIndex(({ id }) => id === licenseId);
    const beforeOre = totalPaidOre(lines.slice(0, Math.max(0, line)));
    return includedVatOre(beforeOre + keptOre, vatRate) - includedVatOre(beforeOre, vatRate);
  }

  const rows = [...booked];
  for (const movement of movements) {
    const { kind, reference, licenseId } = movement;
    if (booked.some((row) => row.kind === kind && row.reference === reference)) continue;
    const taxed = rows.filter((row) => row.kind !== 'fee' && row.licenseId === licenseId);
    const keptOre = totalOre([...taxed, movement]);
    const vatOre = taxed.reduce((left, row) => left - row.vatOre, vatOfLine(licenseId, keptOre));
    const vat = kind === 'fee' ? { vatRate: 0 as const, vatOre: 0 } : { vatRate, vatOre };
    rows.push({ orgId, paymentId, ...movement, ...vat });
  }
  return rows.slice(booked.length);
}

export function readMoneyRows(db: Db, paymentId: string): Promise<MoneyRow[]> {
  return db.selectFrom('moneyRows').selectAll().where('paymentId', '=', paymentId).execute();
}

/** Adds a row for each line that was sold and for each fee, unless they are there. */
export async function bookSale(
  trx: Trx,
  payment: Payment,
  captured: CapturedPayment,
): Promise<void> {
  const rows = moneyRowsFor(payment, saleMovements(captured, payment.lines));
  if (rows.length === 0) return;
  await trx
    .insertInto('moneyRows')
    .values(rows)
    .onConflict((row) => row.doNothing())
    .execute();
}

/** Adds the rows that are missing, and mails a credit note for each new refund of a license. */
export async function bookReturns(
  trx: Trx,
  { jobs, now }: Context,
  payment: Payment,
  returns: (SharedReturn & StoredReturn)[],
): Promise<void> {
  const booked = await readMoneyRows(trx, payment.id);
  // Money in another currency is not in the books, and neither is its return.
  if (booked.length === 0) return;
  const refunded = sharesOf(returns.filter(isAccepted));
  const movements = returns.flatMap((made) => returnMovements(made, now(), booked, refunded));
  const rows = moneyRowsFor(payment, movements, booked);
  if (rows.length === 0) return;
  for (const row of await trx.insertInto('moneyRows').values(rows).returningAll().execute()) {
    const isSentByProvider = row.kind === 'refund' && row.amountOre < 0 && !row.isByHand;
    if (isSentByProvider && row.licenseId)
      await jobs.enqueue(trx, creditNoteMail, { moneyRowId: row.id });
  }
}

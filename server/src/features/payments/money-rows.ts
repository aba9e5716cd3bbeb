import { includedVatOre, totalOre } from '@fishing-permits/domain/money';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db, Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { CapturedPayment, Return } from '../../providers/payment/provider.ts';
import { creditNoteMail } from '../receipts/mail-jobs.ts';
import type { PaymentRow } from './payment-row.ts';

export type MoneyRow = Omit<Selectable<Tables['moneyRows']>, 'id'>;

type Payment = Pick<PaymentRow, 'id' | 'orgId' | 'vatRate'>;
export type Movement = Pick<
  MoneyRow,
  'kind' | 'reference' | 'amountOre' | 'bookedAt' | 'feeTo' | 'isByHand'
>;

function saleMovements({ id, currency, amountOre, paidAt, fees }: CapturedPayment): Movement[] {
  if (currency !== 'SEK') return [];
  return [
    { kind: 'sale', reference: id, amountOre, bookedAt: paidAt, feeTo: null, isByHand: false },
    ...fees.map((fee): Movement => ({
      kind: 'fee',
      reference: fee.reference,
      amountOre: -fee.amountOre,
      bookedAt: fee.at,
      feeTo: fee.to,
      isByHand: false,
    })),
  ];
}

/** A refund is booked once the provider sends it, so one that fails before that leaves no rows. */
function returnMovements(returns: Return[], now: Date, booked: Movement[]): Movement[] {
  return returns.flatMap(({ kind, reference, amountOre, at, status, regainedOre = 0 }) => {
    const isBooked = booked.some((row) => row.reference === reference);
    if (kind === 'refund' && !isBooked && (status === 'waiting' || status === 'undone')) return [];
    const made: Movement = {
      kind: kind === 'dispute' ? 'dispute' : 'refund',
      reference,
      amountOre: -amountOre,
      bookedAt: at,
      feeTo: null,
      isByHand: kind === 'repayment',
    };
    const undoneOre = status === 'undone' ? amountOre : regainedOre;
    const undone = {
      reference: `${reference}:undone`,
      amountOre: undoneOre,
      bookedAt: now.toISOString(),
    };
    return undoneOre > 0 ? [made, { ...made, ...undone }] : [made];
  });
}

/** All that the books should hold for a payment, going by what the provider says of it. */
export function movementsOf(
  captured: CapturedPayment,
  now: Date,
  booked: Movement[] = [],
): Movement[] {
  const sale = saleMovements(captured);
  return sale.length > 0 ? [...sale, ...returnMovements(captured.returns, now, booked)] : [];
}

/**
 * The rows to add to those that are `booked`. VAT follows what the seller keeps of the sale, so
 * it adds up to the öre however refunds are split, fail and are made again.
 */
export function moneyRowsFor(
  { id: paymentId, orgId, vatRate }: Payment,
  movements: Movement[],
  booked: MoneyRow[] = [],
): MoneyRow[] {
  const rows = [...booked];
  for (const movement of movements) {
    const { kind, reference } = movement;
    if (rows.some((row) => row.kind === kind && row.reference === reference)) continue;
    const taxed = rows.filter((row) => row.kind !== 'fee');
    const keptOre = totalOre([...taxed, movement]);
    const vatOre = taxed.reduce((left, row) => left - row.vatOre, includedVatOre(keptOre, vatRate));
    const vat = kind === 'fee' ? { vatRate: 0 as const, vatOre: 0 } : { vatRate, vatOre };
    rows.push({ orgId, paymentId, ...movement, ...vat });
  }
  return rows.slice(booked.length);
}

export function readMoneyRows(db: Db, paymentId: string): Promise<MoneyRow[]> {
  return db.selectFrom('moneyRows').selectAll().where('paymentId', '=', paymentId).execute();
}

/** Adds the rows of the sale and its fees, unless they are there. */
export async function bookSale(
  trx: Trx,
  payment: Payment,
  captured: CapturedPayment,
): Promise<void> {
  const rows = moneyRowsFor(payment, saleMovements(captured));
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
  payment: PaymentRow,
  returns: Return[],
): Promise<void> {
  const booked = await readMoneyRows(trx, payment.id);
  // Money in another currency is not in the books, and neither is its return.
  if (booked.length === 0) return;
  for (const row of moneyRowsFor(payment, returnMovements(returns, now(), booked), booked)) {
    const { id } = await trx
      .insertInto('moneyRows')
      .values(row)
      .returning('id')
      .executeTakeFirstOrThrow();
    const isSentByProvider = row.kind === 'refund' && row.amountOre < 0 && !row.isByHand;
    if (isSentByProvider && payment.status === 'paid')
      await jobs.enqueue(trx, creditNoteMail, { moneyRowId: id });
  }
}

import { includedVatOre, totalOre } from '@fishing-permits/domain/money';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db, Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { CapturedPayment } from '../../providers/payment/provider.ts';
import { creditNoteMail } from '../receipts/mail-jobs.ts';
import type { PaymentRow } from './payment-row.ts';

export type MoneyRow = Omit<Selectable<Tables['moneyRows']>, 'id'>;

type Payment = Pick<PaymentRow, 'id' | 'orgId' | 'vatRate'>;
export type Movement = Pick<MoneyRow, 'kind' | 'reference' | 'amountOre' | 'bookedAt' | 'feeTo'>;

/** All that the books should hold for a payment, going by what the provider says of it. */
export function movementsOf(captured: CapturedPayment, now: Date): Movement[] {
  if (captured.currency !== 'SEK') return [];
  const { id, paidAt, fees, returns } = captured;
  return [
    { kind: 'sale', reference: id, amountOre: captured.amountOre, bookedAt: paidAt, feeTo: null },
    ...fees.map(({ reference, amountOre, at, to }): Movement => ({
      kind: 'fee',
      reference,
      amountOre: -amountOre,
      bookedAt: at,
      feeTo: to,
    })),
    ...returns.flatMap(({ kind, reference, amountOre, at, status }) => {
      const made = { kind, reference, amountOre: -amountOre, bookedAt: at, feeTo: null };
      const undone = { reference: `${reference}:undone`, amountOre, bookedAt: now.toISOString() };
      return status === 'undone' ? [made, { ...made, ...undone }] : [made];
    }),
  ];
}

/**
 * The rows to add to those that are `booked`. VAT follows what the seller keeps of the sale, so
 * it adds up to the öre however refunds are split, fail and are made again.
 */
export function moneyRowsFor(
  { id: paymentId, orgId, vatRate }: Payment,
  captured: CapturedPayment,
  now: Date,
  booked: MoneyRow[] = [],
): MoneyRow[] {
  const rows = [...booked];
  for (const movement of movementsOf(captured, now)) {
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

/** Adds the rows that are missing, and mails a credit note for each new refund of a license. */
export async function addMoneyRows(
  trx: Trx,
  { jobs, now }: Context,
  payment: PaymentRow,
  captured: CapturedPayment,
): Promise<void> {
  // Only a return's VAT depends on earlier rows. The insert skips any other row that is there.
  const booked = captured.returns.length > 0 ? await readMoneyRows(trx, payment.id) : [];
  const rows = moneyRowsFor(payment, captured, now(), booked);
  if (rows.length === 0) return;
  const added = await trx
    .insertInto('moneyRows')
    .values(rows)
    .onConflict((row) => row.doNothing())
    .returning(['id', 'kind', 'amountOre'])
    .execute();
  if (payment.status !== 'paid') return;
  for (const { id, kind, amountOre } of added) {
    if (kind === 'refund' && amountOre < 0)
      await jobs.enqueue(trx, creditNoteMail, { moneyRowId: id });
  }
}

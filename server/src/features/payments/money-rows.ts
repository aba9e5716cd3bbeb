import { includedVatOre } from '@fishing-permits/domain/money';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { CapturedPayment } from '../../providers/payment/provider.ts';
import { creditNoteMail } from '../receipts/mail-jobs.ts';
import type { PaymentRow } from './payment-row.ts';

export type MoneyRow = Omit<Selectable<Tables['moneyRows']>, 'id'>;

/** Every row that the books should hold for a payment, going by what the provider says of it. */
export function moneyRowsFor(
  { id: paymentId, orgId, vatRate }: Pick<PaymentRow, 'id' | 'orgId' | 'vatRate'>,
  captured: CapturedPayment,
  now: Date,
): MoneyRow[] {
  if (captured.currency !== 'SEK') return [];

  function row(
    kind: MoneyRow['kind'],
    reference: string,
    amountOre: number,
    bookedAt: string,
  ): MoneyRow {
    const rate = kind === 'fee' ? 0 : vatRate;
    const vat = { vatRate: rate, vatOre: includedVatOre(amountOre, rate) };
    return { orgId, paymentId, kind, reference, amountOre, bookedAt, ...vat, feeTo: null };
  }

  const rows = [row('sale', captured.id, captured.amountOre, captured.paidAt)];
  for (const { reference, amountOre, at, to } of captured.fees) {
    rows.push({ ...row('fee', reference, -amountOre, at), feeTo: to });
  }

  // VAT is taken on the running total, so that partial refunds add up to the sale's VAT to the öre.
  let returnedOre = 0;
  for (const { kind, reference, amountOre, at, status } of captured.returns) {
    const vatOre =
      includedVatOre(returnedOre + amountOre, vatRate) - includedVatOre(returnedOre, vatRate);
    rows.push({ ...row(kind, reference, -amountOre, at), vatOre: 0 - vatOre });
    if (status === 'undone') {
      rows.push({ ...row(kind, `${reference}:undone`, amountOre, now.toISOString()), vatOre });
    }
    returnedOre += amountOre;
  }
  return rows;
}

/** Adds the rows that are missing, and mails a credit note for each new refund of a license. */
export async function addMoneyRows(
  trx: Trx,
  { jobs, now }: Context,
  payment: PaymentRow,
  captured: CapturedPayment,
): Promise<void> {
  const rows = moneyRowsFor(payment, captured, now());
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

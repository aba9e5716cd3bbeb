import { formatOre } from '@fishing-permits/domain/money';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { mailAdmins } from '../members/mail-admins.ts';
import { readRecipient } from '../orders/buyer.ts';
import { type DebtFacts, type DebtNews, letterToAdmins, letterToBuyer } from './debt-letters.ts';
import type { PaymentRow } from './payment-row.ts';

async function factsOf(
  trx: Trx,
  { settings }: Context,
  { orgId, status }: PaymentRow,
  amountOre: number,
): Promise<DebtFacts> {
  const { name } = await trx
    .selectFrom('organizations')
    .select('name')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return {
    seller: name,
    amount: formatOre(amountOre),
    hasLicense: status === 'paid',
    payoutsUrl: `${settings.publicUrl}/orgs/${orgId}/payouts`,
  };
}

/** Mails the buyer, unless they have been erased. */
export async function tellOfReturn(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  { news, amountOre }: { news: DebtNews; amountOre: number },
): Promise<void> {
  const buyer = await readRecipient(trx, payment.orderId);
  if (!buyer) return;
  const letter = letterToBuyer(news, await factsOf(trx, context, payment, amountOre));
  await queueMail(context, trx, { ...buyer, letter });
}

/** Mails the buyer and the seller's admins, once for each debt. */
export async function tellOfDebt(trx: Trx, context: Context, payment: PaymentRow): Promise<void> {
  const debt = await trx
    .updateTable('debts')
    .set({ isTold: true })
    .where((eb) => eb.and({ paymentId: payment.id, isTold: false }))
    .returning(['unsentOre', 'waitingOre'])
    .executeTakeFirst();
  if (!debt) return;
  const owedOre = debt.unsentOre + debt.waitingOre;
  await tellOfReturn(trx, context, payment, { news: 'delayed', amountOre: owedOre });

  const letter = letterToAdmins('owed', await factsOf(trx, context, payment, owedOre));
  await mailAdmins(context, trx, payment.orgId, letter);
}

/** Mails the seller's admins that a refund names no license. */
export async function askToAssign(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  amountOre: number,
): Promise<void> {
  const letter = letterToAdmins('unassigned', await factsOf(trx, context, payment, amountOre));
  await mailAdmins(context, trx, payment.orgId, letter);
}

import type { PayoutProblem, Payouts } from '@fishing-permits/domain/api/payouts';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';

const MAX_PROBLEMS = 200;

/** Disputes that the seller has not won, and failed refunds that no later refund has replaced. */
export function readProblems(db: Db, orgId: string): Promise<PayoutProblem[]> {
  const isReplaced = sql`exists (
    select from payment_returns later
    where later.payment_id = r.payment_id and later.kind = 'refund'
      and later.created_at > r.created_at and later.amount_ore >= r.amount_ore)`;
  const kind = sql<PayoutProblem['kind']>`case
    when r.kind = 'refund' then 'failed_refund'
    when r.status = 'pending' then 'open_dispute'
    else 'lost_dispute' end`;
  return db
    .selectFrom('paymentReturns as r')
    .innerJoin('payments', 'payments.id', 'r.paymentId')
    .leftJoin('licenses', 'licenses.id', 'payments.licenseId')
    .select(['r.reference', 'r.amountOre', 'r.createdAt as happenedAt', kind.as('kind')])
    .select(['licenses.id as licenseId', 'cardNumber', 'holderName'])
    .where('r.orgId', '=', orgId)
    .where(
      sql<boolean>`case r.kind when 'dispute' then r.status <> 'undone'
        else r.status = 'undone' and not ${isReplaced} end`,
    )
    .orderBy('r.createdAt', 'desc')
    .limit(MAX_PROBLEMS)
    .execute();
}

export async function readPayouts({ db, payments }: Context, orgId: string): Promise<Payouts> {
  const { payoutAccount, takesPayments, offersSwish } = await db
    .selectFrom('organizations')
    .select(['payoutAccount', 'takesPayments', 'offersSwish'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const unready = payoutAccount ? 'incomplete' : 'not_connected';
  return {
    provider: payments.name,
    status: takesPayments ? 'active' : unready,
    offersSwish,
    problems: await readProblems(db, orgId),
  };
}

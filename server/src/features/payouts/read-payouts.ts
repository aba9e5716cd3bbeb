import type { PayoutProblem, Payouts } from '@fishing-permits/domain/api/payouts';
import { NO_LINE } from '@fishing-permits/domain/shares';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';

const MAX_LISTED = 200;

/** Every debt, the oldest first. Money that waits for the seller's balance has a line of its own. */
async function readDebts(db: Db, orgId: string): Promise<PayoutProblem[]> {
  const debts = await db
    .selectFrom('debts')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .leftJoin('licenses', 'licenses.id', 'debts.licenseId')
    .leftJoin('users', 'users.id', 'orders.userId')
    .select(['paymentId', 'unsentOre', 'waitingOre', 'retryAt', 'debts.createdAt as happenedAt'])
    .select(['licenseId', 'cardNumber'])
    .select((eb) => [
      eb.ref('providerRef').$notNull().as('reference'),
      eb.fn.coalesce('users.email', 'orders.email').as('buyerEmail'),
      eb.fn.coalesce('debts.holderName', 'buyerName').as('holderName'),
    ])
    .where('payments.orgId', '=', orgId)
    .orderBy('debts.createdAt')
    .execute();
  return debts
    .flatMap(({ unsentOre, waitingOre, ...debt }): PayoutProblem[] => [
      { ...debt, kind: 'failed_refund', amountOre: unsentOre },
      { ...debt, kind: 'waiting_refund', amountOre: waitingOre, retryAt: null },
    ])
    .filter(({ amountOre }) => amountOre > 0);
}

/** Refunds that wait to be assigned, or disputes that the seller has not won. The newest come first. */
async function readReturns(
  db: Db,
  orgId: string,
  wanted: 'refunds' | 'disputes',
): Promise<PayoutProblem[]> {
  const kind = sql<PayoutProblem['kind']>`case when r.kind <> 'dispute' then 'unassigned_refund'
    when r.status = 'pending' then 'open_dispute' else 'lost_dispute' end`;
  const isUnassigned = sql<boolean>`r.kind <> 'dispute' and payments.status = 'paid' and shares ? ${NO_LINE}`;
  const returns = await db
    .selectFrom('paymentReturns as r')
    .innerJoin('payments', 'payments.id', 'r.paymentId')
    .leftJoin('licenses', (join) =>
      join.onRef('licenses.orderId', '=', 'payments.orderId').on('line', '=', 0),
    )
    .select(['r.reference', 'paymentId', 'r.createdAt as happenedAt', kind.as('kind')])
    .select(sql<number>`coalesce((shares ->> ${NO_LINE})::integer, r.amount_ore)`.as('amountOre'))
    .select(['licenses.id as licenseId', 'cardNumber', 'holderName'])
    .where('r.orgId', '=', orgId)
    .where(wanted === 'refunds' ? isUnassigned : sql<boolean>`r.kind = 'dispute'`)
    .where('r.status', '<>', 'undone')
    .orderBy('r.createdAt', 'desc')
    .limit(MAX_LISTED)
    .execute();
  return returns.map((made) => ({ ...made, buyerEmail: null, retryAt: null }));
}

export async function readProblems(db: Db, orgId: string): Promise<PayoutProblem[]> {
  return [
    ...(await readDebts(db, orgId)),
    ...(await readReturns(db, orgId, 'refunds')),
    ...(await readReturns(db, orgId, 'disputes')),
  ];
}

export async function readPayouts({ db, payments }: Context, orgId: string): Promise<Payouts> {
  const { payoutAccount, isDisconnected, takesPayments, ...methods } = await db
    .selectFrom('organizations')
    .select([
      'payoutAccount',
      'isDisconnected',
      'takesPayments',
      'offersSwish',
      'takesSwish',
      'paysOut',
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const unready = payoutAccount ? 'incomplete' : 'not_connected';
  const connected = takesPayments ? 'active' : unready;
  return {
    provider: payments.name,
    status: isDisconnected ? 'disconnected' : connected,
    ...methods,
    problems: await readProblems(db, orgId),
  };
}

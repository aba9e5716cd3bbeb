/** A payment's refunds, repayments and disputes, as they are stored. */
import { totalOre } from '@fishing-permits/domain/money';
import { addShares, NO_LINE, type Shares } from '@fishing-permits/domain/shares';
import type { Selectable } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

export type StoredReturn = Selectable<Tables['paymentReturns']>;
type Amount = Pick<StoredReturn, 'kind' | 'status' | 'amountOre'>;

export function readReturns(db: Db, paymentId: string): Promise<StoredReturn[]> {
  return db
    .selectFrom('paymentReturns')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .orderBy('createdAt')
    .orderBy('reference')
    .execute();
}

/** Whether the seller has given this money back, or the provider has agreed to. */
export function isAccepted({ kind, status }: Amount): boolean {
  return kind !== 'dispute' && status !== 'undone';
}

export function acceptedOre(returns: Amount[]): number {
  return totalOre(returns.filter(isAccepted));
}

/** For a paid order: money was given back, and nobody has said for which licenses. */
export function isUnassigned(made: StoredReturn): boolean {
  return isAccepted(made) && NO_LINE in made.shares;
}

export function isWaiting({ status }: Amount): boolean {
  return status === 'waiting';
}

/** What these returns come to for each line. */
export function sharesOf(returns: Pick<StoredReturn, 'shares'>[]): Shares {
  return addShares(returns.map(({ shares }) => shares));
}

export function lostDisputesOre(returns: Amount[]): number {
  return totalOre(
    returns.filter(({ kind, status }) => kind === 'dispute' && status === 'completed'),
  );
}

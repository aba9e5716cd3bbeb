import type * as api from '@fishing-permits/domain/api/accounts';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Action } from '../../http/route.ts';
import { handOverInvitations } from '../members/invitations.ts';
import { cancelOpenPayments } from '../payments/cancel-payment.ts';
import { erasePurchases } from './erase-purchases.ts';

/** Locks the admins, so that two who leave at once cannot both go. An applicant may simply leave. */
async function requireOtherAdmins(trx: Trx, userId: string): Promise<void> {
  const ownSellers = trx
    .selectFrom('orgMemberships')
    .innerJoin('organizations', 'organizations.id', 'orgMemberships.orgId')
    .select('orgId')
    .where((eb) => eb.and({ userId, role: 'admin' }))
    .where('status', '<>', 'applied');
  const admins = await trx
    .selectFrom('orgMemberships')
    .select(['orgId', 'userId'])
    .where('orgId', 'in', ownSellers)
    .where('role', '=', 'admin')
    .orderBy('orgId')
    .orderBy('userId')
    .forUpdate()
    .execute();
  const bySeller = Map.groupBy(admins, ({ orgId }) => orgId);
  if ([...bySeller.values()].some(({ length }) => length === 1)) throw new Refusal('last_admin');
}

async function leaveTeams(context: Context, trx: Trx, userId: string): Promise<void> {
  const left = await trx
    .deleteFrom('orgMemberships')
    .where((eb) => eb.and({ userId, role: 'admin' }))
    .returning('orgId')
    .execute();
  for (const { orgId } of left)
    await handOverInvitations(context, trx, { orgId, senderId: userId, wasOusted: false });
}

async function forgetAddress(trx: Trx, email: string): Promise<void> {
  await trx.deleteFrom('signUps').where('email', '=', email).execute();
  await trx.deleteFrom('invitations').where('email', '=', email).execute();
  await trx.updateTable('auditEvents').set({ subject: '' }).where('subject', '=', email).execute();
}

/** Sessions and memberships go with the user's row, and every other reference to it becomes null. */
export const deleteAccount: Action<typeof api.deleteAccount> = async (context, { caller }) => {
  const { db } = context;
  const { userId, email } = caller;
  // Asked first too, so that a deletion which is refused cancels nothing.
  await db.transaction().execute((trx) => requireOtherAdmins(trx, userId));
  await cancelOpenPayments(context, caller);

  await db.transaction().execute(async (trx) => {
    // Holds off new rows that would refer to the user.
    await trx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    await requireOtherAdmins(trx, userId);
    await leaveTeams(context, trx, userId);
    await trx
      .updateTable('inspectionLogs')
      .set({ lat: null, lon: null })
      .where('inspectorId', '=', userId)
      .execute();
    await erasePurchases(context, trx, caller);
    await forgetAddress(trx, email);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await trx
      .insertInto('deletedUsers')
      .values({ id: userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  return {};
};

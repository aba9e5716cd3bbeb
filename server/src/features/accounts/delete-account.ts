import type * as api from '@fishing-permits/domain/api/accounts';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Action } from '../../http/route.ts';
import type { Caller } from '../../http/session.ts';
import { isOfHolder } from '../inspection/is-of-holder.ts';
import { forgetMail } from '../mail/queue-mail.ts';
import { handOverInvitations } from '../members/invitations.ts';
import { cancelOpenPayments } from '../payments/cancel-payment.ts';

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

/** The account's licenses, those mailed to it and never claimed, and the cards that these replaced. */
async function findLicenses(trx: Trx, { userId, email }: Caller): Promise<string[]> {
  const licenses = trx.selectFrom('licenses').leftJoin('issuedLicenses', 'licenseId', 'id');
  const mailed = trx.selectFrom('issuedLicenses').select('licenseId').where('email', '=', email);
  const held = licenses
    .where(
      'id',
      'in',
      mailed.union(
        trx.selectFrom('licenses').select('id as licenseId').where('userId', '=', userId),
      ),
    )
    .where((eb) => eb('userId', '=', userId).or('userId', 'is', null));
  const replaced = licenses
    .where('listedAs', 'in', held.select('listedAs'))
    .where((eb) => eb.and({ status: 'revoked', userId: null }));
  return (await held.select('id').union(replaced.select('id')).execute()).map(({ id }) => id);
}

/** The books keep the holder's name, the period and the money. */
async function anonymizeLicenses(trx: Trx, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const own = trx.selectFrom('licenses').where('id', 'in', ids);
  // A check's position tells where the angler was.
  await trx
    .updateTable('inspectionLogs')
    .set({ lat: null, lon: null })
    .where('cardNumber', 'in', own.select('cardNumber'))
    .where(isOfHolder)
    .execute();
  // Seller by seller, since their sync counters must be taken in that order.
  for (const { orgId } of await own.select('orgId').distinct().orderBy('orgId').execute()) {
    await trx
      .updateTable('licenses')
      .set({ userId: null, holderPhone: null, companions: [], answer: null, passEdition: null })
      .where('id', 'in', ids)
      .where('orgId', '=', orgId)
      .execute();
  }
  await trx.deleteFrom('smsMessages').where('licenseId', 'in', ids).execute();
  await trx
    .updateTable('issuedLicenses')
    .set({ email: null, listedAs: null, tokenDigest: null })
    .where('licenseId', 'in', ids)
    .execute();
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
  await trx.deleteFrom('emailCodes').where('email', '=', email).execute();
  await trx
    .updateTable('issuedLicenses')
    .set({ email: null, listedAs: null })
    .where('email', '=', email)
    .execute();
  await trx.deleteFrom('invitations').where('email', '=', email).execute();
  await trx.updateTable('auditEvents').set({ subject: '' }).where('subject', '=', email).execute();
  await forgetMail(trx, email);
}

/** Sessions and memberships go with the user's row, and every other reference to it becomes null. */
export const deleteAccount: Action<typeof api.deleteAccount> = async (context, { caller }) => {
  const { db } = context;
  const { userId, email } = caller;
  // Asked first too, so that a deletion which is refused cancels nothing.
  await db.transaction().execute((trx) => requireOtherAdmins(trx, userId));
  await cancelOpenPayments(context, userId);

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
    // The digest was made from the holder's phone number, among other things.
    await trx
      .updateTable('orders')
      .set({ requestDigest: null, buyerName: null })
      .where('userId', '=', userId)
      .execute();
    await anonymizeLicenses(trx, await findLicenses(trx, caller));
    await trx
      .updateTable('catchReports')
      .set({ licenseId: null })
      .where('userId', '=', userId)
      .execute();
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

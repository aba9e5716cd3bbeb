import type * as api from '@fishing-permits/domain/api/accounts';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Trx } from '../../db/database.ts';
import type { Action } from '../../http/route.ts';
import { forgetMail } from '../mail/queue-mail.ts';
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

/** The books keep the holder's name, the period and the money. */
async function anonymizeLicenses(trx: Trx, userId: string): Promise<void> {
  const own = trx.selectFrom('licenses').select('id').where('userId', '=', userId);
  await trx
    .updateTable('issuedLicenses')
    .set({ email: null, listedAs: null })
    .where('licenseId', 'in', own)
    .execute();
  const sellers = await trx
    .selectFrom('licenses')
    .select('orgId')
    .distinct()
    .where('userId', '=', userId)
    .orderBy('orgId')
    .execute();
  // Seller by seller, since their sync counters must be taken in that order.
  for (const { orgId } of sellers) {
    await trx
      .updateTable('licenses')
      .set({ userId: null, holderPhone: null, companions: [], answer: null })
      .where((eb) => eb.and({ userId, orgId }))
      .execute();
  }
}

/** A check's position tells where both the inspector and the angler were. */
async function forgetPositions(trx: Trx, userId: string): Promise<void> {
  const ownCards = trx.selectFrom('licenses').select('cardNumber').where('userId', '=', userId);
  const forget = trx.updateTable('inspectionLogs').set({ lat: null, lon: null });
  await forget.where('inspectorId', '=', userId).execute();
  await forget.where('cardNumber', 'in', ownCards).execute();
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
    await forgetPositions(trx, userId);
    // The digest was made from the holder's phone number, among other things.
    await trx
      .updateTable('payments')
      .set({ requestDigest: null })
      .where('userId', '=', userId)
      .execute();
    await anonymizeLicenses(trx, userId);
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

import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { isOfHolder } from '../inspection/is-of-holder.ts';
import { type AddressOwner, isOwnedBy, ownsOrder } from '../licenses/ownership.ts';
import { forgetMail } from '../mail/queue-mail.ts';
import { noteErasure } from '../orders/erased-addresses.ts';

/** The owner's licenses, those mailed to the address and never claimed, and the cards that these replaced. */
async function findLicenses(trx: Trx, owner: AddressOwner): Promise<string[]> {
  const { userId, email } = owner;
  const licenses = trx.selectFrom('licenses').leftJoin('issuedLicenses', 'licenseId', 'id');
  const mailed = trx.selectFrom('issuedLicenses').select('licenseId').where('email', '=', email);
  const held = licenses
    .where(
      'id',
      'in',
      mailed.union(trx.selectFrom('licenses').select('id as licenseId').where(isOwnedBy(owner))),
    )
    .where((eb) => eb('userId', '=', eb.val(userId)).or('userId', 'is', null));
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

/** An account that outlives the erasure of a guest with its address still gets its own mail. */
async function cancelMail(trx: Trx, owner: AddressOwner, licenseIds: string[]): Promise<void> {
  const account = trx.selectFrom('users').select('id').where('email', '=', owner.email);
  if (owner.userId || !(await account.executeTakeFirst())) return forgetMail(trx, owner.email);
  await trx
    .deleteFrom('queuedMail')
    .where((eb) => eb('permitId', '=', eb.fn.any(eb.val(licenseIds))))
    .execute();
}

/** What deleting an account and erasing a guest both do. The orders' tokens end with their address. */
export async function erasePurchases(
  context: Context,
  trx: Trx,
  owner: AddressOwner,
): Promise<void> {
  const { userId, email } = owner;
  const licenseIds = await findLicenses(trx, owner);
  // The request's digest was made from the holder's phone number, among other things.
  await trx
    .updateTable('orders')
    .set({ email: null, buyerName: null, requestDigest: null, networkDigest: null })
    .where(ownsOrder(owner))
    .execute();
  await anonymizeLicenses(trx, licenseIds);
  // The provider would not cancel these. Without its licenses, such a payment is refunded if it is paid.
  await trx
    .deleteFrom('licenses')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(licenseIds))))
    .where('status', '=', 'pending')
    .execute();
  await trx
    .updateTable('catchReports')
    .set({ licenseId: null, userId: null })
    .where((eb) =>
      eb('licenseId', '=', eb.fn.any(eb.val(licenseIds))).or('userId', '=', eb.val(userId)),
    )
    .execute();
  await trx
    .updateTable('issuedLicenses')
    .set({ email: null, listedAs: null })
    .where('email', '=', email)
    .execute();
  await trx.deleteFrom('emailCodes').where('email', '=', email).execute();
  await cancelMail(trx, owner, licenseIds);
  await noteErasure(context, trx, email);
}

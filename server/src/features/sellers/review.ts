/** What the service's operator does with sellers. */
import type * as api from '@fishing-permits/domain/api/sellers';
import { sql } from 'kysely';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { lockCatalogue } from '../catalogue/entries.ts';
import { publishSeller } from '../catalogue/publish-areas.ts';
import { mailAdmins } from '../members/mail-admins.ts';
import { requireFreeOrgNumber } from './apply.ts';
import { statusLetter } from './letters.ts';

export const listSellers: Action<typeof api.listSellers> = async ({ db }) => ({
  sellers: await db
    .selectFrom('organizations')
    .selectAll()
    .select(
      sql<string[]>`array(
      select email from org_memberships join users on users.id = user_id
      where org_id = organizations.id and role = 'admin' order by email)`.as('adminEmails'),
    )
    .orderBy('name')
    .execute(),
});

export const setSellerStatus: Action<typeof api.setSellerStatus> = (
  context,
  { params: { id: orgId }, body: { status }, caller },
) =>
  context.db.transaction().execute(async (trx) => {
    const seller = await trx
      .selectFrom('organizations')
      .selectAll()
      .where('id', '=', orgId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (seller.status === status) return {};
    // The lock also keeps two applications for one number from being approved at once.
    await lockCatalogue(trx);
    if (status === 'active') await requireFreeOrgNumber(trx, seller.orgNumber);
    await trx.updateTable('organizations').set({ status }).where('id', '=', orgId).execute();

    const action = status === 'active' ? 'seller_approved' : 'seller_suspended';
    await recordEvent(trx, {
      orgId,
      actorId: caller.userId,
      action,
      subject: seller.name,
      happenedAt: context.now(),
    });
    const letter = statusLetter(status, seller.name, `${context.settings.publicUrl}/orgs/${orgId}`);
    await mailAdmins(context, trx, orgId, letter);
    await publishSeller(trx, orgId);
    return {};
  });

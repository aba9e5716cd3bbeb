import type * as api from '@fishing-permits/domain/api/members';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { digestOf } from '../../digest.ts';
import type { Action } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';

/** Any account may use the link, since people often sign in with another address than the board's list has. */
export const acceptInvitation: Action<typeof api.acceptInvitation> = (
  { db, now },
  { body, caller: { userId, email } },
) =>
  db.transaction().execute(async (trx) => {
    const spent = (): Refusal => new Refusal('link_spent');
    const invitation = await trx
      .selectFrom('invitations')
      .selectAll()
      .where((eb) => eb('tokenDigests', '@>', eb.val([digestOf(body.token)])))
      .where('expiresAt', '>', now().toISOString())
      .where('isPaused', '=', false)
      .forUpdate()
      .executeTakeFirstOrThrow(spent);
    const { id, orgId, role: offered, acceptedBy, senderId } = invitation;
    if (acceptedBy && acceptedBy !== userId) throw spent();
    // Accepting twice gives nothing more, and neither does an invitation that the user sent to
    // themselves.
    if (acceptedBy || senderId === userId) {
      return trx
        .selectFrom('orgMemberships')
        .select(['orgId', 'role'])
        .where((eb) => eb.and({ orgId, userId }))
        .executeTakeFirstOrThrow(spent);
    }

    await trx.updateTable('invitations').set({ acceptedBy: userId }).where('id', '=', id).execute();
    // An invitation never lowers a role, which could leave the seller with no admin.
    const { role } = await trx
      .insertInto('orgMemberships')
      .values({ userId, orgId, role: offered })
      .onConflict((row) =>
        row.columns(['userId', 'orgId']).doUpdateSet((eb) => ({
          role: offered === 'admin' ? offered : eb.ref('orgMemberships.role'),
        })),
      )
      .returning('role')
      .executeTakeFirstOrThrow();
    await recordEvent(trx, {
      orgId,
      actorId: userId,
      action: 'member_joined',
      subject: email,
      happenedAt: now(),
    });
    return { orgId, role };
  });

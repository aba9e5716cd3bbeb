import type * as api from '@fishing-permits/domain/api/members';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Role } from '@fishing-permits/domain/schemas/profile';
import type { Context } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import type { Action, Call } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';

export const listMembers: Action<typeof api.listMembers> = async (
  { db, now },
  { params: { orgId } },
) => ({
  members: await db
    .selectFrom('orgMemberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'displayName', 'email', 'role'])
    .where('orgId', '=', orgId)
    .orderBy('role')
    .orderBy('displayName')
    .execute(),
  invitations: await db
    .selectFrom('invitations')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('expiresAt', '>', now().toISOString())
    .orderBy('email')
    .execute(),
});

export const leaveOrganization: Action<typeof api.leaveOrganization> = (context, call) =>
  changeRole(context, { ...call, params: { ...call.params, id: call.caller.userId } }, null);

/** Gives a member another role, or none. */
export function changeRole(
  { db, now }: Context,
  { params: { orgId, id: userId }, caller }: Call<typeof api.removeMember>,
  role: Role | null,
): Promise<object> {
  return db.transaction().execute(async (trx) => {
    // Locked, so that two admins who remove each other at once cannot both succeed.
    const members = await trx
      .selectFrom('orgMemberships')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'role', 'email'])
      .where('orgId', '=', orgId)
      .orderBy('userId')
      .forUpdate('orgMemberships')
      .execute();
    const member = members.find((each) => each.userId === userId);
    if (!member) throw notFound();
    if (role !== 'admin') {
      if (!members.some((each) => each !== member && each.role === 'admin'))
        throw new Refusal('only_admin');
      // Or they could let themselves back in.
      await trx
        .deleteFrom('invitations')
        .where((eb) => eb.and({ orgId, senderId: userId }))
        .execute();
    }

    if (role)
      await trx
        .updateTable('orgMemberships')
        .set({ role })
        .where((eb) => eb.and({ orgId, userId }))
        .execute();
    else
      await trx
        .deleteFrom('orgMemberships')
        .where((eb) => eb.and({ orgId, userId }))
        .execute();
    await recordEvent(trx, {
      orgId,
      actorId: caller.userId,
      action: role ? `made_${role}` : 'member_removed',
      subject: member.email,
      happenedAt: now(),
    });
    return {};
  });
}

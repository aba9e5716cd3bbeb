import type * as api from '@fishing-permits/domain/api/members';
import type { Checked } from '@fishing-permits/domain/api/endpoint';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Context } from '../../context.ts';
import { checkEdit } from '../../http/edits.ts';
import { notFound } from '../../http/errors.ts';
import type { Action, Call } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { handOverInvitations } from './invitations.ts';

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
    .select((eb) =>
      eb
        .selectFrom('orgMemberships as sender')
        .innerJoin('users', 'users.id', 'userId')
        .select('displayName')
        .whereRef('userId', '=', 'senderId')
        .where((sender) => sender.and({ 'sender.orgId': orgId, 'sender.role': 'admin' }))
        .as('senderName'),
    )
    .where((eb) => eb.and({ orgId, acceptedBy: null }))
    .where('expiresAt', '>', now().toISOString())
    .orderBy('email')
    .execute(),
});

export const leaveOrganization: Action<typeof api.leaveOrganization> = (context, call) =>
  changeRole(context, { ...call, params: { ...call.params, id: call.caller.userId } }, null);

/** Gives a member another role, or none. */
export function changeRole(
  context: Context,
  { params: { orgId, id: userId }, caller }: Call<typeof api.removeMember>,
  edit: Checked<typeof api.setMemberRole>['body'] | null,
): Promise<object> {
  return context.db.transaction().execute(async (trx) => {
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
    if (edit && !checkEdit(edit, member)) return {};
    const role = edit?.role;
    if (role !== 'admin' && !members.some((each) => each !== member && each.role === 'admin'))
      throw new Refusal('only_admin');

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
      happenedAt: context.now(),
    });
    const wasOusted = caller.userId !== userId;
    if (role !== 'admin' && (wasOusted || member.role === 'admin'))
      await handOverInvitations(context, trx, { orgId, senderId: userId, wasOusted });
    return {};
  });
}

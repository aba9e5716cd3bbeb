import type * as api from '@fishing-permits/domain/api/members';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { countTry } from '../../http/rate-limit.ts';
import type { Action } from '../../http/route.ts';
import { newLinkToken } from '../../link-token.ts';
import { recordEvent } from '../audit/record-event.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { invitationLetter, leftBehindLetter, VALID_DAYS } from './letters.ts';
import { mailAdmins } from './mail-admins.ts';

const INVITATIONS = { name: 'invite', tries: 60, perMinutes: 24 * 60 };

/** Inviting an address again renews its open invitation, whose earlier links keep working. */
export const inviteMember: Action<typeof api.inviteMember> = async (
  context,
  { params: { orgId }, body: { email, role }, caller },
) => {
  await countTry(context, INVITATIONS, caller.userId);
  const now = context.now();
  const { token, tokenDigest } = newLinkToken();
  const invitation = {
    role,
    senderId: caller.userId,
    isPaused: false,
    expiresAt: new Date(now.getTime() + VALID_DAYS * DAY_MS),
  };

  await context.db.transaction().execute(async (trx) => {
    // The seller is locked, so that an admin who is being removed cannot send an invitation that
    // escapes being paused.
    const seller = await trx
      .selectFrom('orgMemberships')
      .innerJoin('organizations', 'organizations.id', 'orgId')
      .select(['name', 'orgNumber', 'active'])
      .where((eb) => eb.and({ orgId, userId: caller.userId, role: 'admin' }))
      .forShare('orgMemberships')
      .executeTakeFirstOrThrow(() => new Refusal('not_an_admin'));
    await trx
      .deleteFrom('invitations')
      .where((eb) => eb.and({ orgId, email }))
      .where((eb) => eb('acceptedBy', 'is not', null).or('expiresAt', '<=', now.toISOString()))
      .execute();
    await trx
      .insertInto('invitations')
      .values({ ...invitation, orgId, email, tokenDigests: [tokenDigest] })
      .onConflict((row) =>
        row.columns(['orgId', 'email']).doUpdateSet({
          ...invitation,
          tokenDigests: sql`invitations.token_digests || excluded.token_digests`,
        }),
      )
      .execute();
    await recordEvent(trx, {
      orgId,
      actorId: caller.userId,
      action: 'member_invited',
      subject: email,
      happenedAt: now,
    });
    const link = `${context.settings.publicUrl}/invitations/${token}`;
    const letter = invitationLetter({ seller, senderName: caller.displayName, role, link });
    await queueMail(context, trx, { to: email, language: caller.language, letter });
  });
  return {};
};

export const withdrawInvitation: Action<typeof api.withdrawInvitation> = async (
  { db },
  { params },
) => {
  await db
    .deleteFrom('invitations')
    .where((eb) => eb.and(params))
    .execute();
  return {};
};

/**
 * Tells a seller's admins of the open invitations of someone who has ceased to be one of them.
 * If that was another's decision they are paused, since one may be meant for an accomplice.
 */
export async function handOverInvitations(
  context: Context,
  trx: Trx,
  { orgId, senderId, wasOusted }: { orgId: string; senderId: string; wasOusted: boolean },
): Promise<void> {
  const open = await trx
    .updateTable('invitations')
    .set({ isPaused: wasOusted })
    .where((eb) => eb.and({ orgId, senderId, isPaused: false, acceptedBy: null }))
    .where('expiresAt', '>', context.now().toISOString())
    .returning('id')
    .execute();
  const link = `${context.settings.publicUrl}/orgs/${orgId}/members`;
  if (open.length > 0) await mailAdmins(context, trx, orgId, leftBehindLetter(wasOusted, link));
}

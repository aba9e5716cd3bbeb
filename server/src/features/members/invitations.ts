import type * as api from '@fishing-permits/domain/api/members';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Role } from '@fishing-permits/domain/schemas/profile';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { digestOf } from '../../digest.ts';
import { countTry } from '../../http/rate-limit.ts';
import type { Action } from '../../http/route.ts';
import { newLinkToken } from '../../link-token.ts';
import { recordEvent } from '../audit/record-event.ts';
import type { Letter } from '../mail/letter.ts';
import { queueMail } from '../mail/queue-mail.ts';

const VALID_DAYS = 14;
const INVITATIONS = { name: 'invite', tries: 60, perMinutes: 24 * 60 };

function invitationLetter(sender: string, seller: string, role: Role, link: string): Letter {
  const isAdmin = role === 'admin';
  return {
    sv: {
      subject: `Inbjudan till ${seller}`,
      paragraphs: [
        `${sender} bjuder in dig att ${isAdmin ? 'sköta försäljningen av' : 'kontrollera'} fiskekort för ${seller}.`,
        link,
        `Länken fungerar en gång, inom ${VALID_DAYS} dagar.`,
      ],
    },
    en: {
      subject: `Invitation to ${seller}`,
      paragraphs: [
        `${sender} invites you to ${isAdmin ? 'manage the sale of' : 'inspect'} fishing permits for ${seller}.`,
        link,
        `The link works once, within ${VALID_DAYS} days.`,
      ],
    },
    de: {
      subject: `Einladung zu ${seller}`,
      paragraphs: [
        `${sender} lädt dich ein, für ${seller} Angelkarten zu ${isAdmin ? 'verwalten' : 'kontrollieren'}.`,
        link,
        `Der Link funktioniert einmal, innerhalb von ${VALID_DAYS} Tagen.`,
      ],
    },
  };
}

export const inviteMember: Action<typeof api.inviteMember> = async (
  context,
  { params: { orgId }, body: { email, role }, caller },
) => {
  await countTry(context, INVITATIONS, caller.userId);
  const now = context.now();
  const { token, tokenDigest } = newLinkToken();
  const invitation = {
    role,
    tokenDigest,
    senderId: caller.userId,
    expiresAt: new Date(now.getTime() + VALID_DAYS * DAY_MS),
  };

  await context.db.transaction().execute(async (trx) => {
    const { name } = await trx
      .selectFrom('organizations')
      .select('name')
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('invitations')
      .values({ ...invitation, orgId, email })
      .onConflict((row) => row.columns(['orgId', 'email']).doUpdateSet(invitation))
      .execute();
    await recordEvent(trx, {
      orgId,
      actorId: caller.userId,
      action: 'member_invited',
      subject: email,
      happenedAt: now,
    });
    const letter = invitationLetter(
      caller.displayName,
      name,
      role,
      `${context.settings.publicUrl}/invitations/${token}`,
    );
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

/** Any account may use the link, since people often sign in with another address than the board's list has. */
export const acceptInvitation: Action<typeof api.acceptInvitation> = (
  { db, now },
  { body, caller: { userId, email } },
) =>
  db.transaction().execute(async (trx) => {
    const { orgId, role: offered } = await trx
      .deleteFrom('invitations')
      .where('tokenDigest', '=', digestOf(body.token))
      .where('expiresAt', '>', now().toISOString())
      .returning(['orgId', 'role'])
      .executeTakeFirstOrThrow(() => new Refusal('link_spent'));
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

import { Refusal } from '@fishing-permits/domain/api/refusal';
import type * as api from '@fishing-permits/domain/api/sellers';
import type { Db } from '../../db/database.ts';
import { countTry } from '../../http/rate-limit.ts';
import type { Action } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { applicationLetter } from './letters.ts';

const APPLICATIONS = { name: 'apply', tries: 10, perMinutes: 24 * 60 };
const MAX_WAITING = 3;

/** Only an approved seller reserves its number, so a stranger who applies with it blocks nobody. */
export async function requireFreeOrgNumber(db: Db, orgNumber: string): Promise<void> {
  const holder = await db
    .selectFrom('organizations')
    .select('id')
    .where((eb) => eb.and({ orgNumber, status: 'active' }))
    .executeTakeFirst();
  if (holder) throw new Refusal('org_number_taken', { field: 'orgNumber' });
}

export const applyAsSeller: Action<typeof api.applyAsSeller> = async (
  context,
  { body, caller: { userId } },
) => {
  await countTry(context, APPLICATIONS, userId);
  return context.db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    const waiting = await trx
      .selectFrom('organizations')
      .innerJoin('orgMemberships', 'orgId', 'organizations.id')
      .select(['orgId', 'orgNumber'])
      .where((eb) => eb.and({ userId, role: 'admin', status: 'applied' }))
      .execute();
    const repeated = waiting.find(({ orgNumber }) => orgNumber === body.orgNumber);
    if (repeated) {
      await trx.updateTable('organizations').set(body).where('id', '=', repeated.orgId).execute();
      return repeated;
    }
    if (waiting.length >= MAX_WAITING) throw new Refusal('too_many_applications');
    await requireFreeOrgNumber(trx, body.orgNumber);

    const happenedAt = context.now();
    const { orgId } = await trx
      .insertInto('organizations')
      .values({ ...body, createdAt: happenedAt })
      .returning('id as orgId')
      .executeTakeFirstOrThrow();
    await trx.insertInto('orgMemberships').values({ userId, orgId, role: 'admin' }).execute();
    await recordEvent(trx, {
      orgId,
      actorId: userId,
      action: 'seller_applied',
      subject: body.name,
      happenedAt,
    });

    const letter = applicationLetter(body.name, `${context.settings.publicUrl}/operator`);
    for (const { email, language } of await trx
      .selectFrom('users')
      .select(['email', 'language'])
      .where('isOperator', '=', true)
      .execute()) {
      await queueMail(context, trx, { to: email, language, letter });
    }
    return { orgId };
  });
};

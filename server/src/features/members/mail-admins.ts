import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Letter } from '../mail/letter.ts';
import { queueMail } from '../mail/queue-mail.ts';

export async function mailAdmins(
  context: Context,
  trx: Trx,
  orgId: string,
  letter: Letter,
): Promise<void> {
  const admins = await trx
    .selectFrom('orgMemberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['email', 'language'])
    .where((eb) => eb.and({ orgId, role: 'admin' }))
    .execute();
  for (const { email, language } of admins)
    await queueMail(context, trx, { to: email, language, letter });
}

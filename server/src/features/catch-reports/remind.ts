import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Job } from '../../jobs/jobs.ts';
import { orderLink } from '../licenses/ownership.ts';
import type { Letter } from '../mail/letter.ts';
import { queueMail } from '../mail/queue-mail.ts';

/** Long enough to catch up after an outage, and short enough not to mail about last season. */
const LOOK_BACK_MS = 7 * DAY_MS;
const BATCH_SIZE = 200;
const EMAIL = sql<string>`coalesce(users.email, orders.email)`;

function reminder(areaName: string, isRequired: boolean, link: string): Letter {
  return (t) => ({
    subject: t('reminder.subject', { area: areaName }),
    paragraphs: [t('reminder.body'), isRequired ? t('reminder.required') : null, link],
  });
}

/** Resolves to how many were reminded. Noting a reminder and queueing its mail commit together. */
async function remindBatch(context: Context, trx: Trx): Promise<number> {
  const now = context.now();
  const due = await trx
    .selectFrom('licenses')
    .innerJoin('areas', 'areas.id', 'licenses.areaId')
    // The name as it was sold, since a suspended seller can still rename its area.
    .innerJoin('snapshots', 'snapshots.id', 'licenses.snapshotId')
    .innerJoin('orders', 'orders.id', 'licenses.orderId')
    .leftJoin('users', 'users.id', 'licenses.userId')
    .leftJoin('reportReminders', 'reportReminders.licenseId', 'licenses.id')
    .select(['licenses.id', 'areaName as name', 'catchReporting', 'orderId', 'licenses.userId'])
    .select(EMAIL.as('email'))
    .select((eb) => eb.fn.coalesce('users.language', 'orders.language').as('language'))
    .where(EMAIL, 'is not', null)
    .where(sql<boolean>`status = 'paid' and not has_reported`)
    .where('validTo', '<=', now.toISOString())
    .where('validTo', '>', new Date(now.getTime() - LOOK_BACK_MS).toISOString())
    .where('catchReporting', '<>', 'off')
    .where('reportReminders.licenseId', 'is', null)
    .limit(BATCH_SIZE)
    .execute();

  for (const { id, name, catchReporting, orderId, userId, email, language } of due) {
    await trx.insertInto('reportReminders').values({ licenseId: id }).execute();
    const link = userId
      ? `${context.settings.publicUrl}/licenses/${id}/report`
      : `${orderLink(context, orderId, email)}&report=${id}`;
    await queueMail(context, trx, {
      to: email,
      language,
      kind: 'bulk',
      letter: reminder(name, catchReporting === 'required', link),
    });
  }
  return due.length;
}

export const remindOfReports: Job = {
  name: 'remind-of-reports',
  // Reminders go out only in the daytime, since most permits end at midnight.
  schedule: '10 8-20 * * *',
  async run(context) {
    let reminded = BATCH_SIZE;
    while (reminded === BATCH_SIZE)
      reminded = await context.db.transaction().execute((trx) => remindBatch(context, trx));
  },
};

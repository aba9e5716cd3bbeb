import type { Language } from '@fishing-permits/domain/languages';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Job } from '../../jobs/jobs.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { permitFile } from '../receipts/permit-file.ts';
import type { Letter } from './letter.ts';
import { sendMail, textOf } from './send-mail.ts';

export const deliverMail: Job<{ mailId: string }> = {
  name: 'deliver-mail',
  async run(context, { mailId }) {
    const { db } = context;
    const queued = await db
      .selectFrom('queuedMail')
      .selectAll()
      .where('id', '=', mailId)
      .executeTakeFirst();
    if (!queued) return;
    const { recipient, subject, text, language, permitId } = queued;
    const permits = permitId
      ? await selectLicenses(db).where('licenses.id', '=', permitId).execute()
      : [];
    const attachments = permits.map((license) => permitFile(context, license, language));
    await sendMail(context, {
      id: mailId,
      date: queued.queuedAt,
      to: recipient,
      subject,
      text,
      attachments,
    });
    await db.deleteFrom('queuedMail').where('id', '=', mailId).execute();
  },
};

interface MailToQueue {
  to: string;
  language: Language;
  letter: Letter;
  /** A license whose printable permit is attached. */
  permitId?: string;
}

/** Sends the mail if the transaction commits. Its address and text are kept only until then. */
export async function queueMail(
  { jobs, now }: Context,
  trx: Trx,
  { to, language, letter, permitId }: MailToQueue,
): Promise<void> {
  const message = letter[language];
  const { id } = await trx
    .insertInto('queuedMail')
    .values({
      recipient: to,
      subject: message.subject,
      text: textOf(message),
      language,
      permitId,
      queuedAt: now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await jobs.enqueue(trx, deliverMail, { mailId: id });
}

/** Cancels what is still queued for an address, and empties its demo mailbox. */
export async function forgetMail(trx: Trx, address: string): Promise<void> {
  await trx.deleteFrom('queuedMail').where('recipient', '=', address).execute();
  await trx.deleteFrom('demoMail').where('recipient', '=', address).execute();
}

import type { Language } from '@fishing-permits/domain/languages';
import type { Context } from '../../context.ts';
import type { Job, Queue } from '../../jobs/jobs.ts';
import type { Attachment } from '../../providers/mail/mail-provider.ts';

/** How long a mail that cannot be sent is tried again. */
export const KEEP_DAYS = 30;

/** Each mail takes one connection, and Microsoft 365 allows a sender three. */
export const mailQueue: Queue = { name: 'deliver-mail', atOnce: 3, retryDays: KEEP_DAYS };

type AttachPermit = (context: Context, id: string, language: Language) => Promise<Attachment[]>;

/** The job that sends a queued mail. It is handed `attachPermit`, since mail knows no other feature. */
export function mailDelivery(attachPermit: AttachPermit): Job<{ mailId: string }> {
  return {
    ...mailQueue,
    async run(context, { mailId }) {
      const { db, mail, log } = context;
      const queued = await db
        .selectFrom('queuedMail')
        .selectAll()
        .where('id', '=', mailId)
        .executeTakeFirst();
      if (!queued) return;
      const { recipient: to, queuedAt: date, subject, text, language, permitId } = queued;
      const attachments = permitId ? await attachPermit(context, permitId, language) : [];
      const outcome = await mail.send({ id: mailId, date, to, subject, text, attachments });
      if (outcome === 'rejected') log.warn({ mailId }, 'the mail server refused a recipient');
      await db.deleteFrom('queuedMail').where('id', '=', mailId).execute();
    },
  };
}

/** The one way out for all mail. A mail waits in `queued_mail` until `deliver-mail.ts` has sent it. */
import { hash } from 'node:crypto';
import type { Language } from '@fishing-permits/domain/languages';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { wordsIn } from '@fishing-permits/domain/words';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { KEEP_DAYS, mailQueue } from './deliver-mail.ts';
import type { Letter, Message } from './letter.ts';

/** Mail with a higher priority is sent first. A code is of no use days later. */
const KINDS = {
  code: { priority: 1, keepDays: 1 },
  ordinary: { priority: 0, keepDays: KEEP_DAYS },
  bulk: { priority: -1, keepDays: KEEP_DAYS },
};

export type MailKind = keyof typeof KINDS;

interface Envelope {
  to: string;
  language: Language;
  /** Use `bulk` for mail that goes to many at once, so that it holds up nobody who is waiting. */
  kind?: MailKind;
  /** A license whose printable permit is attached. */
  permitId?: string;
  /** For a job, which may run twice: the same event always gives the same `Message-ID` and date. */
  event?: { name: string; at: string };
}

/** Sends the mail if the transaction commits. Its address and text are kept only until then. */
export async function queueMessage(
  { jobs, now }: Context,
  trx: Trx,
  { to, language, kind = 'ordinary', permitId, event }: Envelope,
  { subject, paragraphs }: Message,
): Promise<void> {
  const { priority, keepDays } = KINDS[kind];
  const queued = await trx
    .insertInto('queuedMail')
    .values({
      // Postgres reads 32 hexadecimal digits as a UUID.
      id: event && hash('sha256', event.name).slice(0, 32),
      recipient: to,
      subject,
      text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
      language,
      permitId,
      queuedAt: event?.at ?? now(),
      expiresAt: new Date(now().getTime() + keepDays * DAY_MS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (queued) await jobs.enqueue(trx, mailQueue, { mailId: queued.id }, priority);
}

/** Queues a letter in its reader's language. */
export function queueMail(
  context: Context,
  trx: Trx,
  { letter, ...envelope }: Envelope & { letter: Letter },
): Promise<void> {
  return queueMessage(context, trx, envelope, letter(wordsIn(envelope.language, 'mail')));
}

/** Cancels what is still queued for an address, and empties its demo mailbox. */
export async function forgetMail(trx: Trx, address: string): Promise<void> {
  await trx.deleteFrom('queuedMail').where('recipient', '=', address).execute();
  await trx.deleteFrom('demoMail').where('recipient', '=', address).execute();
}

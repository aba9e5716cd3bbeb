import type { Context } from '../../context.ts';
import type { Mail } from '../../providers/mail/mail-provider.ts';
import type { Message } from './letter.ts';

export function textOf({ paragraphs }: Message): string {
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

/** For jobs only, since it waits for the provider. A request uses `queueMail`. */
export async function sendMail({ mail, log }: Context, outgoing: Mail): Promise<void> {
  if ((await mail.send(outgoing)) === 'rejected')
    log.warn({ mailId: outgoing.id }, 'the mail server refused a recipient');
}

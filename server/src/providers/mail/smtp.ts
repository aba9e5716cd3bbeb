import { createTransport } from 'nodemailer';
import type { MailProvider } from './mail-provider.ts';

export interface SmtpSettings {
  /** `smtps://user:password@host`, or `smtp://…`, which must offer STARTTLS unless it is loopback. */
  url: string;
  /** Such as `Fiskekort <kort@example.org>`. */
  from: string;
  timeoutMs?: number;
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** The status codes of RFC 3463 and 7505 for a recipient that is unknown, malformed or gone. */
const BAD_RECIPIENT_CODE = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;
/** For servers that give no status code. */
const BAD_RECIPIENT_WORDS =
  /^5\d\d[ -](?!\d).*((unknown|no such) (user|recipient|mailbox)|user unknown)/i;

/** Servers also answer a recipient with refusals of the sender, its relaying or its quota. Those pass. */
function isUnknownRecipient(error: unknown): boolean {
  if (!(error instanceof Error && 'command' in error && 'response' in error)) return false;
  const response = String(error.response);
  if (error.command !== 'RCPT TO' || /sender (address|verify)/i.test(response)) return false;
  return BAD_RECIPIENT_CODE.test(response) || BAD_RECIPIENT_WORDS.test(response);
}

export function createSmtp({ url, from, timeoutMs = 20_000 }: SmtpSettings): MailProvider {
  const transport = createTransport({
    url,
    requireTLS: !LOOPBACK.includes(new URL(url).hostname),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  const domain = /@([^\s>]+)/.exec(from)?.[1];

  return {
    async send({ id, date, to, subject, text, attachments }) {
      const files = await Promise.all(
        attachments.map(async ({ fileName, render }) => ({
          filename: fileName,
          content: await render(),
        })),
      );
      try {
        await transport.sendMail({
          messageId: `<${id}@${domain}>`,
          date: new Date(date),
          from,
          // As an object, the address is never read as a list.
          to: { name: '', address: to },
          subject,
          text,
          attachments: files,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return 'sent';
      } catch (error) {
        if (isUnknownRecipient(error)) return 'rejected';
        throw error;
      }
    },
  };
}

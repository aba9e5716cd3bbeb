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

/** 5.7.x refuses us, as when relaying is denied, and the operator can mend that before a retry. */
function isUnknownRecipient(error: unknown): boolean {
  if (!(error instanceof Error && 'command' in error && 'response' in error)) return false;
  return error.command === 'RCPT TO' && /^55[013][ -](?!5\.7\.)/.test(String(error.response));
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

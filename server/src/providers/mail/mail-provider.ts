export interface Attachment {
  fileName: string;
  /** Called only by a provider that sends the file. */
  render: () => Promise<Buffer>;
}

export interface Mail {
  /** The same for a repeat of the same mail, so that a mailbox can drop the copy. */
  id: string;
  /** When what it tells of happened. Mailboxes sort by it, whatever order mail arrives in. */
  date: string;
  to: string;
  subject: string;
  text: string;
  attachments: Attachment[];
}

export interface MailProvider {
  /** Answers `rejected` when the recipient is refused for good. Throws when a retry may help. */
  send(mail: Mail): Promise<'sent' | 'rejected'>;
}

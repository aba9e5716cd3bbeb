/** These jobs hold only an id, and look the buyer up when they run. A deleted account gets no mail. */
import type { Context } from '../../context.ts';
import { batchedLookup } from '../../db/batched-lookup.ts';
import type { Job } from '../../jobs/jobs.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { sendMail, textOf } from '../mail/send-mail.ts';
import { creditNoteMessage, type Purchase, purchaseMessage } from './letters.ts';
import { permitFile } from './permit-file.ts';
import { readReceipts } from './read-receipts.ts';

const findWithBuyer = batchedLookup('licenses.id', (db) =>
  selectLicenses(db)
    .innerJoin('users', 'users.id', 'licenses.userId')
    .select(['users.email', 'users.language']),
);

async function readPurchase(
  { db, settings }: Context,
  licenseId: string,
): Promise<(Purchase & { to: string }) | null> {
  const [row] = await findWithBuyer(db, licenseId);
  if (!row) return null;
  const { email, language, ...license } = row;
  return { to: email, language, license, settings };
}

export const purchaseMail: Job<{ licenseId: string }> = {
  name: 'purchase-mail',
  async run(context, { licenseId }) {
    const purchase = await readPurchase(context, licenseId);
    if (!purchase) return;
    const { to, license, language } = purchase;
    const [receipt] = await readReceipts(context.db, license, language);
    const message = purchaseMessage(purchase, receipt);
    await sendMail(context, {
      id: `purchase-${licenseId}`,
      date: license.createdAt,
      to,
      subject: message.subject,
      text: textOf(message),
      attachments: [permitFile(context, license, language)],
    });
  },
};

export const creditNoteMail: Job<{ moneyRowId: number }> = {
  name: 'credit-note-mail',
  async run(context, { moneyRowId }) {
    const { licenseId, bookedAt } = await context.db
      .selectFrom('moneyRows')
      .innerJoin('payments', 'payments.id', 'moneyRows.paymentId')
      .select(['payments.licenseId', 'moneyRows.bookedAt'])
      .where('moneyRows.id', '=', moneyRowId)
      .executeTakeFirstOrThrow();
    const purchase = await readPurchase(context, licenseId);
    if (!purchase) return;
    const receipts = await readReceipts(context.db, purchase.license, purchase.language);
    const creditNote = receipts.find(({ movementId }) => movementId === moneyRowId);
    if (!creditNote) return;
    const message = creditNoteMessage(purchase, creditNote);
    await sendMail(context, {
      id: `credit-note-${creditNote.number}`,
      date: bookedAt,
      to: purchase.to,
      subject: message.subject,
      text: textOf(message),
      attachments: [],
    });
  },
};

/** A receipt is written by a job that holds only an id, so a deleted account gets no mail. */
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/jobs.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { mailDelivery } from '../mail/deliver-mail.ts';
import { queueMessage } from '../mail/queue-mail.ts';
import { creditNoteMessage, type Purchase, purchaseMessage } from './letters.ts';
import { permitFile } from './permit-file.ts';
import { readReceipts } from './read-receipts.ts';

async function readPurchase(
  { db, settings }: Context,
  licenseId: string,
): Promise<(Purchase & { to: string }) | null> {
  const row = await selectLicenses(db)
    .innerJoin('users', 'users.id', 'licenses.userId')
    .select(['users.email', 'users.language'])
    .where('licenses.id', '=', licenseId)
    .executeTakeFirst();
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
    const event = { name: `purchase-${licenseId}`, at: license.createdAt };
    await context.db
      .transaction()
      .execute((trx) =>
        queueMessage(context, trx, { to, language, event, permitId: licenseId }, message),
      );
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
    const { to, language } = purchase;
    const event = { name: `credit-note-${creditNote.number}`, at: bookedAt };
    await context.db
      .transaction()
      .execute((trx) => queueMessage(context, trx, { to, language, event }, message));
  },
};

export const receiptJobs: Job[] = [purchaseMail, creditNoteMail];

/** Sends all mail. It is put together here, where the printable permit is made. */
export const deliverMail = mailDelivery(async (context, licenseId, language) => {
  const licenses = await selectLicenses(context.db).where('licenses.id', '=', licenseId).execute();
  return licenses.map((license) => permitFile(context, license, language));
});

/** A receipt is written by a job that holds only an id, so a buyer who has been erased gets no mail. */
import { receiptsOf } from '@fishing-permits/domain/receipt';
import type { Job } from '../../jobs/jobs.ts';
import { mailDelivery } from '../mail/deliver-mail.ts';
import { queueMessage } from '../mail/queue-mail.ts';
import { readRecipient } from '../orders/buyer.ts';
import { creditNoteMessage, purchaseMessage } from './letters.ts';
import { permitFile } from './permit-file.ts';
import { readBoughtWith } from './read-receipts.ts';

/** One mail for a whole order, which is named by its first license. */
export const purchaseMail: Job<{ licenseId: string }> = {
  name: 'purchase-mail',
  async run(context, { licenseId }) {
    const { db, settings } = context;
    const licenses = await readBoughtWith(context, licenseId);
    const [first] = licenses;
    const recipient = first && (await readRecipient(db, first.orderId));
    if (!recipient) return;
    const { language } = recipient;
    const [receipt] = receiptsOf(licenses, language);
    const message = purchaseMessage({ licenses, language, settings }, receipt);
    const event = { name: `purchase-${licenseId}`, at: first.createdAt };
    await db
      .transaction()
      .execute((trx) =>
        queueMessage(context, trx, { ...recipient, event, permitId: licenseId }, message),
      );
  },
};

/** A refund of several licenses has a row for each. Only the job for the first row mails. */
export const creditNoteMail: Job<{ moneyRowId: number }> = {
  name: 'credit-note-mail',
  async run(context, { moneyRowId }) {
    const { db, settings } = context;
    const { licenseId, orderId, reference, bookedAt } = await db
      .selectFrom('moneyRows')
      .innerJoin('licenses', 'licenses.id', 'licenseId')
      .select(['licenses.id as licenseId', 'orderId', 'reference', 'bookedAt'])
      .where('moneyRows.id', '=', moneyRowId)
      .executeTakeFirstOrThrow();
    const recipient = await readRecipient(db, orderId);
    if (!recipient) return;
    const { language } = recipient;
    const bought = await readBoughtWith(context, licenseId);
    const creditNote = receiptsOf(bought, language).find(
      ({ movementId }) => movementId === moneyRowId,
    );
    if (!creditNote) return;
    const licenses = bought.filter(({ sale }) =>
      sale?.movements.some((row) => row.reference === reference),
    );
    const message = creditNoteMessage({ licenses, language, settings }, creditNote);
    const event = { name: `credit-note-${creditNote.number}`, at: bookedAt };
    await db
      .transaction()
      .execute((trx) => queueMessage(context, trx, { ...recipient, event }, message));
  },
};

export const receiptJobs: Job[] = [purchaseMail, creditNoteMail];

/** Sends all mail. It is put together here, where the printable permit is made. */
export const deliverMail = mailDelivery(async (context, licenseId, language) => {
  const licenses = await readBoughtWith(context, licenseId);
  if (licenses.length === 0) return [];
  return [permitFile(context, { licenses, receipts: receiptsOf(licenses, language) }, language)];
});

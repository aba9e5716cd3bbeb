/** A receipt is written by a job that holds only an id, so a deleted account gets no mail. */
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Db } from '../../db/database.ts';
import type { Job } from '../../jobs/jobs.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { mailDelivery } from '../mail/deliver-mail.ts';
import { queueMessage } from '../mail/queue-mail.ts';
import { readRecipient } from '../orders/buyer.ts';
import { creditNoteMessage, purchaseMessage } from './letters.ts';
import { permitFile } from './permit-file.ts';
import { readReceipts } from './read-receipts.ts';

/** The licenses that were bought together with this one, itself included. The board's stand alone. */
function readBoughtWith(db: Db, licenseId: string): Promise<License[]> {
  const order = db
    .selectFrom('licenses')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('orderId')
    .where((eb) => eb.and({ 'licenses.id': licenseId, channel: 'online' }));
  return selectLicenses(db)
    .where((eb) => eb('licenses.id', '=', licenseId).or('orderId', '=', order))
    .orderBy('line')
    .execute();
}

/** One mail for a whole order, which is named by its first license. */
export const purchaseMail: Job<{ licenseId: string }> = {
  name: 'purchase-mail',
  async run(context, { licenseId }) {
    const { db, settings } = context;
    const licenses = await readBoughtWith(db, licenseId);
    const [first] = licenses;
    const recipient = first && (await readRecipient(db, first.orderId));
    if (!recipient) return;
    const { language } = recipient;
    const messages = await Promise.all(
      licenses.map(async (license) => {
        const [receipt] = await readReceipts(db, license, language);
        return purchaseMessage({ license, language, settings }, receipt);
      }),
    );
    const message = messages.reduce((all, { paragraphs }) => ({
      ...all,
      paragraphs: [...all.paragraphs, ...paragraphs],
    }));
    const event = { name: `purchase-${licenseId}`, at: first.createdAt };
    await db
      .transaction()
      .execute((trx) =>
        queueMessage(context, trx, { ...recipient, event, permitId: licenseId }, message),
      );
  },
};

export const creditNoteMail: Job<{ moneyRowId: number }> = {
  name: 'credit-note-mail',
  async run(context, { moneyRowId }) {
    const { db, settings } = context;
    const { bookedAt, ...license } = await selectLicenses(db)
      .innerJoin('moneyRows', 'licenseId', 'licenses.id')
      .select('bookedAt')
      .where('moneyRows.id', '=', moneyRowId)
      .executeTakeFirstOrThrow();
    const recipient = await readRecipient(db, license.orderId);
    if (!recipient) return;
    const { to, language } = recipient;
    const receipts = await readReceipts(db, license, language);
    const creditNote = receipts.find(({ movementId }) => movementId === moneyRowId);
    if (!creditNote) return;
    const message = creditNoteMessage({ license, language, settings }, creditNote);
    const event = { name: `credit-note-${creditNote.number}`, at: bookedAt };
    await context.db
      .transaction()
      .execute((trx) => queueMessage(context, trx, { to, language, event }, message));
  },
};

export const receiptJobs: Job[] = [purchaseMail, creditNoteMail];

/** Sends all mail. It is put together here, where the printable permit is made. */
export const deliverMail = mailDelivery(async (context, licenseId, language) => {
  const licenses = await readBoughtWith(context.db, licenseId);
  return licenses.map((license) => permitFile(context, license, language));
});

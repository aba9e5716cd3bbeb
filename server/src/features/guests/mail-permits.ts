import type * as api from '@fishing-permits/domain/api/guests';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { isReportDue } from '@fishing-permits/domain/catch-reports';
import { isWithinLimit } from '../../http/rate-limit.ts';
import type { Action } from '../../http/route.ts';
import type { Job } from '../../jobs/jobs.ts';
import { isOwnedBy, orderLink } from '../licenses/ownership.ts';
import type { Letter } from '../mail/letter.ts';
import { queueMail } from '../mail/queue-mail.ts';
import { readRecipient } from '../orders/buyer.ts';
import { CODE_REQUESTS, throttle } from '../sessions/throttles.ts';

/** Past this, requests from any network send nothing. The links that were sent still work. */
const LETTERS = { name: 'permits-again', tries: 5, perMinutes: 24 * 60 };

/** Holds one of the address's orders and not the address, so that an erased guest gets no mail. */
export const permitsAgainMail: Job<{ orderId?: string }> = {
  name: 'permits-again-mail',
  async run(context, { orderId }) {
    const { db, now } = context;
    const recipient = orderId && (await readRecipient(db, orderId));
    if (!recipient) return;
    const licenses = await db
      .selectFrom('licenses')
      .innerJoin('areas', 'areas.id', 'licenses.areaId')
      .innerJoin('snapshots', 'snapshots.id', 'licenses.snapshotId')
      .select(['orderId', 'cardNumber', 'holderName', 'status', 'validTo', 'hasReported'])
      .select(['areaName', 'catchReporting'])
      .where(isOwnedBy({ userId: null, email: recipient.to }))
      .where('status', '=', 'paid')
      .orderBy('licenses.createdAt', 'desc')
      .orderBy('line')
      .execute();
    const current = licenses.filter(
      (license) =>
        license.validTo > now().toISOString() ||
        (!license.hasReported && isReportDue(license, license.catchReporting, now())),
    );
    if (current.length === 0) return;

    const orders = [...Map.groupBy(current, (license) => license.orderId)].map(([id, lines]) =>
      lines
        .map((line) => `${line.areaName}: ${line.holderName}, ${formatCardNumber(line.cardNumber)}`)
        .concat(orderLink(context, id, recipient.to))
        .join('\n'),
    );
    const letter: Letter = (t) => ({
      subject: t('permitsAgain.subject'),
      paragraphs: [t('permitsAgain.body'), ...orders, t('permitsAgain.keepLinks')],
    });
    await db.transaction().execute((trx) => queueMail(context, trx, { ...recipient, letter }));
  },
};

/** Takes the same steps whether or not the address has orders, so that its timing tells nothing. */
export const mailPermitsAgain: Action<typeof api.mailPermitsAgain> = async (
  context,
  { body: { email }, request },
) => {
  const { db, jobs } = context;
  await throttle(context, CODE_REQUESTS, { request, email });
  if (!(await isWithinLimit(context, LETTERS, email))) return {};
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where('email', '=', email)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  await jobs.enqueue(db, permitsAgainMail, { orderId: order?.id });
  return {};
};

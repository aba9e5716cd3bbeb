import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { isOver } from '@fishing-permits/domain/pass-look';
import { licenseState } from '@fishing-permits/domain/validity';
import { wordsIn } from '@fishing-permits/domain/words';
import type { PhoneNumber } from 'libphonenumber-js/mobile';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import { isWithinLimit } from '../../http/rate-limit.ts';
import type { Job } from '../../jobs/jobs.ts';
import type { SmsProvider } from '../../providers/sms/sms-provider.ts';
import { withPassUrl } from '../licenses/pass-link.ts';
import { selectOwnLicenses } from '../licenses/read-licenses.ts';
import { mobileNumber } from './mobile-number.ts';

const MOST_TO_A_NUMBER = 10;
/** Foreign messages cost the most, and must not use up the whole day's allowance. */
const FOREIGN_SHARE = 0.25;
/** How far the provider's clock may be behind ours. */
const CLOCK_DOUBT_MS = 60_000;

async function isAllowed(context: Context, to: PhoneNumber, mostADay: number): Promise<boolean> {
  const isWithin = (tries: number, subject: string): Promise<boolean> =>
    isWithinLimit(context, { name: 'sms', tries, perMinutes: 24 * 60 }, subject);
  return (
    (await isWithin(MOST_TO_A_NUMBER, to.number)) &&
    (to.country === 'SE' || (await isWithin(mostADay * FOREIGN_SHARE, 'foreign'))) &&
    (await isWithin(mostADay, 'all'))
  );
}

/** A message that the provider has sent and we have no record of is one whose reply we lost. */
async function findLost(
  db: Db,
  provider: SmsProvider,
  { to, firstTriedAt }: { to: string; firstTriedAt: string },
): Promise<string | undefined> {
  const sent = await provider.listSent(to, new Date(Date.parse(firstTriedAt) - CLOCK_DOUBT_MS));
  if (sent.length === 0) return undefined;
  const known = await db
    .selectFrom('smsMessages')
    .select('providerRef')
    .where('providerRef', 'in', sent)
    .execute();
  return sent.find((ref) => !known.some(({ providerRef }) => providerRef === ref));
}

/** One at a time, so that a message on its way is never taken for a lost one to the same number. */
export const sendSms: Job<{ licenseId: string }> = {
  name: 'send-sms',
  atOnce: 1,
  async run(context, { licenseId }) {
    const { db, sms, now, log } = context;
    const unsent = await selectOwnLicenses(db)
      .innerJoin('smsMessages', 'licenseId', 'licenses.id')
      .innerJoin('orders', 'orders.id', 'licenses.orderId')
      .select(['language', 'firstTriedAt'])
      .where('licenses.id', '=', licenseId)
      .where('providerRef', 'is', null)
      // A buyer who has replaced the link may have typed a stranger's number.
      .where('passEdition', '=', 0)
      .executeTakeFirst();
    if (!sms || !unsent || isOver(licenseState(unsent, now()))) return;
    const number = mobileNumber(unsent.holderPhone);
    const { passUrl } = withPassUrl(context, unsent);
    if (!number || !passUrl) return;

    const { firstTriedAt, language } = unsent;
    const to = number.number;
    const record = db.updateTable('smsMessages').where('licenseId', '=', licenseId);
    if (!firstTriedAt) {
      if (!(await isAllowed(context, number, sms.mostADay)))
        return log.warn({ licenseId }, 'an SMS was over a daily limit, and was not sent');
      await record.set({ firstTriedAt: now() }).execute();
    }
    // Nobody's own words are in it: they could mislead, and could need a costlier alphabet.
    const cardNumber = formatCardNumber(unsent.cardNumber).replace(/\s/g, ' ');
    const text = wordsIn(language, 'passes')('sms', { cardNumber, passUrl });
    const lost = firstTriedAt && (await findLost(db, sms.provider, { to, firstTriedAt }));
    const providerRef = lost || (await sms.provider.send({ id: licenseId, to, text }));
    await record.set({ providerRef }).execute();
  },
};

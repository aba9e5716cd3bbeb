import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { mobileNumber } from './mobile-number.ts';
import { sendSms } from './send-sms.ts';

/** One cheap line and many free ones must not buy more in messages than was paid. */
const ORE_A_MESSAGE = 1000;

/** Tells each holder who has a mobile number of their license, if the transaction commits. */
export async function queueSms(
  { sms, jobs }: Context,
  trx: Trx,
  licenses: { id: string; holderPhone: string | null }[],
  paidOre: number,
): Promise<void> {
  const reachable = licenses
    .filter(({ holderPhone }) => sms?.countries.includes(mobileNumber(holderPhone)?.country ?? ''))
    .slice(0, Math.ceil(paidOre / ORE_A_MESSAGE));
  for (const { id: licenseId } of reachable) {
    await trx.insertInto('smsMessages').values({ licenseId }).execute();
    await jobs.enqueue(trx, sendSms, { licenseId });
  }
}

import { Refusal } from '@fishing-permits/domain/api/refusal';
import { readCode } from '@fishing-permits/domain/qr-code';
import type { LicenseRecord, Verdict } from '@fishing-permits/domain/schemas/inspection';
import { judge } from '@fishing-permits/domain/verdict';
import type { Context } from '../../context.ts';
import { batchedLookup } from '../../db/batched-lookup.ts';
import type { Db } from '../../db/database.ts';
import { countTry } from '../../http/rate-limit.ts';
import type { Caller } from '../../http/session.ts';
import { selectLicenseRecords } from '../licenses/read-licenses.ts';

/**
 * Only answers about numbers that are not the caller's own sellers' count, since only those could
 * be harvested. A busy inspector is therefore never held up.
 */
const MISSES = { name: 'verify-card', tries: 100, perMinutes: 60 };

const findRecord = batchedLookup('cardNumber', selectLicenseRecords, 'text');

/** Undoes the corrections and the revocation that came after `instant`. */
async function asItStood(db: Db, record: LicenseRecord, instant: string): Promise<LicenseRecord> {
  const earlier = await db
    .selectFrom('earlierRevisions')
    .select(['revision', 'validFrom', 'validTo'])
    .where('licenseId', '=', record.id)
    .where('replacedAt', '>', instant)
    .orderBy('revision')
    .executeTakeFirst();
  return earlier ? { ...record, ...earlier, status: 'paid' } : record;
}

/** Judges as things stand, or as they stood at `checkedAt`. */
export async function judgeCode(
  context: Context,
  caller: Caller,
  text: string,
  checkedAt?: string,
): Promise<Verdict & { cardNumber: string; judgedAt: string }> {
  const code = readCode(text);
  if (!code) throw new Refusal('unreadable_code', { field: 'code' });
  const { cardNumber } = code;

  const [record] = await findRecord(context.db, cardNumber);
  const judgedAt = checkedAt ?? context.now().toISOString();
  const orgIds = caller.memberships.map(({ orgId }) => orgId);
  const verdict = judge(code, {
    record: record && checkedAt ? await asItStood(context.db, record, checkedAt) : record,
    source: 'server',
    orgIds,
    publicKeys: context.keys.publicKeys,
    now: new Date(judgedAt),
  });
  if (!verdict.license) await countTry(context, MISSES, caller.userId);
  return { ...verdict, cardNumber, judgedAt };
}

/** What a seller's admin may do to one license, refunds aside. */
import type * as api from '@fishing-permits/domain/api/issuing';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { AuditAction } from '@fishing-permits/domain/schemas/audit';
import { swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { licenseState, type Period } from '@fishing-permits/domain/validity';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { upgrading } from '../../db/upgrading.ts';
import { checkEdit } from '../../http/edits.ts';
import { notFound } from '../../http/errors.ts';
import type { Action, Call } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { requireShares } from '../licenses/quota.ts';
import { type LicenseRow, reviseLicense, revokeLicense } from '../licenses/write-license.ts';
import { deliverIssued } from './deliver.ts';
import { issueOrder, lockApprovedSeller, periodFrom } from './issue-licenses.ts';
import { readSoldLicense } from './read-sold-license.ts';

/** Runs `change` on a locked license that is in force, and puts what it did in the audit trail. */
function changeLicense(
  { db, now }: Context,
  { params, caller }: Call<typeof api.getSoldLicense>,
  change: (
    trx: Trx,
    license: LicenseRow,
  ) => Promise<{ action: AuditAction; note?: string; replacedBy?: string } | null>,
): Promise<api.SoldLicense> {
  return db.transaction().execute(async (trx) => {
    const license = await trx
      .selectFrom('licenses')
      .selectAll()
      .where((eb) => eb.and(params))
      .where('status', '<>', 'pending')
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (license.status === 'revoked') throw new Refusal('license_not_in_force');
    const changed = await change(trx, license);
    if (!changed) return readSoldLicense(trx, params);
    const { replacedBy = license.id, ...event } = changed;
    await recordEvent(trx, {
      ...event,
      orgId: license.orgId,
      actorId: caller.userId,
      subject: license.cardNumber,
      happenedAt: now(),
    });
    return readSoldLicense(trx, { ...params, id: replacedBy });
  });
}

async function movedPeriod(
  trx: Trx,
  license: LicenseRow,
  startDate: string,
  now: Date,
): Promise<Period> {
  const { product } = await trx
    .selectFrom('snapshots')
    .select(['product', 'version'])
    .withPlugin(upgrading('product', () => 'product'))
    .where('id', '=', license.snapshotId)
    .executeTakeFirstOrThrow();
  if (product.kind === 'season' || licenseState({ ...license, status: 'paid' }, now) !== 'upcoming')
    throw new Refusal('start_is_fixed', { field: 'startDate' });
  const hours = Array.from({ length: 24 }, (_, hour) =>
    swedishInstant(swedishDay(license.validFrom), hour).toISOString(),
  );
  const period = periodFrom(
    product,
    { startDate, startHour: Math.max(0, hours.lastIndexOf(license.validFrom)) },
    now,
  );
  await requireShares(trx, license.productId, [{ ...license, ...period }]);
  return period;
}

export const correctLicense: Action<typeof api.correctLicense> = (context, call) =>
  changeLicense(context, call, async (trx, license) => {
    const stored = { holderName: license.holderName, startDate: swedishDay(license.validFrom) };
    if (!checkEdit(call.body, stored)) return null;
    const { holderName = stored.holderName, startDate = stored.startDate } = call.body;
    // The name goes into the holder's mail.
    if (holderName !== stored.holderName) await lockApprovedSeller(trx, license.orgId);
    const isMoved = startDate !== stored.startDate;
    const period = isMoved && (await movedPeriod(trx, license, startDate, context.now()));
    await reviseLicense(trx, context, license, { holderName, ...period });
    return {
      action: 'license_corrected',
      note: isMoved ? `${stored.startDate} → ${startDate}` : undefined,
    };
  });

export const revokeSoldLicense: Action<typeof api.revokeSoldLicense> = (context, call) =>
  changeLicense(context, call, async (trx, { id }) => {
    await revokeLicense(trx, id, context.now());
    return { action: 'license_revoked', note: call.body.reason };
  });

/** Whoever got the first mail may hold the QR code, so only a new number will do. */
export const reissueLicense: Action<typeof api.reissueLicense> = (context, call) =>
  changeLicense(context, call, async (trx, old) => {
    const sellerName = await lockApprovedSeller(trx, old.orgId);
    const listed = await trx
      .updateTable('issuedLicenses')
      .set({ email: null, tokenDigest: null })
      .where('licenseId', '=', old.id)
      .returning(['batchId', 'listedAs'])
      .executeTakeFirstOrThrow(() => new Refusal('not_issued_by_board'));
    await trx.deleteFrom('queuedMail').where('permitId', '=', old.id).execute();
    await revokeLicense(trx, old.id, context.now());
    // The old card may lie in a stranger's account.
    await trx.updateTable('licenses').set({ holderPhone: null }).where('id', '=', old.id).execute();

    const { areaId, productId, snapshotId, holderName, holderPhone, validFrom, validTo } = old;
    const same = { areaId, productId, snapshotId, holderName, holderPhone, validFrom, validTo };
    const [license] = await issueOrder(context, trx, old.orgId, [{ ...same, pricePaidOre: 0 }]);
    if (!license) throw new Error('The order has no license');
    await deliverIssued(context, trx, license, {
      ...call.body,
      ...listed,
      sellerName,
      language: call.caller.language,
    });
    return { action: 'license_reissued', note: `→ ${license.cardNumber}`, replacedBy: license.id };
  });

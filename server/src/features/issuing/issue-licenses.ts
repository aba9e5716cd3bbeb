import { randomUUID } from 'node:crypto';
import type * as api from '@fishing-permits/domain/api/issuing';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { quotePermit, startDateFault } from '@fishing-permits/domain/purchase';
import type { ProductTerms } from '@fishing-permits/domain/schemas/product';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import type { Period, StartChoice } from '@fishing-permits/domain/validity';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { notFound } from '../../http/errors.ts';
import { countTry } from '../../http/rate-limit.ts';
import type { Action } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { requireShares } from '../licenses/quota.ts';
import type { LicenseRow } from '../licenses/write-license.ts';
import { makeOrder, type NewLine } from '../orders/make-order.ts';
import { readOffer } from '../orders/read-offer.ts';
import { deliverIssued, type Delivery } from './deliver.ts';
import { identityOf } from './identity.ts';

const BATCHES = { name: 'issue', tries: 300, perMinutes: 24 * 60 };

/** The board is held to the same dates as a buyer. */
export function periodFrom(terms: ProductTerms, start: StartChoice, now: Date): Period {
  const fault = startDateFault(start.startDate, now);
  if (fault) throw new Refusal('invalid_input', fault);
  const quote = quotePermit(terms, start, now);
  if (!quote) throw new Refusal('closed_period', { field: 'startDate' });
  return quote.period;
}

/** Locks the seller, so that a list which is sent twice at once is issued once. Gives its name. */
export async function lockApprovedSeller(trx: Trx, orgId: string): Promise<string> {
  const { name, active } = await trx
    .selectFrom('organizations')
    .select(['name', 'active'])
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (!active) throw new Refusal('seller_not_approved');
  return name;
}

export function issueOrder(
  { keys, now }: Context,
  trx: Trx,
  orgId: string,
  lines: NewLine[],
): Promise<LicenseRow[]> {
  return makeOrder(trx, keys.signer, {
    orgId,
    channel: 'board',
    buyer: null,
    createdAt: now(),
    lines,
  });
}

/** A renewal may overlap the permit before it a little. A repeat starts the same day or overlaps nearly all. */
function isRepeat(held: Period, wanted: Period): boolean {
  const [from, to] = [Date.parse(wanted.validFrom), Date.parse(wanted.validTo)];
  const overlap =
    Math.min(to, Date.parse(held.validTo)) - Math.max(from, Date.parse(held.validFrom));
  return swedishDay(held.validFrom) === swedishDay(wanted.validFrom) || overlap > 0.9 * (to - from);
}

/** The licenses that the board has issued for this time, under who they are for and were listed as. */
async function readHeld(
  trx: Trx,
  productId: string,
  period: Period,
): Promise<Map<string | null, string>> {
  const issued = await trx
    .selectFrom('licenses')
    .innerJoin('issuedLicenses', 'licenseId', 'licenses.id')
    .select(['id', 'holderName', 'holderPhone', 'email', 'listedAs', 'validFrom', 'validTo'])
    .where((eb) => eb.and({ productId, status: 'paid' }))
    .where('validTo', '>', period.validFrom)
    .execute();
  const repeats = issued.filter((license) => isRepeat(license, period));
  return new Map(
    repeats.flatMap((each) => [
      [identityOf(each), each.id],
      [each.listedAs, each.id],
    ]),
  );
}

export const issueLicenses: Action<typeof api.issueLicenses> = async (
  context,
  { params: { orgId }, body: { productId, startDate, holders }, caller },
) => {
  await countTry(context, BATCHES, orgId);
  const now = context.now();
  const offer = await readOffer(context.db, productId);
  if (offer.orgId !== orgId) throw notFound();
  const period = periodFrom(offer.terms, { startDate }, now);
  const { areaId, snapshotId } = offer;

  return context.db.transaction().execute(async (trx) => {
    const delivery: Delivery = {
      batchId: randomUUID(),
      sellerName: await lockApprovedSeller(trx, orgId),
      language: caller.language,
      mailKind: holders.length > 1 ? 'bulk' : 'ordinary',
    };
    const held = await readHeld(trx, productId, period);
    const listed = new Map(holders.map((each) => [identityOf(each), each]));
    const fresh = [...listed].filter(([identity]) => !held.has(identity));
    // They join this batch, so that sending a list again also gives its printout again.
    const heldIds = [...listed.keys()].flatMap((identity) => held.get(identity) ?? []);
    if (heldIds.length > 0) {
      await trx
        .updateTable('issuedLicenses')
        .set({ batchId: delivery.batchId })
        .where('licenseId', 'in', heldIds)
        .execute();
    }

    const sold = { ...period, areaId, productId, snapshotId, pricePaidOre: 0 };
    const lines = fresh.map(([, { holderName, holderPhone }]) => ({
      ...sold,
      holderName,
      holderPhone,
    }));
    const licenses = lines.length > 0 ? await issueOrder(context, trx, orgId, lines) : [];
    if (licenses.length > 0) await requireShares(trx, productId, licenses);
    for (const license of licenses) {
      const [listedAs = null, listing] = fresh[license.line] ?? [];
      await deliverIssued(context, trx, license, {
        ...delivery,
        email: listing?.email ?? null,
        listedAs,
      });
    }

    const [first, second] = licenses;
    const event = { orgId, actorId: caller.userId, happenedAt: now };
    if (second)
      await recordEvent(trx, {
        ...event,
        action: 'members_imported',
        subject: `${licenses.length} × ${offer.terms.name}`,
      });
    else if (first)
      await recordEvent(trx, { ...event, action: 'license_issued', subject: first.cardNumber });
    return {
      batchId: delivery.batchId,
      licenseIds: licenses.map(({ id }) => id),
      mailed: fresh.filter(([, { email }]) => email).length,
      toPrint: [...listed.values()].filter(({ email }) => !email).length,
      skipped: holders.length - licenses.length,
    };
  });
};

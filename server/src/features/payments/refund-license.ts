import type * as api from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { oreOf } from '@fishing-permits/domain/shares';
import { notFound } from '../../http/errors.ts';
import { requireAccess } from '../../http/membership.ts';
import type { Action, Call } from '../../http/route.ts';
import type { Return } from '../../providers/payment/provider.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { selectPayments } from './payment-row.ts';
import { refunding } from './refunding.ts';
import { isAccepted, isUnassigned, isWaiting, readReturns, sharesOf } from './returns.ts';

type Request = Call<typeof api.refundLicense>['body'];

/** How much to send, which is nothing for a repeat. `earlier` is the refund made under the same key. */
function amountToSend(
  { amountOre, expectedLeftOre }: Request,
  leftOre: number,
  earlier?: Return,
): number {
  if (earlier?.status === 'undone') throw new Refusal('refund_failed');
  if (earlier) {
    const isSame = amountOre === null ? leftOre === 0 : amountOre === earlier.amountOre;
    if (!isSame) throw new Refusal('request_changed');
    return 0;
  }
  if ((expectedLeftOre ?? leftOre) !== leftOre) throw new Refusal('refund_changed');
  if ((amountOre ?? 0) > leftOre) throw new Refusal('refund_too_large', { field: 'amountOre' });
  return amountOre ?? leftOre;
}

export const refundLicense: Action<typeof api.refundLicense> = async (
  context,
  { params, body, caller },
) => {
  const { db } = context;
  const orgIds = caller.memberships.map(({ orgId }) => orgId);
  const ownLicense = selectLicenses(db)
    .where('licenses.id', '=', params.id)
    .where('licenses.orgId', 'in', orgIds);
  const license = await ownLicense.executeTakeFirstOrThrow(notFound);
  requireAccess(caller, 'admin', license.orgId);

  const payment = await selectPayments(db)
    .where('orderId', '=', license.orderId)
    .executeTakeFirst();
  if (!payment || license.pricePaidOre === 0) throw new Refusal('nothing_to_refund');
  const licenseId = license.id;

  const lockKey = `${licenseId}-${body.requestId ?? body.amountOre}`;
  return refunding(context, payment, lockKey, async ({ read, send }) => {
    // Read first: a refund made in the provider's dashboard may not have reached us yet.
    const before = await read();
    const seen = (await readReturns(db, payment.id)).filter(
      ({ kind, reference }) =>
        kind === 'repayment' || before.some((made) => made.reference === reference),
    );
    const refunded = sharesOf(seen.filter(isAccepted));
    const leftOre = Math.max(0, license.pricePaidOre - oreOf(refunded, licenseId));
    // Without a requestId, calls that saw the same earlier refunds count as one.
    const key = body.requestId ?? `${licenseId}-${before.length}-${body.amountOre ?? leftOre}`;
    const earlier = before.find((made) => made.key === key);
    if (earlier?.licenseIds.some((id) => id !== licenseId)) throw new Refusal('request_changed');

    const amountOre = amountToSend(body, leftOre, earlier);
    // That money may be this very license's.
    if (amountOre > 0 && seen.some(isUnassigned)) throw new Refusal('refund_unassigned');
    if (amountOre > 0) await send({ amountOre, key, licenseId, requestedBy: caller.userId });
    const waiting = sharesOf((await readReturns(db, payment.id)).filter(isWaiting));
    return { ...(await ownLicense.executeTakeFirstOrThrow()), isWaiting: licenseId in waiting };
  });
};

import type * as api from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { notFound } from '../../http/errors.ts';
import { requireAccess } from '../../http/membership.ts';
import type { Action, Call } from '../../http/route.ts';
import type { Return } from '../../providers/payment/provider.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { refunding } from './refunding.ts';
import { acceptedOre, readReturns, waitingOre } from './returns.ts';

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

  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('licenseId', '=', license.id)
    .executeTakeFirstOrThrow(() => new Refusal('nothing_to_refund'));

  return refunding(
    context,
    payment,
    body.requestId ?? `amount-${body.amountOre}`,
    async ({ read, send }) => {
      const repayments = (await readReturns(db, payment.id)).filter(
        ({ kind }) => kind === 'repayment',
      );
      // Read first: a refund made in the provider's dashboard may not have reached us yet.
      const before = await read();
      const leftOre = Math.max(0, payment.amountOre - acceptedOre([...before, ...repayments]));
      // Without a requestId, calls that saw the same earlier refunds count as one.
      const key = body.requestId ?? `${before.length}-${body.amountOre ?? leftOre}`;
      const amountOre = amountToSend(
        body,
        leftOre,
        before.find((made) => made.key === key),
      );
      const after =
        amountOre > 0 ? await send({ amountOre, key, requestedBy: caller.userId }) : before;
      return { ...(await ownLicense.executeTakeFirstOrThrow()), isWaiting: waitingOre(after) > 0 };
    },
  );
};

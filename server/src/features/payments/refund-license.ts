import type * as api from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { unrefundedOre } from '@fishing-permits/domain/money';
import { notFound } from '../../http/errors.ts';
import { requireAccess } from '../../http/membership.ts';
import type { Action } from '../../http/route.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { settlePayment } from './settle-payment.ts';

export const refundLicense: Action<typeof api.refundLicense> = async (
  context,
  { params, body, caller },
) => {
  const { db, payments } = context;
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
    .executeTakeFirst();
  if (!payment?.account || !payment.providerRef) throw new Refusal('nothing_to_refund');

  // Read first: a refund made in the provider's dashboard may not have reached us yet.
  const provider = payments.forAccount(payment.account);
  const before = await provider.confirm(payment.providerRef);
  await settlePayment(context, payment, before);
  const returns = before.state === 'succeeded' ? before.returns : [];
  const leftOre = unrefundedOre(await ownLicense.executeTakeFirstOrThrow());

  const amountOre = body.amountOre ?? leftOre;
  // Without a requestId, calls that saw the same earlier refunds count as one.
  const key = body.requestId ?? `${returns.length}-${amountOre}`;
  const isDone = amountOre === 0 || returns.some((made) => made.key === key);
  if (!isDone) {
    if (amountOre > leftOre) throw new Refusal('refund_too_large', { field: 'amountOre' });
    const details = { amountOre, key, requestedBy: caller.userId };
    await settlePayment(context, payment, await provider.refund(payment.providerRef, details));
  }
  return ownLicense.executeTakeFirstOrThrow();
};

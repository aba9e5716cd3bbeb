import type * as api from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { readLines } from '../licenses/write-license.ts';
import { applyReturns } from './apply-returns.ts';
import { withPayment } from './payment-row.ts';
import { isAccepted, isUnassigned, readReturns, type StoredReturn } from './returns.ts';

/** An admin says which licenses a refund from the provider's dashboard was for. No money moves. */
export const assignRefund: Action<typeof api.assignRefund> = async (
  context,
  { params: { orgId, id: orderId }, body: { reference, licenseIds }, caller },
) => {
  const { id } = await context.db
    .selectFrom('payments')
    .select('id')
    .where((eb) => eb.and({ orgId, orderId, status: 'paid' }))
    .executeTakeFirstOrThrow(notFound);

  await withPayment(context, id, async (trx, payment) => {
    async function readRefund(): Promise<StoredReturn> {
      const refund = (await readReturns(trx, id)).find((made) => made.reference === reference);
      if (!refund) throw notFound();
      return refund;
    }
    const refund = await readRefund();
    if (isUnassigned(refund)) {
      const at = context.now().toISOString();
      const named = { ...refund, licenseIds, requestedBy: caller.userId, key: null, at };
      const lines = await readLines(trx, orderId);
      await applyReturns(
        trx,
        context,
        { ...payment, lines },
        { returns: [named], sealedOrder: null },
      );
    }
    // A repeat passes this too. A choice that does not match the amount is rolled back.
    const after = await readRefund();
    const isAsAsked = isAccepted(after) && licenseIds.every((each) => each in after.shares);
    if (isUnassigned(after)) throw new Refusal('refund_too_large');
    if (!isAsAsked) throw new Refusal('refund_changed');
  });
  return {};
};

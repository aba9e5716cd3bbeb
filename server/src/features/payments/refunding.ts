import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Context } from '../../context.ts';
import type { ProviderPayment, RefundDetails, Return } from '../../providers/payment/provider.ts';
import { bookPayment } from './book-payment.ts';
import type { PaymentRow } from './payment-row.ts';

/** How long a lock outlasts a server that stops while it holds one. */
const LOCK_MS = 60_000;

/** Both steps book the provider's answer, and give the refunds and disputes that it lists. */
interface Refunds {
  read: () => Promise<Return[]>;
  /** Refuses with `refund_failed` unless the provider accepts the refund. */
  send: (details: RefundDetails & { key: string }) => Promise<Return[]>;
}

/**
 * Lets one request at a time decide what to give back of a payment. The lock is a column, since no
 * transaction may stay open while the provider answers. A repeat, with the same `lockKey`, is let in.
 */
export async function refunding<Result>(
  context: Context,
  { id, account, providerRef }: PaymentRow,
  lockKey: string,
  decide: (refunds: Refunds) => Promise<Result>,
): Promise<Result> {
  if (!account || !providerRef) throw new Refusal('nothing_to_refund');
  const provider = context.payments.forAccount(account);
  const book = async (found: ProviderPayment): Promise<Return[]> => {
    await bookPayment(context, id, found);
    return found.state === 'succeeded' ? found.returns : [];
  };
  const refunds: Refunds = {
    read: async () => book(await provider.confirm(providerRef)),
    async send(details) {
      const returns = await book(await provider.refund(providerRef, details));
      const isAccepted = returns.some(
        ({ key, status }) => key === details.key && status !== 'undone',
      );
      if (!isAccepted) throw new Refusal('refund_failed');
      return returns;
    },
  };

  const now = context.now();
  const payment = context.db.updateTable('payments').where('id', '=', id);
  const locked = await payment
    .set({ refundLockKey: lockKey, refundLockedUntil: new Date(now.getTime() + LOCK_MS) })
    .where((eb) =>
      eb.or([
        eb('refundLockKey', 'is', null),
        eb('refundLockKey', '=', lockKey),
        eb('refundLockedUntil', '<', now.toISOString()),
      ]),
    )
    .returning('id')
    .executeTakeFirst();
  if (!locked) throw new Refusal('refund_in_progress');
  try {
    return await decide(refunds);
  } finally {
    await payment
      .set({ refundLockKey: null, refundLockedUntil: null })
      .where('refundLockKey', '=', lockKey)
      .execute();
  }
}

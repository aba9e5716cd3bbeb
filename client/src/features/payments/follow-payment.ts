import {
  type cancelPayment,
  confirmPayment,
  type PaymentOutcome,
} from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { License } from '@fishing-permits/domain/schemas/license';
import { useDeviceValue } from '@/data/device-value';
import { apiForOrder } from '@/data/guest-orders';
import { storeLicense } from '@/data/licenses';
import { useProfile } from '@/data/session';
import {
  checkoutDraft,
  type UnfinishedPayment,
  unfinishedPayment,
} from '@/data/unfinished-payment';

let lastBegunId: string | undefined;

export async function beginPayment(payment: UnfinishedPayment): Promise<void> {
  lastBegunId = payment.paymentId;
  await unfinishedPayment.set(payment);
}

/** Begun before the app last started, so that no Checkout is following it. */
export const isLeftOver = ({ paymentId }: UnfinishedPayment): boolean => paymentId !== lastBegunId;

/** A guest's belongs to the device, whoever is signed in. */
export function useUnfinishedPayment(): UnfinishedPayment | null {
  const payment = useDeviceValue(unfinishedPayment);
  return [null, useProfile()?.userId].includes(payment?.userId) ? payment : null;
}

/** Where a buyer sees what they bought. */
export function pageOf([first, ...others]: License[]): string {
  return others.length > 0 ? `/orders/${first?.orderId}` : `/licenses/${first?.id}`;
}

/** After any other decline the payment can still be paid. */
const FINAL_REASONS: PaymentOutcome['reason'][] = [
  'lapsed',
  'returned',
  'refund_owed',
  'seller_disconnected',
  'lost',
];
const LOST: PaymentOutcome = { status: 'declined', reason: 'lost' };

/** Confirms or cancels, keeps the licenses if there are any, and forgets a payment that is over. */
export async function askAbout(
  endpoint: typeof confirmPayment | typeof cancelPayment,
  { paymentId, orderId = '', userId }: UnfinishedPayment,
): Promise<PaymentOutcome> {
  const call = apiForOrder(orderId);
  const outcome = await call(endpoint, { body: { paymentId } }).catch((error: unknown) => {
    const code = error instanceof Refusal && error.code;
    // A guest's token ends with its order.
    if (code === 'not_found' || (code === 'unauthenticated' && !userId)) return LOST;
    throw error;
  });
  const { licenses, reason } = outcome;
  for (const license of licenses ?? []) await storeLicense(license);
  if (licenses)
    await checkoutDraft.update((draft) => (draft?.paymentId === paymentId ? null : draft));
  const isOver = licenses !== undefined || FINAL_REASONS.includes(reason);
  await unfinishedPayment.update((payment) => {
    if (payment?.paymentId !== paymentId) return payment;
    return isOver ? null : { ...payment, reason };
  });
  return outcome;
}

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15_000;

interface Watcher {
  onOutcome: (outcome: PaymentOutcome) => void;
  /** Told each time that there is no answer yet, with the error if asking failed. */
  onWaiting?: (error: unknown) => void;
}

/** Asks until the payment is paid or declined. Gives a function that stops asking. */
export function watchPayment(
  payment: UnfinishedPayment,
  { onOutcome, onWaiting }: Watcher,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function ask(pauseMs: number): Promise<void> {
    const { outcome, error } = await askAbout(confirmPayment, payment).then(
      (answer) => ({ outcome: answer, error: undefined }),
      (cause: unknown) => ({ outcome: undefined, error: cause }),
    );
    if (isStopped) return;
    if (outcome && outcome.status !== 'pending') return onOutcome(outcome);
    onWaiting?.(error);
    timer = setTimeout(() => void ask(Math.min(pauseMs * 1.3, LONGEST_PAUSE_MS)), pauseMs);
  }

  void ask(FIRST_PAUSE_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

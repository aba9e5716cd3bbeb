import type { PaymentSheetSetup } from '@fishing-permits/domain/api/checkout';
import {
  cancelPayment,
  confirmPayment,
  type PaymentOutcome,
} from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { foldText } from '@fishing-permits/domain/fold-text';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { DeclineReason } from '@fishing-permits/domain/schemas/checkout';
import type { License } from '@fishing-permits/domain/schemas/license';
import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { rememberOrder } from '@/data/guest-orders';
import type { Line, Purchase, UnfinishedPayment } from '@/data/unfinished-payment';
import {
  askAbout,
  beginPayment,
  isLeftOver,
  pageOf,
  useUnfinishedPayment,
  watchPayment,
} from '@/features/payments/follow-payment';
import { useWords } from '@/i18n/use-words';
import { useToast } from '@/ui/toast';
import { linesIn } from './checkout-values';
import { noteInDraft } from './draft';
import { useCreateCheckout } from './use-create-checkout';

/** What stands between the buyer and a permit, after the form itself was accepted. */
export type Setback = DeclineReason | 'provider_failed' | 'unfinished';

interface OpenPayment {
  payment: UnfinishedPayment;
  amountOre: number;
  setup: PaymentSheetSetup;
}

interface PurchaseOptions {
  area: Area;
  userId: string | null;
  /** What the form would buy now. */
  typed: Wish[];
  /** The form holds a purchase that turns out to be paid for. */
  onAlreadyPaid: () => void;
}

interface PurchaseFlow {
  /** Save the draft first. A guest's `code` confirms their address. */
  start: (purchase: Purchase, code?: string) => Promise<void>;
  /** Set while the payment sheet is open. */
  open: OpenPayment | undefined;
  finish: (outcome: PaymentOutcome) => void;
  close: (payment: UnfinishedPayment, why: Setback | null) => void;
  setback: Setback | undefined;
  /** What an earlier payment bought, when the buyer never saw it confirmed. */
  earlier: License[] | undefined;
}

type Wish = Pick<Line, 'productId' | 'startDate' | 'holderName'>;

/** How much of what is wanted the payment was for. */
function shareOf(wanted: Wish[], { purchase }: UnfinishedPayment): 'all' | 'some' | 'none' {
  const keyOf = ({ productId, startDate, holderName }: Wish): string =>
    [productId, startDate, foldText(holderName)].join();
  const paidFor = new Set(linesIn<Line>(purchase).map(keyOf));
  const { length } = wanted.filter((line) => paidFor.has(keyOf(line)));
  if (length === 0) return 'none';
  return length === wanted.length ? 'all' : 'some';
}

export function boughtFor(licenses: License[]): { names: string; area: string } {
  const names = licenses.map(({ holderName }) => holderName).join(', ');
  return { names, area: licenses[0]?.snapshot.area.name ?? '' };
}

export function usePurchase({ area, userId, typed, onAlreadyPaid }: PurchaseOptions): PurchaseFlow {
  const t = useWords('checkout');
  const toast = useToast();
  const navigation = useNavigation();
  const unfinished = useUnfinishedPayment();
  // The payment that was under way when this screen opened, until the buyer starts another.
  const [inherited, setInherited] = useState(unfinished);
  const [open, setOpen] = useState<OpenPayment>();
  const [earlier, setEarlier] = useState<License[]>();
  const [setback, setSetback] = useState<Setback | null>(
    unfinished?.areaId === area.id ? (unfinished.reason ?? 'unfinished') : null,
  );
  const create = useCreateCheckout(area);

  function finish({ licenses, reason }: PaymentOutcome): void {
    setOpen(undefined);
    if (reason) setSetback(reason);
    if (licenses && navigation.isFocused()) router.replace(pageOf(licenses));
  }

  const onInherited = useEffectEvent((payment: UnfinishedPayment, outcome: PaymentOutcome) => {
    const isInForm = shareOf(typed, payment) === 'all';
    // Only a reload or a bank's redirect lands here with nothing behind. Anyone else came to buy.
    const isReturning = isInForm && isLeftOver(payment) && !navigation.canGoBack();
    if (outcome.licenses && isReturning) return finish(outcome);
    setSetback(isInForm ? (outcome.reason ?? null) : null);
    setEarlier(outcome.licenses);
    if (outcome.licenses && isInForm) onAlreadyPaid();
    return undefined;
  });
  useEffect(() => {
    if (!inherited) return undefined;
    return watchPayment(inherited, { onOutcome: (outcome) => onInherited(inherited, outcome) });
  }, [inherited]);

  async function start(purchase: Purchase, code?: string): Promise<void> {
    setSetback(null);
    setInherited(null);
    // The last payment is closed before another opens, so that nothing is paid for twice.
    const last = unfinished && (await askAbout(cancelPayment, unfinished));
    const repeated = unfinished ? shareOf(linesIn<Line>(purchase), unfinished) : 'none';
    if (last?.status === 'pending' && repeated !== 'none') throw new Refusal('payment_in_progress');
    if (last?.reason === 'lost' && repeated !== 'none') return finish(last);
    if (last?.licenses) {
      if (repeated === 'all') return finish(last);
      setEarlier(last.licenses);
      // The form now warns of those who are covered, and the buyer decides.
      if (repeated === 'some') return undefined;
    }

    const checkout = await create(purchase, code);
    if (!checkout) return undefined;
    const { orderId, orderToken, paymentId, amountOre, sheet } = checkout;
    if (orderToken) await rememberOrder({ orderId, orderToken, email: purchase.email ?? null });
    const payment = { paymentId, orderId, userId, areaId: area.id, purchase };
    await beginPayment(payment);
    await noteInDraft({ paymentId, requestId: randomUUID(), awaitsCode: false });
    if (sheet) return setOpen({ payment, amountOre, setup: sheet });
    if (last?.licenses) toast(t('earlierPaid', boughtFor(last.licenses)));
    return finish(await askAbout(confirmPayment, payment));
  }

  function close(payment: UnfinishedPayment, why: Setback | null): void {
    setOpen(undefined);
    setSetback(why);
    askAbout(cancelPayment, payment).then(
      (outcome) =>
        outcome.licenses
          ? finish(outcome)
          : outcome.status === 'pending' && setSetback('unfinished'),
      () => setSetback(why ?? 'unfinished'),
    );
  }

  return { start, open, finish, close, setback: setback ?? undefined, earlier };
}

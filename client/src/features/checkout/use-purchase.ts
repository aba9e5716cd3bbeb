import { createCheckout, type PaymentSheetSetup } from '@fishing-permits/domain/api/checkout';
import {
  cancelPayment,
  confirmPayment,
  type PaymentOutcome,
} from '@fishing-permits/domain/api/payments';
import { type ErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { DeclineReason } from '@fishing-permits/domain/schemas/checkout';
import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { type ComponentProps, useRef, useState } from 'react';
import { api } from '@/data/api';
import { refreshArea } from '@/data/catalogue';
import type { UnfinishedPayment } from '@/data/unfinished-payment';
import type { Bill } from '@/features/payments/payment-frame';
import type { PaymentSheet } from '@/features/payments/payment-sheet';
import { askAbout, beginPayment, useUnfinishedPayment } from '@/features/payments/follow-payment';

type Purchase = UnfinishedPayment['purchase'];

/** What stands between the buyer and a permit, after the form itself was accepted. */
export type Setback = DeclineReason | 'provider_failed' | 'unfinished';

interface PurchaseFlow {
  start: (purchase: Purchase) => Promise<void>;
  /** Set while the payment sheet is open. */
  sheet: ComponentProps<typeof PaymentSheet> | undefined;
  setback: Setback | undefined;
}

/** These mean that the area on screen is out of date. */
const STALE: ErrorCode[] = ['price_changed', 'terms_changed', 'not_on_sale', 'payments_paused'];

export function usePurchase(area: Area, userId: string): PurchaseFlow {
  const navigation = useNavigation();
  const unfinished = useUnfinishedPayment();
  const [open, setOpen] = useState<{ bill: Bill; setup: PaymentSheetSetup }>();
  const [setback, setSetback] = useState<Setback | null>();
  // A sync may change the price under the buyer's thumb. They are held to what they first saw.
  const seen = useRef(area);

  function finish({ license, reason }: PaymentOutcome): void {
    setOpen(undefined);
    if (reason) setSetback(reason);
    if (license && navigation.isFocused()) router.replace(`/licenses/${license.id}`);
  }

  async function create(purchase: Purchase): ReturnType<typeof api<typeof createCheckout>> {
    const product = [...seen.current.products, ...area.products].find(
      ({ id }) => id === purchase.productId,
    );
    const expected = {
      expectedPriceOre: product?.priceOre,
      expectedSnapshotId: product?.snapshotId,
    };
    try {
      return await api(createCheckout, {
        body: { ...purchase, ...expected, requestId: randomUUID() },
      });
    } catch (error) {
      if (error instanceof Refusal && STALE.includes(error.code)) {
        seen.current = await refreshArea(area.id).catch(() => seen.current);
      }
      throw error;
    }
  }

  async function start(purchase: Purchase): Promise<void> {
    setSetback(null);
    // The last payment is closed before another opens, so that two can never both be charged.
    if (unfinished) {
      const last = await askAbout(cancelPayment, unfinished.paymentId);
      if (last.status === 'pending') throw new Refusal('payment_in_progress');
      if (last.license) return finish(last);
    }
    const { paymentId, amountOre, sheet } = await create(purchase);
    await beginPayment({ paymentId, userId, areaId: area.id, purchase });
    if (!sheet) return finish(await askAbout(confirmPayment, paymentId));
    setOpen({ bill: { paymentId, amountOre, sellerName: area.orgName }, setup: sheet });
  }

  function close(paymentId: string, why: Setback | null): void {
    setOpen(undefined);
    setSetback(why);
    askAbout(cancelPayment, paymentId).then(
      (outcome) =>
        outcome.license
          ? finish(outcome)
          : outcome.status === 'pending' && setSetback('unfinished'),
      () => setSetback(why ?? 'unfinished'),
    );
  }

  const leftOver = unfinished?.areaId === area.id ? (unfinished.reason ?? 'unfinished') : undefined;
  return {
    start,
    setback: setback === undefined ? leftOver : (setback ?? undefined),
    sheet: open && {
      ...open,
      onOutcome: finish,
      onClose: () => close(open.bill.paymentId, null),
      onFailure: () => close(open.bill.paymentId, 'provider_failed'),
    },
  };
}

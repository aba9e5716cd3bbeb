import type { PaymentOutcome } from '@fishing-permits/domain/api/payments';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import type { UnfinishedPayment } from '@/data/unfinished-payment';
import { isLeftOver, pageOf, useUnfinishedPayment, watchPayment } from './follow-payment';

function open({ licenses }: PaymentOutcome): void {
  if (licenses) router.push(pageOf(licenses));
}

function Watch({ payment }: { payment: UnfinishedPayment }): ReactNode {
  useEffect(() => watchPayment(payment, { onOutcome: open }), [payment]);
  return null;
}

/** Follows up a payment that the app was closed in the middle of, and opens what it bought. */
export function ResumePayment(): ReactNode {
  const [payment, setPayment] = useState(useUnfinishedPayment());
  // Checkout takes it over, since the buyer may by then be buying something else.
  if (usePathname().startsWith('/checkout/') && payment) setPayment(null);
  return payment && isLeftOver(payment) && <Watch payment={payment} />;
}

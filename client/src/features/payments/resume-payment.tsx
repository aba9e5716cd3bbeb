import type { PaymentOutcome } from '@fishing-permits/domain/api/payments';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { isLeftOver, useUnfinishedPayment, watchPayment } from './follow-payment';

function Watch({ paymentId }: { paymentId: string }): ReactNode {
  const isAtCheckout = usePathname().startsWith('/checkout/');
  const onOutcome = useEffectEvent(({ license }: PaymentOutcome) => {
    if (license) router[isAtCheckout ? 'replace' : 'push'](`/licenses/${license.id}`);
  });
  useEffect(() => watchPayment(paymentId, { onOutcome }), [paymentId]);
  return null;
}

/** Follows up a payment that the app was closed in the middle of, and opens its license. */
export function ResumePayment(): ReactNode {
  const [payment] = useState(useUnfinishedPayment());
  return payment && isLeftOver(payment) && <Watch paymentId={payment.paymentId} />;
}

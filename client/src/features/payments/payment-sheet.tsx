import type { PaymentSheetSetup } from '@fishing-permits/domain/api/checkout';
import type { PaymentOutcome } from '@fishing-permits/domain/api/payments';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { UnfinishedPayment } from '@/data/unfinished-payment';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { type Bill, PaymentFrame } from './payment-frame';
import { StripePaymentSheet } from './stripe-payment-sheet';
import { TestPaymentSheet } from './test-payment-sheet';
import { watchPayment } from './follow-payment';

interface PaymentSheetProps {
  payment: UnfinishedPayment;
  bill: Bill;
  setup: PaymentSheetSetup;
  /** The server has called the payment paid or declined. */
  onOutcome: (outcome: PaymentOutcome) => void;
  onClose: () => void;
  onFailure: () => void;
}

function Confirming({ payment, bill, onClose, ...props }: PaymentSheetProps): ReactNode {
  const t = useWords('payments');
  const [wait, setWait] = useState<{ error: unknown }>();
  const onOutcome = useEffectEvent(props.onOutcome);
  useEffect(
    () => watchPayment(payment, { onOutcome, onWaiting: (error) => setWait({ error }) }),
    [payment],
  );
  const actions = wait && <Button label={t('cancel')} variant="plain" onPress={onClose} />;
  return (
    <PaymentFrame {...{ bill, onClose, actions }}>
      <Loading />
      <Text color="secondaryText" centered aria-live="polite">
        {t(wait ? 'waiting' : 'confirming')}
      </Text>
      <ErrorBanner error={wait?.error} />
    </PaymentFrame>
  );
}

/** Takes the buyer from the provider's fields to the server's verdict. Render it to open it. */
export function PaymentSheet(props: PaymentSheetProps): ReactNode {
  const { bill, setup, onClose, onFailure } = props;
  const [isSubmitted, setIsSubmitted] = useState(false);
  if (isSubmitted) return <Confirming {...props} />;

  const method = { bill, setup, onClose, onSubmitted: () => setIsSubmitted(true) };
  return setup.provider === 'stripe' ? (
    <StripePaymentSheet {...method} onFailure={onFailure} />
  ) : (
    <TestPaymentSheet {...method} />
  );
}

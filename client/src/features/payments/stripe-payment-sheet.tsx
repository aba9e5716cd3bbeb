import { formatOre } from '@fishing-permits/domain/money';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import type { Attempt, StripeFields } from '@/platform/payment.types';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors, useScheme } from '@/ui/theme';
import { type MethodProps, PaymentFrame } from './payment-frame';

const StripePayment = lazy(() => import('@/platform/payment'));

type Props = MethodProps & { onFailure: () => void };

function FramedFields({
  fields,
  isReady,
  submit,
  payLabel,
  onFailure,
  ...frame
}: StripeFields & Props & { payLabel: string }): ReactNode {
  const [isPaying, setIsPaying] = useState(false);
  const [problem, setProblem] = useState<string>();
  const pay = (attempt: Attempt): void => {
    setIsPaying(true);
    void attempt()
      .then(setProblem, onFailure)
      .finally(() => setIsPaying(false));
  };
  const actions = (
    <>
      {problem !== undefined && !isPaying && <Banner tone="danger" message={problem} />}
      <Button label={payLabel} disabled={!isReady} busy={isPaying} onPress={() => pay(submit)} />
    </>
  );
  return (
    <PaymentFrame bill={frame.bill} onClose={frame.onClose} actions={actions}>
      {!isReady && <Loading />}
      {fields(pay)}
    </PaymentFrame>
  );
}

/** Card numbers go from Stripe's own fields to Stripe, and never reach our server. */
export function StripePaymentSheet(props: Props): ReactNode {
  const { bill, ...shared } = props;
  const t = useWords('payments');
  const payLabel = t('pay', { amount: formatOre(bill.amountOre) });
  const look = { language: useLanguage(), scheme: useScheme(), accentColor: useColors().accent };
  const words = {
    sellerName: bill.sellerName,
    amountOre: bill.amountOre,
    payLabel,
    notApproved: t('notApproved'),
    swishNotice: (
      <Text variant="secondary" centered>
        {props.setup.swishNotice ?? t('swishNotice')}
      </Text>
    ),
  };
  return (
    <Suspense>
      <StripePayment {...shared} {...look} {...words}>
        {(stripe) => <FramedFields {...stripe} {...props} payLabel={payLabel} />}
      </StripePayment>
    </Suspense>
  );
}

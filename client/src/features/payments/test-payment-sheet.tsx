import { testApproval, testPayment } from '@fishing-permits/domain/api/payments';
import { formatOre } from '@fishing-permits/domain/money';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip, Chips } from '@/ui/chips';
import { Field } from '@/ui/field';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { HStack, VStack } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { type MethodProps, PaymentFrame } from './payment-frame';

type Method = 'card' | 'swish';

const OFFERED_CARDS = [
  'approved',
  'needs_approval',
  'card_declined',
  'insufficient_funds',
  'expired_card',
  'incorrect_cvc',
  'processing_error',
] as const;

const inFours = (digits: string): string => digits.replace(/(\d{4})(?=\d)/g, '$1 ');

/** Plays the step that a real purchase takes in the bank's app. */
function Approval({
  bill,
  method,
  onSubmitted,
  onClose,
}: MethodProps & { method: Method }): ReactNode {
  const t = useWords('payments');
  const [error, setError] = useState<unknown>();
  const answer = (approved: boolean): void =>
    void api(testApproval, { body: { paymentId: bill.paymentId, method, approved } }).then(
      onSubmitted,
      setError,
    );
  const actions = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('approve')} onPress={() => answer(true)} />
      <Button label={t('reject')} variant="plain" onPress={() => answer(false)} />
    </>
  );
  return (
    <PaymentFrame {...{ bill, onClose, actions }}>
      <Banner
        icon={method === 'swish' ? Smartphone : ShieldCheck}
        title={t(`approveBy.${method}`)}
        message={t('approvalHint')}
      />
    </PaymentFrame>
  );
}

/** Stands in for the wallets' buttons. A wallet hands over a card, so these give the approved one. */
function Wallets({ bill: { paymentId }, onSubmitted }: MethodProps): ReactNode {
  const paying = useServerChange(() =>
    api(testPayment, { body: { paymentId, cardNumber: TEST_CARDS.approved } }).then(onSubmitted),
  );
  return (
    <>
      <HStack>
        {['Apple Pay', 'Google Pay'].map((wallet) => (
          <VStack key={wallet} grow>
            <Button
              variant="tinted"
              icon={Wallet}
              label={wallet}
              disabled={paying.isPending}
              onPress={() => paying.mutate(undefined)}
            />
          </VStack>
        ))}
      </HStack>
      <ErrorBanner error={paying.error} />
    </>
  );
}

/** The local provider's sheet, which takes test cards only. */
export function TestPaymentSheet(props: MethodProps): ReactNode {
  const { bill, setup, onSubmitted, onClose } = props;
  const t = useWords('payments');
  const [method, setMethod] = useState<Method>('card');
  const [needsApproval, setNeedsApproval] = useState(false);
  const form = useSchemaForm(testPayment.body, {
    defaultValues: { paymentId: bill.paymentId, cardNumber: '' },
    async onSubmit(body) {
      const reply = await api(testPayment, { body });
      if (reply.needsApproval) setNeedsApproval(true);
      else onSubmitted();
    },
  });
  if (needsApproval) return <Approval {...props} method={method} />;

  const label = t('pay', { amount: formatOre(bill.amountOre) });
  const actions =
    method === 'card' ? (
      <SubmitButton form={form} label={label} />
    ) : (
      <Button label={label} onPress={() => setNeedsApproval(true)} />
    );
  const methods = [
    { value: 'card', label: t('bankCard') },
    { value: 'swish', label: 'Swish' },
  ] as const;

  return (
    <PaymentFrame {...{ bill, onClose, actions }}>
      <Wallets {...props} />
      {setup.offersSwish && (
        <SegmentedControl
          label={t('method')}
          options={methods}
          value={method}
          onChange={setMethod}
        />
      )}
      {method === 'swish' ? (
        <Text color="secondaryText" centered>
          {t('swishHint')}
        </Text>
      ) : (
        <>
          <FormText
            form={form}
            name="cardNumber"
            kind="digits"
            label={t('cardNumber')}
            hint={t('demo')}
            messages={{ cardNumber: t('cardNumberRule'), required: t('cardNumberRule') }}
            autoFocus
            submits
          />
          <Field label={t('testCards')}>
            <Chips label={t('testCards')}>
              {OFFERED_CARDS.map((card) => (
                <Chip
                  key={card}
                  label={t(`testCardNames.${card}`)}
                  onPress={() =>
                    form.setValue('cardNumber', inFours(TEST_CARDS[card]), { shouldValidate: true })
                  }
                />
              ))}
            </Chips>
          </Field>
        </>
      )}
    </PaymentFrame>
  );
}

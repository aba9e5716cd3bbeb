import { refundLicense } from '@fishing-permits/domain/api/payments';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { formatOre, unrefundedOre } from '@fishing-permits/domain/money';
import { count } from '@fishing-permits/domain/schemas/fields';
import type { License } from '@fishing-permits/domain/schemas/license';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';
import { useApiMutation } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { FormNumber } from '@/ui/form/form-number';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

interface RefundSheetProps {
  license: Pick<License, 'id' | 'cardNumber' | 'pricePaidOre' | 'refundedOre'>;
  onClose: () => void;
}

/** For the seller's admin. Render it to open it. */
export function RefundSheet({ license, onClose }: RefundSheetProps): ReactNode {
  const t = useWords('refund');
  const toast = useToast();
  const refund = useApiMutation(refundLicense);
  // Kept over a lost reply, so that trying again cannot refund twice.
  const [requestId, setRequestId] = useState(randomUUID);
  // Held while a request may be repeated. Otherwise the sheet follows the license.
  const [heldOre, setHeldOre] = useState<number>();
  const leftOre = heldOre ?? unrefundedOre(license);

  const form = useSchemaForm(object({ amountOre: count.min(1).max(leftOre) }), {
    defaultValues: { amountOre: leftOre },
    async onSubmit({ amountOre }) {
      setHeldOre(leftOre);
      const body = { amountOre, requestId, expectedLeftOre: leftOre };
      const { isWaiting } = await refund
        .mutateAsync({ params: { id: license.id }, body })
        .catch((error: unknown) => {
          if (!(error instanceof Refusal) || error.status >= 500) throw error;
          setRequestId(randomUUID());
          setHeldOre(undefined);
          // The request whose reply was lost did go through, with the amount that it had then.
          throw error.code === 'request_changed' ? new Refusal('refund_changed') : error;
        });
      toast(t(isWaiting ? 'waiting' : 'done', { amount: formatOre(amountOre) }));
      onClose();
    },
  });
  const typedOre = useWatch({ control: form.control, name: 'amountOre' }) || 0;
  const isFull = typedOre >= leftOre;

  return (
    <Sheet
      title={t('title', { cardNumber: formatCardNumber(license.cardNumber) })}
      onClose={onClose}
      actions={<SubmitButton form={form} label={t('refund', { amount: formatOre(typedOre) })} />}
    >
      <FormNumber
        form={form}
        name="amountOre"
        kind="money"
        label={t('amount')}
        hint={t('left', { left: formatOre(leftOre), paid: formatOre(license.pricePaidOre) })}
      />
      <Banner tone={isFull ? 'warning' : 'neutral'} message={t(isFull ? 'full' : 'partial')} />
    </Sheet>
  );
}

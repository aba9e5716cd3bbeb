import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { FormText } from '@/ui/form/form-text';
import { VStack } from '@/ui/layout';
import type { CheckoutForm } from './checkout-values';

export function HolderFields({
  form,
  product,
}: {
  form: CheckoutForm;
  product: PermitProduct;
}): ReactNode {
  const t = useWords('checkout');
  const companions = useWatch({ control: form.control, name: 'companions' });
  // There is always one empty field, until the product allows no more.
  const filled = companions.map(Boolean).lastIndexOf(true) + 1;
  const shown = Array.from({ length: Math.min(filled + 1, product.maxCompanions) }, (_, at) => at);

  return (
    <VStack gap="lg">
      <FormText form={form} name="holderName" kind="name" label={t('name')} hint={t('nameHint')} />
      <FormText form={form} name="holderPhone" kind="phone" label={t('phone')} />
      {product.question && (
        <FormText form={form} name="answer" label={product.question} hint={t('answerHint')} />
      )}
      {shown.map((index) => (
        <FormText
          key={index}
          form={form}
          name={`companions.${index}`}
          kind="name"
          autoComplete="off"
          label={t('companion', { number: index + 1, most: product.maxCompanions })}
        />
      ))}
    </VStack>
  );
}

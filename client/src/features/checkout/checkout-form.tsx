import { Refusal } from '@fishing-permits/domain/api/refusal';
import { formatOre } from '@fishing-permits/domain/money';
import { purchaseFault } from '@fishing-permits/domain/purchase';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useIsOnline } from '@/data/sync-status';
import { useProductWords } from '@/features/area/product-words';
import { PaymentSheet } from '@/features/payments/payment-sheet';
import { DemoNotice } from '@/features/shell/demo-notice';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { serverNow } from '@/platform/clock';
import { Banner } from '@/ui/banner';
import { RadioList } from '@/ui/choices';
import { SubmitButton } from '@/ui/form/submit-button';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Section } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { checkoutSchema, type CheckoutValues, purchaseOf, startOf } from './checkout-values';
import { HolderFields } from './holder-fields';
import { ClosedNotice, SetbackNotice } from './notices';
import { StartFields } from './start-fields';
import { Summary } from './summary';
import { useOffers } from './use-offers';
import { usePurchase } from './use-purchase';

interface CheckoutFormProps {
  area: Area;
  /** Those on sale, in the reader's language. */
  products: [PermitProduct, ...PermitProduct[]];
  userId: string;
  defaultValues: CheckoutValues;
}

export function CheckoutForm({
  area,
  products,
  userId,
  defaultValues,
}: CheckoutFormProps): ReactNode {
  const t = useWords('checkout');
  const words = useProductWords();
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const now = useNow();
  const { start: startPurchase, sheet, setback } = usePurchase(area, userId);
  const productWith = (id: string): PermitProduct =>
    products.find((product) => product.id === id) ?? products[0];

  const form = useSchemaForm(checkoutSchema, {
    defaultValues,
    onSubmit(values) {
      const chosen = productWith(values.productId);
      const purchase = purchaseOf(chosen, values, serverNow());
      const fault = purchaseFault(chosen, purchase, serverNow());
      if (fault) throw new Refusal('invalid_input', fault);
      return startPurchase(purchase);
    },
  });
  const { holderName, holderPhone, answer, companions } = form.formState.dirtyFields;
  useLeaveGuard(
    form.hasUnsavedChanges &&
      Boolean(holderName ?? holderPhone ?? answer ?? companions?.some(Boolean)),
  );

  const [productId, startDate, startHour] = useWatch({
    control: form.control,
    name: ['productId', 'startDate', 'startHour'],
  });
  const product = productWith(productId);
  const start = startOf(product, { startDate, startHour }, now);
  const offerFor = useOffers(product, now);
  const { quote } = offerFor(start);

  function choose(id: string): void {
    // A season's start date only stands for the season, and means nothing to another product.
    if ([product, productWith(id)].some(({ kind }) => kind === 'season')) {
      form.setValue('startDate', swedishDay(now));
    }
    form.setValue('productId', id);
    form.clearErrors();
  }

  const isPaused = product.priceOre > 0 && !area.takesPayments;
  const pausedNote = isPaused && describeError(new Refusal('payments_paused'));
  const blocker = isOnline ? pausedNote : t('purchaseNeedsConnection');
  const actions = (
    <>
      {setback && <SetbackNotice setback={setback} />}
      {blocker && (
        <Text variant="secondary" centered>
          {blocker}
        </Text>
      )}
      <SubmitButton
        form={form}
        label={product.priceOre > 0 ? t('buy', { amount: formatOre(product.priceOre) }) : t('get')}
        disabled={Boolean(blocker)}
        busy={sheet !== undefined}
      />
    </>
  );

  return (
    <Screen title={t('title')} subtitle={area.name} backTo={`/areas/${area.id}`} actions={actions}>
      <DemoNotice />
      <VStack gap="lg">
        <RadioList
          label={t('permit')}
          value={product.id}
          onChange={choose}
          options={products.map((each) => ({
            value: each.id,
            label: each.name,
            description: words.lengthUnlessNamed(each),
            detail: words.price(each.priceOre),
          }))}
        />
        {product.condition && <Banner title={t('condition')} message={product.condition} />}
        <StartFields {...{ form, product, start, offerFor, now }} />
        {quote && <ClosedNotice product={product} quote={quote} />}
      </VStack>
      <Section title={t('holder')}>
        <HolderFields form={form} product={product} />
      </Section>
      <Summary {...{ area, product, quote, now }} />
      {sheet && <PaymentSheet {...sheet} />}
    </Screen>
  );
}

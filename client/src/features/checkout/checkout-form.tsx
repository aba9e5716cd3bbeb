import { Refusal } from '@fishing-permits/domain/api/refusal';
import { formatOre, totalOre } from '@fishing-permits/domain/money';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { License } from '@fishing-permits/domain/schemas/license';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDeviceValue } from '@/data/device-value';
import { lastGuestEmail } from '@/data/guest-orders';
import { useIsOnline } from '@/data/sync-status';
import { checkoutDraft } from '@/data/unfinished-payment';
import { PaymentSheet } from '@/features/payments/payment-sheet';
import { DemoNotice } from '@/features/shell/demo-notice';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { serverNow } from '@/platform/clock';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useEmailCheck } from '@/ui/form/use-email-check';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Columns } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { checkoutSchema, type CheckoutValues, type Products, purchaseOf } from './checkout-values';
import { CodeSheet } from './code-sheet';
import { freshValues, isDrafted, noteInDraft, openingValues, saveDraft, type Visit } from './draft';
import { EarlierNotice, SetbackNotice } from './notices';
import { peopleIn } from './people';
import { PeopleFields } from './people-fields';
import { Summary } from './summary';
import { usePurchase } from './use-purchase';

interface CheckoutFormProps {
  area: Area;
  products: Products;
  /** Those on this device. */
  licenses: License[];
  visit: Visit;
}

export function CheckoutForm({ area, products, licenses, visit }: CheckoutFormProps): ReactNode {
  const t = useWords('checkout');
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const now = useNow();
  const emailCheck = useEmailCheck();
  const [defaultValues] = useState(() => openingValues(visit, products));

  const form = useSchemaForm(checkoutSchema, {
    defaultValues,
    async onSubmit(cleaned): Promise<void> {
      let { email } = cleaned;
      if (email && email !== lastGuestEmail.current()) {
        email = (await emailCheck.check(email)) ?? undefined;
        if (!email) return form.setFocus('email');
        form.setValue('email', email);
      }
      return buy({ ...cleaned, email });
    },
  });
  useWatch({ control: form.control });
  const values = form.getValues();
  const people = peopleIn(values, products, now);

  const typed = JSON.stringify(values);
  const saved = useRef(typed);
  useEffect(() => {
    if (saved.current !== typed) void saveDraft(visit, form.getValues());
    saved.current = typed;
  });
  const draft = useDeviceValue(checkoutDraft);

  const { start, open, finish, close, setback, earlier } = usePurchase({
    area,
    userId: visit.profile?.userId ?? null,
    typed: people.map(({ line }) => line),
    onAlreadyPaid: () => form.reset(freshValues(visit, products)),
  });

  async function buy(cleaned: CheckoutValues, code?: string): Promise<void> {
    const purchase = purchaseOf(products, cleaned, serverNow());
    await saveDraft(visit, form.getValues());
    await start(purchase, code);
  }

  const permits = people.map(({ line, product, quote }) => ({
    productName: product.name,
    holderName: line.holderName,
    period: quote?.period,
    amountOre: product.priceOre,
  }));
  const amountOre = totalOre(permits);
  const isPaused = amountOre > 0 && !area.takesPayments;
  const pausedNote = isPaused && describeError(new Refusal('payments_paused'));
  const blocker = isOnline ? pausedNote : t('purchaseNeedsConnection');
  const actions = (
    <>
      {earlier && !open && <EarlierNotice licenses={earlier} hasLink />}
      {setback && <SetbackNotice setback={setback} />}
      {blocker && (
        <Text variant="secondary" centered>
          {blocker}
        </Text>
      )}
      <SubmitButton
        form={form}
        label={
          amountOre > 0
            ? t('buy', { amount: formatOre(amountOre) })
            : t('get', { count: people.length })
        }
        disabled={Boolean(blocker)}
        busy={open !== undefined}
      />
    </>
  );
  const fields = (
    <>
      <PeopleFields {...{ form, people, products, licenses, now }} />
      {!visit.profile && (
        <FormText
          form={form}
          name="email"
          kind="email"
          label={t('email')}
          hint={t('emailHint')}
          submits
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={area.name}
      backTo={`/areas/${area.id}`}
      width="page"
      actions={actions}
    >
      <DemoNotice />
      <Columns sticky main={fields} side={<Summary {...{ area, permits, now }} />} />
      {emailCheck.question}
      {draft?.awaitsCode && values.email && isDrafted(draft, values) && (
        <CodeSheet
          email={values.email}
          onCode={(code) => buy(checkoutSchema.cast(values), code)}
          onClose={() => void noteInDraft({ awaitsCode: false })}
        />
      )}
      {open && (
        <PaymentSheet
          payment={open.payment}
          setup={open.setup}
          bill={{
            paymentId: open.payment.paymentId,
            amountOre: open.amountOre,
            sellerName: area.orgName,
            areaName: area.name,
            permits,
            notice: earlier && <EarlierNotice licenses={earlier} />,
          }}
          onOutcome={finish}
          onClose={() => close(open.payment, null)}
          onFailure={() => close(open.payment, 'provider_failed')}
        />
      )}
    </Screen>
  );
}

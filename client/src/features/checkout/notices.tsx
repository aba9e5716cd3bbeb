import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Quote } from '@fishing-permits/domain/purchase';
import { localize } from '@fishing-permits/domain/languages';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import { isClosed } from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { useProductWords } from '@/features/area/product-words';
import { pageOf } from '@/features/payments/follow-payment';
import { useLanguage } from '@/i18n/language';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { Banner, ErrorBanner } from '@/ui/banner';
import { boughtFor, type Setback } from './use-purchase';

/** Says which closed periods the permit runs into, if any. */
export function ClosedNotice({
  product,
  quote,
}: {
  product: PermitProduct;
  quote: Quote;
}): ReactNode {
  const t = useWords('checkout');
  const words = useProductWords();
  const { closedDays } = quote;
  const met = product.closedPeriods.filter((range) =>
    closedDays.some((day) => isClosed([range], day)),
  );
  const title = words.closed(met);
  return (
    title && (
      <Banner tone="warning" title={title} message={t('overlap', { count: closedDays.length })} />
    )
  );
}

export function CoveredNotice({ name, license }: { name: string; license: License }): ReactNode {
  const t = useWords('checkout');
  const permit = localize(license.snapshot.product, useLanguage()).name;
  const period = usePeriodWords()(license).whole;
  return <Banner tone="warning" title={t('covered', { name })} message={`${permit}\n${period}`} />;
}

/** Tells of a purchase whose confirmation the buyer never saw. */
export function EarlierNotice({
  licenses,
  hasLink,
}: {
  licenses: License[];
  hasLink?: boolean;
}): ReactNode {
  const t = useWords('checkout');
  const action = hasLink ? { label: t('showEarlier'), href: pageOf(licenses) } : undefined;
  return <Banner tone="valid" message={t('earlierPaid', boughtFor(licenses))} action={action} />;
}

export function SetbackNotice({ setback }: { setback: Setback }): ReactNode {
  const t = useWords('checkout');
  if (setback === 'unfinished') return <Banner message={t('unfinished')} />;
  if (setback === 'provider_failed')
    return <ErrorBanner error={new Refusal('payment_unavailable')} />;
  return <Banner tone="danger" message={t(`declines.${setback}`)} />;
}

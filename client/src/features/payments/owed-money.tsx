import { listOwnDebts } from '@fishing-permits/domain/api/payments';
import { formatOre } from '@fishing-permits/domain/money';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/data/api-query';
import { useProfile } from '@/data/session';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';

/** The refunds that the reader still waits for, or those of one license. Offline it shows nothing. */
export function OwedMoney({ licenseId }: { licenseId?: string }): ReactNode {
  const t = useWords('owedMoney');
  const { data } = useApiQuery(listOwnDebts, {}, { enabled: Boolean(useProfile()) });
  return data?.debts
    .filter((debt) => !licenseId || debt.licenseId === licenseId)
    .map(({ paymentId, sellerName: seller, amountOre }) => (
      <Banner
        key={paymentId}
        tone="warning"
        title={t('title', { seller, amount: formatOre(amountOre) })}
        message={t('message')}
      />
    ));
}

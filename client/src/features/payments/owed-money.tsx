import { listOwnDebts } from '@fishing-permits/domain/api/payments';
import { formatOre } from '@fishing-permits/domain/money';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/data/api-query';
import { useProfile } from '@/data/session';
import { defineStrings, useStrings } from '@/i18n/use-strings';
import { Banner } from '@/ui/banner';

const strings = defineStrings({
  en: {
    title: '{{seller}} owes you {{amount}}',
    message:
      'Your refund has not gone through yet. The seller knows, and we will mail you when the money is sent.',
  },
  sv: {
    title: '{{seller}} är skyldig dig {{amount}}',
    message:
      'Återbetalningen har inte gått igenom än. Säljaren vet om det, och vi mejlar när pengarna har skickats.',
  },
  de: {
    title: '{{seller}} schuldet dir {{amount}}',
    message:
      'Deine Erstattung ist noch nicht durchgegangen. Der Verkäufer weiß Bescheid, und wir schreiben dir, sobald das Geld unterwegs ist.',
  },
});

/** The refunds that the reader still waits for, or those of one license. Offline it shows nothing. */
export function OwedMoney({ licenseId }: { licenseId?: string }): ReactNode {
  const t = useStrings(strings);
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

import type { SoldLicense } from '@fishing-permits/domain/api/issuing';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { localize } from '@fishing-permits/domain/languages';
import { formatOre, totalPaidOre } from '@fishing-permits/domain/money';
import type { ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

/** The licenses that were paid for together with this one. */
export function RestOfOrder({ license }: { license: SoldLicense }): ReactNode {
  const t = useWords('issuing');
  const language = useLanguage();
  const { orgId, orderLines } = license;
  if (orderLines.length < 2) return null;
  const paidOre = totalPaidOre(orderLines);
  return (
    <Group
      title={t('sameOrder')}
      footer={t('orderTotal', { number: orderLines.length, amount: formatOre(paidOre) })}
    >
      {orderLines
        .filter(({ id }) => id !== license.id)
        .map(({ id, holderName, cardNumber, snapshot, status, pricePaidOre }) => (
          <Row
            key={id}
            title={holderName}
            subtitle={[
              localize(snapshot.product, language).name,
              formatCardNumber(cardNumber),
              status === 'revoked' && t('isRevoked'),
            ]
              .filter(Boolean)
              .join(' · ')}
            value={formatOre(pricePaidOre)}
            href={`/orgs/${orgId}/licenses/${id}`}
          />
        ))}
    </Group>
  );
}

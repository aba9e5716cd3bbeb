import type { PayoutProblem } from '@fishing-permits/domain/api/payouts';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { formatOre } from '@fishing-permits/domain/money';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

export function Disputes({
  orgId,
  disputes,
}: {
  orgId: string;
  disputes: PayoutProblem[];
}): ReactNode {
  const t = useWords('payouts');
  const format = useFormat();
  const isEmpty = disputes.length === 0;
  return (
    <Group title={t('disputes')} footer={isEmpty ? undefined : t('disputesHint')}>
      {isEmpty && <Row title={t('noDisputes')} color="secondaryText" />}
      {disputes.map(({ reference, kind, amountOre, happenedAt, licenseId, ...license }) => {
        const which = license.cardNumber ? formatCardNumber(license.cardNumber) : reference;
        return (
          <Row
            key={reference}
            title={t(`problemKinds.${kind}`)}
            subtitle={[license.holderName, which, format.date(happenedAt)]
              .filter(Boolean)
              .join(' · ')}
            value={formatOre(amountOre)}
            href={licenseId ? `/orgs/${orgId}/licenses/${licenseId}` : undefined}
          />
        );
      })}
    </Group>
  );
}

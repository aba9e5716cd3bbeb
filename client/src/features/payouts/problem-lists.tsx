import type { PayoutProblem } from '@fishing-permits/domain/api/payouts';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { formatOre } from '@fishing-permits/domain/money';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

interface ProblemsProps {
  orgId: string;
  problems: PayoutProblem[];
}

function ProblemRows({ orgId, problems }: ProblemsProps): ReactNode {
  const t = useWords('payouts');
  const format = useFormat();
  return problems.map(({ reference, kind, amountOre, happenedAt, licenseId, ...license }) => {
    const which = license.cardNumber ? formatCardNumber(license.cardNumber) : reference;
    return (
      <Row
        key={reference}
        title={t(`problemKinds.${kind}`)}
        subtitle={[license.holderName, which, format.date(happenedAt)].filter(Boolean).join(' · ')}
        value={formatOre(amountOre)}
        href={licenseId ? `/orgs/${orgId}/licenses/${licenseId}` : undefined}
      />
    );
  });
}

export function Disputes({ orgId, problems }: ProblemsProps): ReactNode {
  const t = useWords('payouts');
  const disputes = problems.filter(({ kind }) => kind.endsWith('_dispute'));
  const isEmpty = disputes.length === 0;
  return (
    <Group title={t('disputes')} footer={isEmpty ? undefined : t('disputesHint')}>
      {isEmpty && <Row title={t('noDisputes')} color="secondaryText" />}
      <ProblemRows orgId={orgId} problems={disputes} />
    </Group>
  );
}

export function RefundsToAssign({ orgId, problems }: ProblemsProps): ReactNode {
  const t = useWords('payouts');
  const refunds = problems.filter(({ kind }) => kind === 'unassigned_refund');
  if (refunds.length === 0) return null;
  return (
    <Group title={t('unassigned')} footer={t('unassignedHint')}>
      <ProblemRows orgId={orgId} problems={refunds} />
    </Group>
  );
}

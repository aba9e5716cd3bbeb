import { recordRepayment, retryDebt } from '@fishing-permits/domain/api/payments';
import type { PayoutProblem } from '@fishing-permits/domain/api/payouts';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { formatOre } from '@fishing-permits/domain/money';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Section } from '@/ui/group';
import { HStack, VStack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

export function isDebt({ kind }: PayoutProblem): boolean {
  return kind === 'failed_refund' || kind === 'waiting_refund';
}

function DebtCard({ debt, children }: { debt: PayoutProblem; children: ReactNode }): ReactNode {
  const t = useWords('payouts');
  const format = useFormat();
  const { kind, cardNumber, retryAt } = debt;
  const which = cardNumber ? formatCardNumber(cardNumber) : debt.reference;
  return (
    <Card>
      <HStack justify="space-between" wrap>
        <Text bold>{debt.holderName ?? which}</Text>
        <Text bold tabular>
          {formatOre(debt.amountOre)}
        </Text>
      </HStack>
      <VStack gap="xs">
        {debt.buyerEmail !== null && (
          <Text variant="secondary" selectable>
            {debt.buyerEmail}
          </Text>
        )}
        <Text variant="secondary" selectable>
          {which} · {t('owedSince', { date: format.date(debt.happenedAt) })}
        </Text>
      </VStack>
      <Text>
        {t(`problemKinds.${kind}`)} {retryAt && t('nextTry', { time: format.dateTime(retryAt) })}
      </Text>
      {children}
    </Card>
  );
}

interface DebtsProps {
  orgId: string;
  debts: PayoutProblem[];
}

/** What a seller owes its buyers. An error stays in view even if its debt has left the list. */
export function Debts({ orgId, debts }: DebtsProps): ReactNode {
  const t = useWords('payouts');
  const toast = useToast();
  const confirm = useConfirm();
  // Kept over a lost reply, so that recording again is answered as the same request.
  const [requestId, setRequestId] = useState(randomUUID);

  const settle = useServerChange(
    async ({ debt, how }: { debt: PayoutProblem; how: 'retried' | 'repaid' }) => {
      const params = { orgId, id: debt.paymentId };
      if (how === 'retried') await api(retryDebt, { params });
      else await api(recordRepayment, { params, body: { requestId, amountOre: debt.amountOre } });
      setRequestId(randomUUID());
      toast(t(`settled.${how}`));
    },
  );
  const send = (debt: PayoutProblem, how: 'retried' | 'repaid'): void =>
    settle.mutate({ debt, how });

  async function repay(debt: PayoutProblem): Promise<void> {
    const title = t('repayTitle', { amount: formatOre(debt.amountOre) });
    if (await confirm({ title, message: t('repayMessage'), confirmLabel: t('repayConfirm') }))
      send(debt, 'repaid');
  }

  if (debts.length === 0) return <ErrorBanner error={settle.error} />;
  const isActedOn = (debt: PayoutProblem): boolean =>
    debt.kind === 'failed_refund' && debt.paymentId === settle.variables?.debt.paymentId;
  const stateOf = (debt: PayoutProblem, how: string): { busy: boolean; disabled: boolean } => {
    const busy = settle.isPending && isActedOn(debt) && settle.variables.how === how;
    return { busy, disabled: settle.isPending && !busy };
  };
  return (
    <Section title={t('debts')}>
      {!debts.some(isActedOn) && <ErrorBanner error={settle.error} />}
      {debts.map((debt) => (
        <DebtCard key={`${debt.paymentId} ${debt.kind}`} debt={debt}>
          {isActedOn(debt) && <ErrorBanner error={settle.error} />}
          {debt.kind === 'failed_refund' && (
            <HStack wrap>
              <Button
                label={t('tryAgain')}
                variant="tinted"
                {...stateOf(debt, 'retried')}
                onPress={() => send(debt, 'retried')}
              />
              <Button
                label={t('repay')}
                variant="plain"
                {...stateOf(debt, 'repaid')}
                onPress={() => void repay(debt)}
              />
            </HStack>
          )}
        </DebtCard>
      ))}
    </Section>
  );
}

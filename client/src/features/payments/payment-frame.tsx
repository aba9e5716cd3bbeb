import type { PaymentSheetSetup } from '@fishing-permits/domain/api/checkout';
import { formatOre } from '@fishing-permits/domain/money';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { type BilledPermit, PermitRows } from './permit-rows';

export interface Bill {
  paymentId: string;
  amountOre: number;
  sellerName: string;
  areaName: string;
  permits: BilledPermit[];
  /** What the buyer should know before paying. */
  notice?: ReactNode;
}

export interface MethodProps {
  bill: Bill;
  setup: PaymentSheetSetup;
  /** The buyer has done their part. Only the server can say how it went. */
  onSubmitted: () => void;
  onClose: () => void;
}

interface PaymentFrameProps extends Pick<MethodProps, 'bill' | 'onClose'> {
  actions: ReactNode;
  children: ReactNode;
}

/** The sheet with the total, who gets it and for what, whichever provider's fields it holds. */
export function PaymentFrame({ bill, children, ...sheet }: PaymentFrameProps): ReactNode {
  const t = useWords('payments');
  return (
    <Sheet title={t('title')} {...sheet}>
      <VStack gap="xs">
        <Text variant="largeTitle" tabular centered>
          {formatOre(bill.amountOre)}
        </Text>
        <Text variant="secondary" centered>
          {bill.areaName} · {t('paidTo', { seller: bill.sellerName })}
        </Text>
      </VStack>
      {bill.notice}
      <Group>
        <PermitRows permits={bill.permits} />
      </Group>
      {children}
    </Sheet>
  );
}

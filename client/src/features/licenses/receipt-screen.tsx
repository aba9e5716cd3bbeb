import { type Receipt, receiptsOf } from '@fishing-permits/domain/receipt';
import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useLicenses } from '@/data/licenses';
import { DemoNotice } from '@/features/shell/demo-notice';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Group, Section } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty, Loading } from '@/ui/states';

function ReceiptView({ title, sections, note }: Receipt): ReactNode {
  return (
    <Section title={title} footer={note ?? undefined}>
      <VStack gap="md">
        {sections.map((lines, index) => (
          <Group key={index}>
            {lines.map(({ label, value }) => (
              <Row key={label} title={label} value={value} />
            ))}
          </Group>
        ))}
      </VStack>
    </Section>
  );
}

/** The receipt of the whole order that a license is part of, from the licenses on the device. */
export function ReceiptScreen(): ReactNode {
  const t = useWords('licenses');
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const licenses = useLicenses();
  const orderId = licenses?.find((license) => license.id === id)?.orderId;
  const order = licenses?.filter((license) => license.orderId === orderId) ?? [];
  const receipts = receiptsOf(order, language);
  // A license that was stored before receipts travelled with it gets one at the next sync.
  const isKnown = order.length > 0 && order.every(({ sale }) => sale !== undefined);

  return (
    <Screen title={t('receipt')} compact backTo={`/licenses/${id}`}>
      {!licenses && <Loading />}
      {licenses && receipts.length === 0 && (
        <Empty
          icon={ReceiptText}
          title={t('noReceipt')}
          message={t(isKnown ? 'noReceiptMessage' : 'receiptNotHere')}
        />
      )}
      {receipts.map((receipt) => (
        <ReceiptView key={receipt.number} {...receipt} />
      ))}
      <DemoNotice />
    </Screen>
  );
}

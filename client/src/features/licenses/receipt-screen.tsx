import { listReceipts } from '@fishing-permits/domain/api/receipts';
import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/data/api-query';
import { DemoNotice } from '@/features/shell/demo-notice';
import { RequireSignIn } from '@/features/shell/guards';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty, QueryState } from '@/ui/states';

export function ReceiptScreen(): ReactNode {
  const t = useWords('licenses');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSignIn>
      <Screen title={t('receipt')} compact backTo={`/licenses/${id}`}>
        <Receipts licenseId={id} />
        <DemoNotice />
      </Screen>
    </RequireSignIn>
  );
}

function Receipts({ licenseId }: { licenseId: string }): ReactNode {
  const t = useWords('licenses');
  const query = useApiQuery(listReceipts, {
    params: { id: licenseId },
    query: { language: useLanguage() },
  });
  return (
    <QueryState query={query}>
      {({ receipts }) =>
        receipts.length === 0 ? (
          <Empty icon={ReceiptText} title={t('noReceipt')} message={t('noReceiptMessage')} />
        ) : (
          receipts.map(({ number, title, lines, note }) => (
            <Group key={number} title={title} footer={note ?? undefined}>
              {lines.map(({ label, value }) => (
                <Row key={label} title={label} value={value} />
              ))}
            </Group>
          ))
        )
      }
    </QueryState>
  );
}

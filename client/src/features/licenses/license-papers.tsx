import { getPermitPdf } from '@fishing-permits/domain/api/receipts';
import type { License } from '@fishing-permits/domain/schemas/license';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { download } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { useIsOnline } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { saveFile } from '@/platform/files';
import { ErrorBanner } from '@/ui/banner';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

export function LicensePapers({ license }: { license: License }): ReactNode {
  const t = useWords('licenses');
  const hint = t(useIsOnline() ? 'pdfHint' : 'needsConnection');
  const pdf = useServerChange(async (id: string) =>
    saveFile(await download(getPermitPdf, { params: { id }, query: {} })),
  );
  return (
    <>
      <Group>
        <Row
          icon={Printer}
          title={t('pdf')}
          subtitle={pdf.isPending ? t('preparing') : hint}
          disabled={pdf.isPending}
          onPress={() => pdf.mutate(license.id)}
        />
        {license.pricePaidOre > 0 && (
          <Row icon={ReceiptText} title={t('receipt')} href={`/licenses/${license.id}/receipt`} />
        )}
      </Group>
      <ErrorBanner error={pdf.error} />
    </>
  );
}

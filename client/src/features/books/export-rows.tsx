import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import type { DownloadedFile } from '@/data/api';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { DownloadRow } from './download-row';

export function ExportRows({
  xlsx,
  csv,
}: Record<'xlsx' | 'csv', () => Promise<DownloadedFile>>): ReactNode {
  const t = useWords('books');
  return (
    <Group>
      <DownloadRow icon={FileSpreadsheet} title={t('xlsx')} file={xlsx} />
      <DownloadRow icon={FileText} title={t('csv')} file={csv} />
    </Group>
  );
}

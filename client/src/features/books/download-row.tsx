import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { DownloadedFile } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { saveFile } from '@/platform/files';
import { Row } from '@/ui/row';

interface DownloadRowProps {
  title: string;
  icon: LucideIcon;
  file: () => Promise<DownloadedFile>;
}

/** Fetches a file and hands it to the browser or the share sheet. A failure shows in the row. */
export function DownloadRow({ title, icon, file }: DownloadRowProps): ReactNode {
  const t = useWords('books');
  const describe = useDescribeError();
  const { mutate, isPending, error } = useServerChange(async () => saveFile(await file()));
  const failure = error ? describe(error) : undefined;
  return (
    <Row
      icon={icon}
      color={error ? 'danger' : 'accent'}
      title={title}
      subtitle={isPending ? t('preparing') : failure}
      disabled={isPending}
      onPress={() => mutate(undefined)}
    />
  );
}

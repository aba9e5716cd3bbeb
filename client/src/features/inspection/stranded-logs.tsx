import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { discardWrite } from '@/data/outbox';
import { useWords } from '@/i18n/use-words';
import { saveFile } from '@/platform/files';
import { Banner, ErrorBanner } from '@/ui/banner';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { useOwnLogs } from './logs';
import { useLogWords } from './use-log-words';

/** The server takes no log from a removed inspector, who can still hand them to the board. */
export function StrandedLogs(): ReactNode {
  const t = useWords('inspection');
  const confirm = useConfirm();
  const wordsOf = useLogWords();
  const [failure, setFailure] = useState<unknown>(null);
  const stranded = useOwnLogs()?.filter(({ refusal }) => refusal === 'not_a_member') ?? [];
  if (stranded.length === 0) return null;

  function save(): Promise<void> {
    const text = stranded
      .flatMap(({ body }) => body ?? [])
      .map((log) => [...wordsOf(log), ...(log.lat ? [`${log.lat}, ${log.lon}`] : [])].join('\n'))
      .join('\n\n');
    const bytes = new TextEncoder().encode(text);
    return saveFile({ fileName: `${t('log')}.txt`, mimeType: 'text/plain', bytes });
  }

  async function discard(): Promise<void> {
    const question = { title: t('discardAll'), message: t('discardAllMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('discard'), destructive: true }))) return;
    for (const { key } of stranded) await discardWrite(key);
  }

  const run = (action: () => Promise<void>) => (): void => {
    setFailure(null);
    action().catch(setFailure);
  };
  return (
    <>
      <Banner tone="warning" message={t('stranded')} />
      <Group>
        <Row icon={Download} title={t('saveAsFile')} color="accent" onPress={run(save)} />
        <Row icon={Trash} title={t('discardAll')} color="danger" onPress={run(discard)} />
      </Group>
      <ErrorBanner error={failure} />
    </>
  );
}

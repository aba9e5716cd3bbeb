import type { ReactNode } from 'react';
import { unlessGone, useServerChange } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';

export function RemoveButton({
  remove,
  onRemoved,
}: {
  remove: () => Promise<unknown>;
  onRemoved: () => void;
}): ReactNode {
  const t = useWords('areaEditor');
  const confirm = useConfirm();
  const removal = useServerChange(async () => {
    const question = {
      title: t('remove'),
      message: t('cannotUndo'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (await confirm(question)) await remove().catch(unlessGone).then(onRemoved);
  });
  return (
    <>
      <ErrorBanner error={removal.error} />
      <Button variant="danger" label={t('remove')} onPress={() => removal.mutate(undefined)} />
    </>
  );
}

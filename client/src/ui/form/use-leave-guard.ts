import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { useConfirm } from '../confirm';

/** Asks before the reader leaves a screen with something typed and not saved. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const t = useWords('ui');
  const confirm = useConfirm();
  const [isDiscarded, setIsDiscarded] = useState(false);

  async function ask(leave: () => void): Promise<void> {
    const question = { title: t('discardTitle'), message: t('discardMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('discard'), destructive: true }))) return;
    setIsDiscarded(true);
    leave();
  }

  usePreventRemove(hasUnsavedChanges && !isDiscarded, ({ repeat }) => void ask(repeat));
}

import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  /** Names the act, such as "Refund 125,00 kr". */
  confirmLabel: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error('No ConfirmProvider')),
);

/** Asks before something that is hard to undo. Resolves to whether the reader agreed. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useWords('ui');
  const [open, setOpen] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (agreed: boolean) => (): void => {
    open?.resolve(agreed);
    setOpen(undefined);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog
          title={open.title}
          onClose={answer(false)}
          actions={
            <>
              <Button
                label={open.confirmLabel}
                variant={open.destructive ? 'danger' : 'filled'}
                onPress={answer(true)}
              />
              <Button label={t('cancel')} variant="plain" onPress={answer(false)} />
            </>
          }
        >
          <Text>{open.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

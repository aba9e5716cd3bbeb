import { doubtEmail } from '@fishing-permits/domain/doubt-email';
import { type ReactNode, useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { Text } from '../text';

interface Doubt {
  typed: string;
  suggestion: string | null;
  answer: (address: string | null) => void;
}

interface EmailCheck {
  /** Resolves to the address to use, or to null if the reader goes back to change it. */
  check: (typed: string) => Promise<string | null>;
  /** Render it beside the form. */
  question: ReactNode;
}

/** Asks about an address that looks mistyped, before anything is mailed to it. */
export function useEmailCheck(): EmailCheck {
  const [doubt, setDoubt] = useState<Doubt>();
  return {
    question: doubt && <Question {...doubt} />,
    async check(typed) {
      const found = doubtEmail(typed);
      if (!found) return typed;
      const chosen = await new Promise<string | null>((answer) =>
        setDoubt({ ...found, typed, answer }),
      );
      setDoubt(undefined);
      return chosen;
    },
  };
}

function Question({ typed, suggestion, answer }: Doubt): ReactNode {
  const t = useWords('ui');
  return (
    <Dialog
      title={t('doubtedEmail.title')}
      onClose={() => answer(null)}
      actions={
        <>
          <Button
            label={suggestion ? t('doubtedEmail.use', { suggestion }) : t('doubtedEmail.change')}
            onPress={() => answer(suggestion)}
          />
          <Button variant="plain" label={t('doubtedEmail.keep')} onPress={() => answer(typed)} />
        </>
      }
    >
      <Text>{t('doubtedEmail.message', { typed })}</Text>
    </Dialog>
  );
}

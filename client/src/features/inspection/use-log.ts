import type { Input } from '@fishing-permits/domain/api/client';
import { putInspectionLog } from '@fishing-permits/domain/api/inspection';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { queueWrite } from '@/data/outbox';
import { useDescribeError } from '@/i18n/describe-error';
import { useWords } from '@/i18n/use-words';
import { useConfirm } from '@/ui/confirm';

interface Log {
  id: string;
  isLogged: boolean;
  log: () => Promise<void>;
}

/**
 * Writes one check's log. If the log `isWanted`, it is written however the inspector leaves the
 * result.
 */
export function useLog(body: Input<typeof putInspectionLog>['body'], isWanted: boolean): Log {
  const t = useWords('inspection');
  const confirm = useConfirm();
  const describeError = useDescribeError();
  const [id] = useState(randomUUID);
  const [isLogged, setIsLogged] = useState(false);

  async function log(): Promise<void> {
    await queueWrite(putInspectionLog, { params: { id }, body });
    setIsLogged(true);
  }

  // The screen that would show a failure is gone by then.
  function logOrAsk(): Promise<void> {
    return log().catch(async (error: unknown) => {
      const question = { title: t('notLogged'), message: describeError(error) };
      if (await confirm({ ...question, confirmLabel: t('tryAgain') })) await logOrAsk();
    });
  }

  const onLeave = useEffectEvent(() => {
    if (isWanted && !isLogged) void logOrAsk();
  });
  useEffect(() => () => onLeave(), []);

  return { id, isLogged, log };
}

import type { Input } from '@fishing-permits/domain/api/client';
import type { Reply } from '@fishing-permits/domain/api/endpoint';
import type { putInspectionLog } from '@fishing-permits/domain/api/inspection';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';

type Arrived = Reply<typeof putInspectionLog> & { inspectorName?: string | null };
type Unsent = Input<typeof putInspectionLog>['body'];
export type ShownLog = Partial<Arrived> & (Arrived | Unsent);

/** Puts a log into words: its title, and the lines below it. */
export function useLogWords(): (log: ShownLog) => [string, ...string[]] {
  const t = useWords('inspection');
  const format = useFormat();
  return (log) => {
    const { result, serverResult = result, wasOffline, checkedAt, misdatedAs, note } = log;
    const cardNumber = 'code' in log ? log.code.slice(0, 9) : log.cardNumber;
    const lines = [
      [format.dateTime(checkedAt), log.inspectorName, wasOffline && t('offlineCheck')]
        .filter(Boolean)
        .join(' · '),
      misdatedAs && t('misdated', { time: format.dateTime(misdatedAs) }),
      serverResult !== result && t('serverSaid', { result: t(`results.${serverResult}`) }),
      note,
    ];
    return [
      `${t(`results.${result}`)} · ${formatCardNumber(cardNumber)}`,
      ...lines.flatMap((line) => line || []),
    ];
  };
}

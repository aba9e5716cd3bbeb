import { type PeriodWords, periodWords } from '@fishing-permits/domain/period-words';
import type { Period } from '@fishing-permits/domain/validity';
import { useLanguage } from './language';

export function usePeriodWords(): (period: Period) => PeriodWords {
  const language = useLanguage();
  return (period) => periodWords(period, language);
}

import { Refusal } from '@fishing-permits/domain/api/refusal';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { HOLD_MINUTES } from '@fishing-permits/domain/checkout-time';
import { useCallback } from 'react';
import { useWords } from './use-words';

/** Turns whatever was thrown into a sentence for the reader. */
export function useDescribeError(): (error: unknown) => string {
  const t = useWords('refusals');
  return useCallback(
    (error) => {
      if (!(error instanceof Refusal))
        return t(error instanceof Unreachable ? 'unreachable' : 'unexpected');
      if (error.reason === 'held') return t('held', { minutes: HOLD_MINUTES });
      return t(`codes.${error.code}`);
    },
    [t],
  );
}

import { Refusal } from '@fishing-permits/domain/api/refusal';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { useCallback } from 'react';
import { useWords } from './use-words';

/** Turns whatever was thrown into a sentence for the reader. */
export function useDescribeError(): (error: unknown) => string {
  const t = useWords('refusals');
  return useCallback(
    (error) => {
      if (error instanceof Refusal) return t(`codes.${error.code}`);
      return t(error instanceof Unreachable ? 'unreachable' : 'unexpected');
    },
    [t],
  );
}

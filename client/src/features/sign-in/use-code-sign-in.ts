import { Refusal } from '@fishing-permits/domain/api/refusal';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { useRef } from 'react';
import { signIn, startSession } from '@/data/session';

type CodeSignIn = (
  credentials: { email: string; password?: string },
  spendCode: () => Promise<{ token: string }>,
) => Promise<void>;

/**
 * Signs in with the token that a mailed code gives. If a reply was lost, the code may be spent and
 * the password already set, so a refusal after that is answered by signing in with the password.
 */
export function useCodeSignIn(): CodeSignIn {
  const mayBeSpent = useRef(false);
  return async ({ email, password = '' }, spendCode) => {
    try {
      await startSession((await spendCode()).token);
    } catch (error) {
      if (error instanceof Unreachable) mayBeSpent.current = true;
      if (!(mayBeSpent.current && error instanceof Refusal)) throw error;
      await signIn(email, password).catch(() => Promise.reject(error));
    }
  };
}

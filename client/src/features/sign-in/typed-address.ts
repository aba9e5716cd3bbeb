/** The address follows from one sign-in screen to the next. A link would leave it in history and logs. */
import { normalizeEmail } from '@fishing-permits/domain/email-address';
import { useEffect } from 'react';

let typed = '';

export function typedAddress(): string {
  return normalizeEmail(typed);
}

export function carryAddress(address: string): void {
  typed = address;
}

export function useCarriedAddress(address: string): void {
  useEffect(() => carryAddress(address), [address]);
}

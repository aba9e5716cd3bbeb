/** Fetching a code means leaving for the mail app, and a phone may reload the page meanwhile. */
import * as accounts from '@fishing-permits/domain/api/accounts';
import { requestErasureCode } from '@fishing-permits/domain/api/guests';
import { CODE_MINUTES } from '@fishing-permits/domain/schemas/credentials';
import { useEffect } from 'react';
import { api } from '@/data/api';
import { deviceValue, useDeviceValue } from '@/data/device-value';
import { serverNow } from '@/platform/clock';
import { useNow } from '@/ui/use-now';

const REQUESTS = {
  signUp: accounts.resendSignUpCode,
  signIn: accounts.requestSignInCode,
  reset: accounts.forgotPassword,
  erase: requestErasureCode,
};

export interface AwaitedCode {
  purpose: keyof typeof REQUESTS;
  email: string;
  displayName?: string;
}

const stored = deviceValue<(AwaitedCode & { endsAtMs: number }) | null>('awaitedCode', null);

/** Call it once the code is mailed. It names each field, so that no password can come along. */
export function awaitCode({ purpose, email, displayName }: AwaitedCode): Promise<void> {
  const endsAtMs = serverNow().getTime() + CODE_MINUTES * 60_000;
  return stored.set({ purpose, email, displayName, endsAtMs });
}

export async function requestCode(awaited: AwaitedCode): Promise<void> {
  await api(REQUESTS[awaited.purpose], { body: { email: awaited.email } });
  await awaitCode(awaited);
}

export function forgetCode(): void {
  void stored.reset();
}

/** The code that this device has asked for, for as long as it works. */
export function useAwaitedCode(purpose: AwaitedCode['purpose']): AwaitedCode | null {
  const awaited = useDeviceValue(stored);
  const hasEnded = useNow().getTime() >= (awaited?.endsAtMs ?? Infinity);
  useEffect(() => {
    if (hasEnded) forgetCode();
  }, [hasEnded]);
  return awaited?.purpose === purpose && !hasEnded ? awaited : null;
}

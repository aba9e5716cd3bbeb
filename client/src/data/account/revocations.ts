/** Tokens of sessions that were ended on this device, until the server has been told. */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { signOut } from '@fishing-permits/domain/api/session';
import { readSecret, writeSecret } from '@/platform/secure-store';
import { exclusively } from '@/platform/storage';
import { apiAs } from '../http/send';

const KEY = 'tokens-to-revoke';

async function readTokens(): Promise<string[]> {
  return (await readSecret(KEY))?.split(' ') ?? [];
}

function updateTokens(change: (tokens: string[]) => string[]): Promise<void> {
  return exclusively(KEY, async () =>
    writeSecret(KEY, change(await readTokens()).join(' ') || null),
  );
}

export function revokeLater(token: string): Promise<void> {
  return updateTokens((tokens) => [...tokens, token]);
}

export async function sendRevocations(): Promise<void> {
  for (const token of await readTokens()) {
    try {
      await apiAs(token)(signOut);
    } catch (error) {
      const hasEnded = error instanceof Refusal && error.code === 'unauthenticated';
      if (!hasEnded) throw error;
    }
    await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }
}

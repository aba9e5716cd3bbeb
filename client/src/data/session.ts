import { signIn as signInEndpoint } from '@fishing-permits/domain/api/session';
import { syncOwn } from '@fishing-permits/domain/api/sync';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { askToKeepStorage } from '@/platform/storage';
import { clearSession } from './account/end-session';
import { inheritLostAccount } from './account/remade-account';
import { revokeLater } from './account/revocations';
import { ownerId, profile, readToken, withSessionLock, writeToken } from './account/session-state';
import { storeOwn } from './account/store-own';
import { useDeviceValue } from './device-value';
import { apiAs } from './http/send';
import { requestSync } from './sync/sync-requests';

/** Who is signed in, as the device remembers it. Known from the first render, offline too. */
export function useProfile(): Profile | null {
  return useDeviceValue(profile);
}

/** Resolves once the user's profile and permits are on the device. A failure changes nothing. */
export async function signIn(email: string, password: string): Promise<void> {
  const { token } = await apiAs(null)(signInEndpoint, { body: { email, password } });
  await startSession(token);
}

/** Signs in with a token that another endpoint gave. */
export async function startSession(token: string): Promise<void> {
  const own = await apiAs(token)(syncOwn);
  await withSessionLock(async () => {
    await revokeCurrentToken();
    await inheritLostAccount(own);
    const owner = await ownerId.read();
    if (owner && owner !== own.profile.userId) await clearSession('signed_out');
    await writeToken(token);
    await storeOwn(own);
  });
  askToKeepStorage();
  requestSync();
}

/** Works offline: the server is told when it can be reached. */
export async function signOut(): Promise<void> {
  await withSessionLock(async () => {
    await revokeCurrentToken();
    await clearSession('signed_out');
  });
  requestSync();
}

/** Call it once the server has deleted the account. */
export function forgetAccount(): Promise<void> {
  return withSessionLock(() => clearSession('deleted'));
}

async function revokeCurrentToken(): Promise<void> {
  const token = await readToken();
  if (token) await revokeLater(token);
}

import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { distinctUntilChanged, map, type Observable } from 'rxjs';
import { readSecret, writeSecret } from '@/platform/secure-store';
import { exclusively } from '@/platform/storage';
import { deviceValue } from '../device-value';

const TOKEN = 'session-token';

/** Who is signed in. */
export const profile = deviceValue<Profile | null>('profile', null);

export const userId$: Observable<string | null> = profile.value$.pipe(
  map((signedIn) => signedIn?.userId ?? null),
  distinctUntilChanged(),
);

/** Whose permits the device holds. It outlasts a session that the server has ended. */
export const ownerId = deviceValue<string | null>('ownerId', null);

/** Which state of the owner's records the device holds. */
export const ownCheckpoint = deviceValue<{ epoch: string; digest: string } | null>(
  'ownCheckpoint',
  null,
);

export function readToken(): Promise<string | null> {
  return readSecret(TOKEN);
}

export function writeToken(token: string | null): Promise<void> {
  return writeSecret(TOKEN, token);
}

/** Every change to the session or its records runs through this, one at a time across tabs. */
export function withSessionLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return exclusively('session', task);
}

/** Runs `task` unless the session has ended or been replaced, and tells whether it ran. */
export function ifStillSignedIn(token: string, task: () => Promise<void>): Promise<boolean> {
  return withSessionLock(async () => {
    if ((await readToken()) !== token) return false;
    await task();
    return true;
  });
}

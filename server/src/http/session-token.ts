import { webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Keys } from '../keys.ts';

export interface Session {
  id: string;
  userId: string;
}

const imported = new WeakMap<Uint8Array, Promise<webcrypto.CryptoKey>>();

/** Importing a key costs more than using it, so each is imported once. */
function cryptoKey(key: Uint8Array): Promise<webcrypto.CryptoKey> {
  const known =
    imported.get(key) ??
    webcrypto.subtle.importKey('raw', Buffer.from(key), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  imported.set(key, known);
  return known;
}

/** The token has no expiry of its own. Its session row slides, and is deleted to revoke it. */
export async function signSessionToken(keys: Keys, session: Session): Promise<string> {
  return new SignJWT({ sub: session.userId, sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(await cryptoKey(keys.session[0]));
}

export async function readSessionToken(keys: Keys, token: string): Promise<Session | null> {
  for (const key of keys.session) {
    try {
      const { payload } = await jwtVerify<{ sub: string; sid: string }>(
        token,
        await cryptoKey(key),
        {
          algorithms: ['HS256'],
        },
      );
      return { id: payload.sid, userId: payload.sub };
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
    }
  }
  return null;
}

import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Keys } from '../keys.ts';

export interface Session {
  id: string;
  userId: string;
  /** In seconds. Zero for the tokens of release 0.1.0, which do not say. */
  issuedAt: number;
}

type Verifier = (token: string) => { sub: string; sid: string; iat?: number };

/** Making a verifier costs more than using it. */
const verifiers = new WeakMap<Uint8Array, Verifier>();

function verifierFor(key: Uint8Array): Verifier {
  const verifier =
    verifiers.get(key) ?? createVerifier({ key: Buffer.from(key), algorithms: ['HS256'] });
  verifiers.set(key, verifier);
  return verifier;
}

/** The token has no expiry of its own. Its session row slides, and is deleted to revoke it. */
export function signSessionToken({ session: [key] }: Keys, session: Session): string {
  const sign = createSigner({ key: Buffer.from(key), algorithm: 'HS256' });
  return sign({ sub: session.userId, sid: session.id, iat: session.issuedAt });
}

export function readSessionToken(keys: Keys, token: string): Session | null {
  for (const key of keys.session) {
    try {
      const { sid, sub, iat = 0 } = verifierFor(key)(token);
      return { id: sid, userId: sub, issuedAt: iat };
    } catch (error) {
      if (!(error instanceof TokenError)) throw error;
    }
  }
  return null;
}

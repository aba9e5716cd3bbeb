/** The two kinds of bearer token. Each has a claim that the other lacks, so neither passes for the other. */
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { digestOf } from '../digest.ts';
import type { Keys } from '../keys.ts';

export interface Session {
  id: string;
  userId: string;
  /** In seconds. Zero for the tokens of release 0.1.0, which do not say. */
  issuedAt: number;
}

export interface OrderClaim {
  orderId: string;
  emailDigest: string;
}

interface Claims {
  sub: string;
  sid?: string;
  iat?: number;
  to?: string;
}

/** Making a verifier costs more than using it. */
const verifiers = new WeakMap<Uint8Array, (token: string) => Claims>();

function verifierFor(key: Uint8Array): (token: string) => Claims {
  const verifier =
    verifiers.get(key) ?? createVerifier({ key: Buffer.from(key), algorithms: ['HS256'] });
  verifiers.set(key, verifier);
  return verifier;
}

function sign({ session: [key] }: Keys, claims: Claims): string {
  const noTimestamp = claims.iat === undefined;
  return createSigner({ key: Buffer.from(key), algorithm: 'HS256', noTimestamp })(claims);
}

/** The token has no expiry of its own. Its session row slides, and is deleted to revoke it. */
export function signSessionToken(keys: Keys, session: Session): string {
  return sign(keys, { sub: session.userId, sid: session.id, iat: session.issuedAt });
}

/**
 * Nothing of it is stored, so it works again when a repair has rebuilt its order. It ends when the
 * order no longer has this address.
 */
export function signOrderToken(keys: Keys, orderId: string, email: string): string {
  return sign(keys, { sub: orderId, to: digestOf(email) });
}

export function readToken(keys: Keys, authorization = ''): Session | OrderClaim | null {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) return null;
  for (const key of keys.session) {
    try {
      const { sub, sid, iat = 0, to } = verifierFor(key)(token);
      if (sid) return { id: sid, userId: sub, issuedAt: iat };
      if (to) return { orderId: sub, emailDigest: to };
    } catch (error) {
      if (!(error instanceof TokenError)) throw error;
    }
  }
  return null;
}

import {
  createHmac,
  createPrivateKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
  sign,
} from 'node:crypto';
import type { LicenseSigner } from '@fishing-permits/domain/qr-code';

/** Each list starts with the secret in use. The rest are past or future ones, which are still accepted. */
export interface Secrets {
  session: [string, ...string[]];
  hmac: string;
  proof: [string, ...string[]];
}

export interface Keys {
  session: [Uint8Array, ...Uint8Array[]];
  signer: LicenseSigner;
  publicKeys: string[];
  /** Encrypts the order that travels with each payment. */
  order: Uint8Array;
}

/** How PKCS #8 wraps a raw Ed25519 seed (RFC 8410). */
const ED25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function newSecrets(): Secrets {
  return { session: [newSecret()], hmac: newSecret(), proof: [newSecret(), newSecret()] };
}

function derive(secret: string, purpose: keyof Secrets | 'order'): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
}

function proofKey(secret: string): KeyObject {
  const key = Buffer.concat([ED25519_PKCS8_PREFIX, derive(secret, 'proof')]);
  return createPrivateKey({ key, format: 'der', type: 'pkcs8' });
}

function publicKeyOf(privateKey: KeyObject): string {
  return String(privateKey.export({ format: 'jwk' }).x);
}

export function deriveKeys({ session: [session, ...otherSessions], hmac, proof }: Secrets): Keys {
  const hmacKey = derive(hmac, 'hmac');
  const signingKey = proofKey(proof[0]);
  return {
    session: [
      derive(session, 'session'),
      ...otherSessions.map((secret) => derive(secret, 'session')),
    ],
    signer: {
      publicKey: publicKeyOf(signingKey),
      sign: (message) => sign(null, message, signingKey),
      hmac: (text) => createHmac('sha256', hmacKey).update(text).digest(),
    },
    order: derive(hmac, 'order'),
    publicKeys: proof.map((secret) => publicKeyOf(proofKey(secret))),
  };
}

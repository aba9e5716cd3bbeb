import {
  createHmac,
  createPrivateKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
  sign,
} from 'node:crypto';
import type { LicenseSigner } from '@fishing-permits/domain/qr-code';

/** Starts with the one in use. The rest are past or future ones, which are still accepted. */
type Ring<Key> = [Key, ...Key[]];

export type Secrets = Record<'session' | 'hmac' | 'proof', Ring<string>>;

export interface Keys {
  session: Ring<Uint8Array>;
  signer: LicenseSigner;
  publicKeys: string[];
  /** Encrypts the order that travels with each payment. */
  order: Ring<Uint8Array>;
  /** Signs pass links. */
  pass: Ring<Uint8Array>;
}

/** How PKCS #8 wraps a raw Ed25519 seed (RFC 8410). */
const ED25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function newSecrets(): Secrets {
  return { session: [newSecret()], hmac: [newSecret()], proof: [newSecret(), newSecret()] };
}

function derive(secret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
}

function deriveRing([first, ...rest]: Ring<string>, purpose: string): Ring<Uint8Array> {
  return [derive(first, purpose), ...rest.map((secret) => derive(secret, purpose))];
}

function proofKey(secret: string): KeyObject {
  const key = Buffer.concat([ED25519_PKCS8_PREFIX, derive(secret, 'proof')]);
  return createPrivateKey({ key, format: 'der', type: 'pkcs8' });
}

function publicKeyOf(privateKey: KeyObject): string {
  return String(privateKey.export({ format: 'jwk' }).x);
}

export function deriveKeys({ session, hmac, proof }: Secrets): Keys {
  const hmacKey = derive(hmac[0], 'hmac');
  const signingKey = proofKey(proof[0]);
  return {
    session: deriveRing(session, 'session'),
    signer: {
      publicKey: publicKeyOf(signingKey),
      sign: (message) => sign(null, message, signingKey),
      hmac: (text) => createHmac('sha256', hmacKey).update(text).digest(),
    },
    order: deriveRing(hmac, 'order'),
    pass: deriveRing(hmac, 'pass'),
    publicKeys: proof.map((secret) => publicKeyOf(proofKey(secret))),
  };
}

/** Stands in for personal data that must be recognised later but not kept. */
export function keyedDigest({ signer }: Keys, purpose: string, text: string): string {
  return Buffer.from(signer.hmac(`${purpose}:${text}`)).toString('base64url');
}

/**
 * The part of a QR code that lets a phone trust a permit it has never heard of.
 *
 * version (1) | key id (3) | organization, area, product (16 each) | start in epoch seconds (4)
 * | revision (2) | holder's name in UTF-8 (up to 58) | Ed25519 signature (64)
 *
 * The signature covers the `qrPayload` followed by everything before the signature. Issued codes
 * must verify for ever, so a new layout takes a new version.
 */
import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64urlnopad, hex, utf8 } from '@scure/base';

const VERSION = 1;
const AT = { keyId: 1, orgId: 4, areaId: 20, productId: 36, start: 52, revision: 56, name: 58 };
const SIGNATURE_BYTES = 64;
/** The room that is left for the name in a version 12 QR code at level M. */
const MAX_NAME_BYTES = 58;

export interface ProofFacts {
  orgId: string;
  areaId: string;
  productId: string;
  validFrom: string;
  revision: number;
  holderName: string;
}

interface OfflineProof {
  keyId: string;
  facts: ProofFacts;
  message: Uint8Array;
  signature: Uint8Array;
}

/** An `unknown` proof has a newer layout, or a key that is not among ours. It may be genuine. */
type Flaw = 'forged' | 'unknown';

export interface ProofSigner {
  /** The raw Ed25519 public key in base64url. */
  publicKey: string;
  sign: (message: Uint8Array) => Uint8Array;
}

function keyIdOf(publicKey: string): string {
  return hex.encode(sha256(base64urlnopad.decode(publicKey)).subarray(0, AT.orgId - AT.keyId));
}

function nameBytes(holderName: string): Uint8Array {
  const whole = utf8.decode(holderName);
  if (whole.length <= MAX_NAME_BYTES) return whole;
  const ellipsis = utf8.decode('…');
  let end = MAX_NAME_BYTES - ellipsis.length;
  // Step back from the middle of a character.
  while (((whole[end] ?? 0) & 0xc0) === 0x80) end -= 1;
  return concatBytes(whole.subarray(0, end), ellipsis);
}

function uuidAt(bytes: Uint8Array, offset: number): string {
  const digits = hex.encode(bytes.subarray(offset, offset + 16));
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function writeProof(qrPayload: string, facts: ProofFacts, signer: ProofSigner): string {
  const head = new Uint8Array(AT.name);
  const numbers = new DataView(head.buffer);
  numbers.setUint8(0, VERSION);
  head.set(hex.decode(keyIdOf(signer.publicKey)), AT.keyId);
  for (const id of ['orgId', 'areaId', 'productId'] as const) {
    head.set(hex.decode(facts[id].replaceAll('-', '')), AT[id]);
  }
  numbers.setUint32(AT.start, Date.parse(facts.validFrom) / 1000);
  numbers.setUint16(AT.revision, facts.revision);

  const body = concatBytes(head, nameBytes(facts.holderName));
  const signature = signer.sign(concatBytes(utf8.decode(qrPayload), body));
  return base64urlnopad.encode(concatBytes(body, signature));
}

/**
 * Takes a proof apart without checking its signature. It accepts only the exact encoding that the
 * server writes.
 */
function readProof(qrPayload: string, proof: string): OfflineProof | Flaw {
  try {
    const bytes = base64urlnopad.decode(proof);
    const [version = 0] = bytes;
    if (version > VERSION) return 'unknown';
    const body = bytes.slice(0, -SIGNATURE_BYTES);
    if (body.length <= AT.name || version !== VERSION) return 'forged';
    const numbers = new DataView(body.buffer);
    return {
      keyId: hex.encode(body.subarray(AT.keyId, AT.orgId)),
      facts: {
        orgId: uuidAt(body, AT.orgId),
        areaId: uuidAt(body, AT.areaId),
        productId: uuidAt(body, AT.productId),
        validFrom: new Date(numbers.getUint32(AT.start) * 1000).toISOString(),
        revision: numbers.getUint16(AT.revision),
        holderName: utf8.encode(body.subarray(AT.name)),
      },
      message: concatBytes(utf8.decode(qrPayload), body),
      signature: bytes.subarray(-SIGNATURE_BYTES),
    };
  } catch {
    return 'forged';
  }
}

/** Checks a proof's signature, and gives the facts in it if it is genuine. */
export function openProof(
  qrPayload: string,
  text: string,
  publicKeys: readonly string[],
): ProofFacts | Flaw {
  const proof = readProof(qrPayload, text);
  if (typeof proof === 'string') return proof;
  const { keyId, facts, message, signature } = proof;
  const publicKey = publicKeys.find((key) => keyIdOf(key) === keyId);
  if (!publicKey) return 'unknown';
  const strictly = { zip215: false };
  return ed25519.verify(signature, message, base64urlnopad.decode(publicKey), strictly)
    ? facts
    : 'forged';
}

/**
 * Builds the curve's tables ahead of time. A phone's first check would otherwise be ten times
 * slower than the rest.
 */
export function warmUpProofs(): void {
  ed25519.Point.BASE.multiplyUnsafe(BigInt(2));
}

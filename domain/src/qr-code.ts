import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad, utf8 } from '@scure/base';
import { readCardNumber } from './card-number.ts';
import { type ProofFacts, type ProofSigner, writeProof } from './offline-proof.ts';

const DIGEST_BYTES = 16;
const SCANNED_CODE = /^((\d{9})\.(\d{10})\.[\w-]{22})(?:\.([\w-]+))?$/;

export interface LicenseSigner extends ProofSigner {
  /** HMAC-SHA256 under a key that only the server holds. */
  hmac: (text: string) => Uint8Array;
}

export interface SignedCodes {
  /** `cardNumber.validToEpoch.signature` */
  qrPayload: string;
  /** What the screen shows: `qrPayload`, a dot and the offline proof. */
  qrCode: string;
}

export type Code =
  | { form: 'typed'; cardNumber: string }
  | {
      form: 'scanned';
      cardNumber: string;
      validTo: string;
      qrPayload: string;
      proof: string | undefined;
      hash: string;
    };

function shortDigest(digest: Uint8Array): string {
  return base64urlnopad.encode(digest.subarray(0, DIGEST_BYTES));
}

/** Lets an inspector's phone recognise a code without being able to make it. */
export function codeHash(code: string): string {
  return shortDigest(sha256(utf8.decode(code)));
}

export function signCodes(
  license: ProofFacts & { cardNumber: string; validTo: string },
  signer: LicenseSigner,
): SignedCodes {
  const signedText = `${license.cardNumber}.${Date.parse(license.validTo) / 1000}`;
  const qrPayload = `${signedText}.${shortDigest(signer.hmac(signedText))}`;
  return { qrPayload, qrCode: `${qrPayload}.${writeProof(qrPayload, license, signer)}` };
}

/** Reads a scan or a typed number. Null means "Unreadable code". */
export function readCode(input: string): Code | null {
  const text = input.trim();
  const [, qrPayload, cardNumber, validToEpoch, proof] = SCANNED_CODE.exec(text) ?? [];
  if (qrPayload && cardNumber) {
    const validTo = new Date(Number(validToEpoch) * 1000).toISOString();
    return { form: 'scanned', cardNumber, validTo, qrPayload, proof, hash: codeHash(text) };
  }
  const typedNumber = readCardNumber(text);
  return typedNumber ? { form: 'typed', cardNumber: typedNumber } : null;
}

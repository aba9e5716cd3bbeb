import { ed25519 } from '@noble/curves/ed25519.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad, utf8 } from '@scure/base';

/** Signs as a server would, with keys made from `seed`. */
export function testSigner(seed: string) {
  const key = sha256(utf8.decode(seed));
  return {
    publicKey: base64urlnopad.encode(ed25519.getPublicKey(key)),
    sign: (message: Uint8Array) => ed25519.sign(message, key),
    hmac: (text: string) => hmac(sha256, key, utf8.decode(text)),
  };
}

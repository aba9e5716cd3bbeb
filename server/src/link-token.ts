import { digestOf } from './digest.ts';
import { newSecret } from './keys.ts';

/** The secret in a mailed link. Only its digest is stored, and a link is looked up by that. */
export function newLinkToken(): { token: string; tokenDigest: string } {
  const token = newSecret();
  return { token, tokenDigest: digestOf(token) };
}

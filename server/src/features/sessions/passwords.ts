import { hash, verify } from '@node-rs/argon2';
import { newSecret } from '../../keys.ts';

/** Argon2id. Normalized, because keyboards spell å, ä and ö in more than one way. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

let decoy: Promise<string> | undefined;

/** Takes as long for an unknown account as for a known one. */
export async function isPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  decoy ??= hashPassword(newSecret());
  return verify(passwordHash ?? (await decoy), password.normalize('NFKC'));
}

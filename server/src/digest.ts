import { hash } from 'node:crypto';

/** A short name for a value, which changes when the value does. */
export function digestOf(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64url').slice(0, 22);
}

/** What the pass in the app and the pass on its page have in common. */
import type { Tone } from './tokens.ts';
import type { LicenseState } from './validity.ts';

export const STATE_TONES = {
  active: 'valid',
  upcoming: 'warning',
  expired: 'neutral',
  revoked: 'danger',
} satisfies Record<LicenseState, Tone>;

/** The wave between a pass's top and its body. */
export const WATER_LINE = {
  viewBox: '0 0 360 10',
  path: 'M0 5q15-6 30 0t30 0 30 0 30 0 30 0 30 0 30 0 30 0 30 0 30 0 30 0 30 0v6H0z',
};

/** Such a pass loses its colour, and is no longer offered to a wallet. */
export function isOver(state: LicenseState): boolean {
  return state === 'expired' || state === 'revoked';
}

import { pickFields } from '@fishing-permits/domain/pick-fields';
import { type Pass, pass } from '@fishing-permits/domain/schemas/pass';
import type { Context } from '../../context.ts';
import { isSigned, readToken } from '../licenses/pass-link.ts';
import { selectOwnLicenses } from '../licenses/read-licenses.ts';

/**
 * The license that a pass link shows. A link that was replaced or erased is `link_spent`. One that
 * is `not_found` may still be real, since a restore can lose a license for a while.
 */
export async function findPass(
  { db, keys }: Context,
  token: string,
): Promise<Pass | 'link_spent' | 'not_found'> {
  const claim = readToken(token);
  if (!claim) return 'not_found';
  const license = await selectOwnLicenses(db)
    .where('cardNumber', '=', claim.cardNumber)
    .executeTakeFirst();
  if (!license || !isSigned(keys, token, { ...claim, id: license.id })) return 'not_found';
  // A later edition than ours was given out before a restore.
  const isOpen = license.passEdition !== null && claim.passEdition >= license.passEdition;
  return isOpen ? pickFields(pass, license) : 'link_spent';
}

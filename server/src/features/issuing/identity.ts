import type { Holder } from '@fishing-permits/domain/api/issuing';
import { foldText } from '@fishing-permits/domain/fold-text';

/** A family shares an address and strangers share a name, so it takes both to tell members apart. */
export function identityOf({ holderName, email }: Pick<Holder, 'holderName' | 'email'>): string {
  return `${foldText(holderName)} <${email ?? ''}>`;
}

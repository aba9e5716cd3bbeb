import type { Holder } from '@fishing-permits/domain/api/issuing';
import { foldText } from '@fishing-permits/domain/fold-text';
import { digestOf } from '../../digest.ts';

/** A family shares an address and strangers share a name, so it takes both to tell members apart. */
export function identityOf({ holderName, email, holderPhone }: Holder): string {
  return digestOf([foldText(holderName), email ?? holderPhone]);
}

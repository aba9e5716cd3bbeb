import type { Holder } from '@fishing-permits/domain/api/issuing';
import { foldText } from '@fishing-permits/domain/fold-text';
import { digestOf } from '../../digest.ts';

/** Relatives share an address and strangers share a name, so a member is identified by both. */
export function identityOf({ holderName, email, holderPhone }: Holder): string {
  return digestOf([foldText(holderName), email ?? holderPhone]);
}

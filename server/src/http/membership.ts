import type { Access } from '@fishing-permits/domain/api/endpoint';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Caller } from './session.ts';

/** Refuses a caller without that access, in the given organization or else in any. */
export function requireAccess(caller: Caller, access: Access, orgId?: string): void {
  if (access === 'operator' && !caller.isOperator) throw new Refusal('not_an_operator');
  if (access !== 'member' && access !== 'admin') return;

  const memberships = caller.memberships.filter(
    (membership) => orgId === undefined || membership.orgId === orgId,
  );
  if (memberships.length === 0) throw new Refusal('not_a_member');
  if (access === 'admin' && !memberships.some(({ role }) => role === 'admin'))
    throw new Refusal('not_an_admin');
}

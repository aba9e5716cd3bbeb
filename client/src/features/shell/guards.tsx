/** Guards spare a reader a screen that cannot work. It is the server that enforces access. */
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { Redirect, useIsFocused, useLocalSearchParams, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useProfile } from '@/data/session';
import { NoAccessScreen } from './dead-ends';

interface GuardProps {
  children: ReactNode;
}

function ToSignIn(): ReactNode {
  // Read once, since the address changes as soon as the redirect begins.
  const [next] = useState(useUnstableGlobalHref());
  return <Redirect href={{ pathname: '/sign-in', params: { next } }} />;
}

/** Sends a guest to `/sign-in?next=`, with this page's address and query. */
export function RequireSignIn({ children }: GuardProps): ReactNode {
  const profile = useProfile();
  const isFocused = useIsFocused();
  if (profile) return children;
  return isFocused && <ToSignIn />;
}

/** The memberships in the route's `orgId`, or all of them on a route that has none. */
function useMemberships(): Profile['memberships'] {
  const { orgId } = useLocalSearchParams<{ orgId?: string }>();
  const memberships = useProfile()?.memberships ?? [];
  return memberships.filter((membership) => !orgId || membership.orgId === orgId);
}

export function RequireMember({ children }: GuardProps): ReactNode {
  const isMember = useMemberships().length > 0;
  return (
    <RequireSignIn>{isMember ? children : <NoAccessScreen reason="not_a_member" />}</RequireSignIn>
  );
}

export function RequireAdmin({ children }: GuardProps): ReactNode {
  const isAdmin = useMemberships().some(({ role }) => role === 'admin');
  return (
    <RequireSignIn>{isAdmin ? children : <NoAccessScreen reason="not_an_admin" />}</RequireSignIn>
  );
}

export function RequireOperator({ children }: GuardProps): ReactNode {
  const isOperator = useProfile()?.isOperator;
  return (
    <RequireSignIn>
      {isOperator ? children : <NoAccessScreen reason="not_an_operator" />}
    </RequireSignIn>
  );
}

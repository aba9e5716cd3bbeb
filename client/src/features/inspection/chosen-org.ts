import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { deviceValue, useDeviceValue } from '@/data/device-value';
import { useProfile } from '@/data/session';

export const chosenOrgId = deviceValue<string | null>('chosen-organization', null);

/** The organization whose lists are shown. Undefined only for a user who has none. */
export function useChosenOrg(): Profile['memberships'][number] | undefined {
  const orgId = useDeviceValue(chosenOrgId);
  const memberships = useProfile()?.memberships ?? [];
  return memberships.find((membership) => membership.orgId === orgId) ?? memberships[0];
}

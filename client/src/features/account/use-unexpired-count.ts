import type { License } from '@fishing-permits/domain/schemas/license';
import { licenseState } from '@fishing-permits/domain/validity';
import { useNow } from '@/ui/use-now';

/** How many of these licenses are in force or still to begin. */
export function useUnexpiredCount(licenses: License[] = []): number {
  const now = useNow();
  const states = licenses.map((license) => licenseState(license, now));
  return states.filter((state) => state === 'active' || state === 'upcoming').length;
}

import { licenseState } from '@fishing-permits/domain/validity';
import { useLicenses } from '@/data/licenses';
import { useNow } from '@/ui/use-now';

/** How many of the device's licenses are in force or still to begin. */
export function useUnexpiredCount(): number {
  const now = useNow();
  const states = (useLicenses() ?? []).map((license) => licenseState(license, now));
  return states.filter((state) => state === 'active' || state === 'upcoming').length;
}

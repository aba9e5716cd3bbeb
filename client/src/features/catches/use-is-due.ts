import { isReportDue } from '@fishing-permits/domain/catch-reports';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { License } from '@fishing-permits/domain/schemas/license';
import { useCatchReports } from '@/data/catch-reports';
import { useNow } from '@/ui/use-now';

type IsDue = (license: License, reporting?: Area['catchReporting']) => boolean;

/** Undefined until the reports are read. One that waits to be sent counts as made. */
export function useIsDue(): IsDue | undefined {
  const reports = useCatchReports();
  const now = useNow();
  return (
    reports &&
    ((license, reporting = 'off') =>
      isReportDue(license, reporting, now) &&
      !reports.some(({ licenseId, unsent }) => licenseId === license.id && !unsent?.refusal))
  );
}

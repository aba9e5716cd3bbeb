import { reportableDays } from '@fishing-permits/domain/catch-reports';
import type { License } from '@fishing-permits/domain/schemas/license';
import Fish from 'lucide-react-native/icons/fish';
import type { ReactNode } from 'react';
import { useStoredArea } from '@/data/catalogue';
import { useCatchReports } from '@/data/catch-reports';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { useNow } from '@/ui/use-now';
import { ReportRow } from './report-row';
import { useIsDue } from './use-is-due';

/** A license's reports, and the way to make one. */
export function LicenseReports({ license }: { license: License }): ReactNode {
  const t = useWords('catches');
  const now = useNow();
  const isDue = useIsDue();
  const reporting = useStoredArea(license.areaId)?.catchReporting;
  const reports = useCatchReports()?.filter(({ licenseId }) => licenseId === license.id) ?? [];
  const canReport =
    license.status === 'paid' && reporting !== 'off' && reportableDays(license, now).length > 0;
  if (!canReport && reports.length === 0) return null;

  return (
    <Group title={t('catchReports')}>
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      {canReport && (
        <Row
          icon={Fish}
          color="accent"
          title={t('reportCatch')}
          trailing={isDue?.(license, reporting) && <Badge tone="warning" label={t('due')} />}
          href={`/licenses/${license.id}/report`}
        />
      )}
    </Group>
  );
}

/** Nothing, unless the license has ended and its seller is waiting for a report. */
export function DueReportBanner({ license }: { license: License }): ReactNode {
  const t = useWords('catches');
  const isDue = useIsDue();
  const reporting = useStoredArea(license.areaId)?.catchReporting;
  if (!isDue?.(license, reporting)) return null;
  return (
    <Banner
      icon={Fish}
      title={t('due')}
      message={t('dueMessage', { area: license.snapshot.area.name })}
      action={{ label: t('reportCatch'), href: `/licenses/${license.id}/report` }}
    />
  );
}

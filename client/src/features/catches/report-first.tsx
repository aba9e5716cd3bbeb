import type { Area } from '@fishing-permits/domain/schemas/area';
import type { License } from '@fishing-permits/domain/schemas/license';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { daysCovered } from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { useLicenses } from '@/data/licenses';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';
import { ReportFields, SaveReportButton } from './report-fields';
import { useIsDue } from './use-is-due';
import { useReportForm } from './use-report-form';

/** Asks for each report that the area requires and lacks, and then shows the checkout inside it. */
export function ReportFirst({ area, children }: { area: Area; children: ReactNode }): ReactNode {
  const licenses = useLicenses();
  const isDue = useIsDue();
  if (area.catchReporting !== 'required') return children;
  if (!licenses || !isDue) return <Loading />;
  const owed = licenses.find((license) => license.areaId === area.id && isDue(license, 'required'));
  return owed ? <OwedReport key={owed.id} license={owed} /> : children;
}

function OwedReport({ license }: { license: License }): ReactNode {
  const t = useWords('catches');
  const { form } = useReportForm({ licenseId: license.id, date: swedishDay(license.validFrom) });
  return (
    <Screen
      title={t('first')}
      subtitle={t('firstMessage')}
      backTo={`/areas/${license.areaId}`}
      actions={<SaveReportButton form={form} />}
    >
      <ReportFields form={form} areaId={license.areaId} days={daysCovered(license)} />
    </Screen>
  );
}

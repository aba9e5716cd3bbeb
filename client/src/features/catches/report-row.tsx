import { totalsBySpecies } from '@fishing-permits/domain/catch-reports';
import type { ReactNode } from 'react';
import type { OwnCatchReport } from '@/data/catch-reports';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/row';
import { useCatchWords } from './use-catch-words';

export function ReportRow({
  report,
  areaName,
}: {
  report: OwnCatchReport;
  areaName?: string;
}): ReactNode {
  const t = useWords('catches');
  const format = useFormat();
  const { nameOf } = useCatchWords();
  const { id, licenseId, date, unsent } = report;
  const caught = totalsBySpecies([report]).map(
    ({ speciesId, count }) => `${count}\u00a0×\u00a0${nameOf(speciesId)}`,
  );
  return (
    <Row
      title={caught.join(', ') || t('noCatch')}
      subtitle={[format.date(date), areaName].filter(Boolean).join(' · ')}
      trailing={
        unsent &&
        (unsent.refusal ? (
          <Badge tone="danger" label={t('notAccepted')} />
        ) : (
          <Badge label={t('waiting')} />
        ))
      }
      href={`/licenses/${licenseId}/report?reportId=${id}`}
    />
  );
}

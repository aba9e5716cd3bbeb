import { totalsBySpecies } from '@fishing-permits/domain/catch-reports';
import Fish from 'lucide-react-native/icons/fish';
import type { ReactNode } from 'react';
import { type OwnCatchReport, useCatchReports } from '@/data/catch-reports';
import { useLicenses } from '@/data/licenses';
import { syncNow } from '@/data/sync-status';
import { SpeciesPicture } from '@/features/species/species-picture';
import { RequireSignIn } from '@/features/shell/guards';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Columns } from '@/ui/layout';
import { LongGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty, Loading } from '@/ui/states';
import { ReportRow } from './report-row';
import { useCatchWords } from './use-catch-words';

export function LogbookScreen(): ReactNode {
  const t = useWords('catches');
  const reports = useCatchReports();
  return (
    <RequireSignIn>
      <Screen
        title={t('logbook')}
        subtitle={t('logbookNote')}
        width="page"
        backTo="/account"
        onRefresh={syncNow}
      >
        {!reports && <Loading />}
        {reports?.length === 0 && (
          <Empty
            icon={Fish}
            title={t('empty')}
            message={t('emptyMessage')}
            action={{ label: t('toLicenses'), href: '/licenses' }}
          />
        )}
        {reports && reports.length > 0 && (
          <Columns main={<Totals reports={reports} />} side={<Reports reports={reports} />} />
        )}
      </Screen>
    </RequireSignIn>
  );
}

function Totals({ reports }: { reports: OwnCatchReport[] }): ReactNode {
  const t = useWords('catches');
  const format = useFormat();
  const { nameOf, sizeOf, speciesOf } = useCatchWords();
  const totals = totalsBySpecies(reports);
  return (
    <>
      <Group title={t('totals')}>
        <Row
          title={t('fish')}
          value={format.number(totals.reduce((sum, { count }) => sum + count, 0))}
        />
        <Row
          title={t('released')}
          value={format.number(totals.reduce((sum, { released }) => sum + released, 0))}
        />
        <Row
          title={t('hours')}
          value={format.number(
            reports.reduce((sum, { hoursFished }) => sum + (hoursFished ?? 0), 0),
            1,
          )}
        />
      </Group>
      {totals.length > 0 && (
        <Group title={t('bySpecies')}>
          {totals.map(({ speciesId, count, longestCm, heaviestGrams }) => {
            const species = speciesOf(speciesId);
            const size = sizeOf(longestCm, heaviestGrams);
            return (
              <Row
                key={speciesId}
                leading={species && <SpeciesPicture species={species} width={64} />}
                title={nameOf(speciesId)}
                subtitle={size ? t('largest', { size }) : undefined}
                value={format.number(count)}
              />
            );
          })}
        </Group>
      )}
    </>
  );
}

function Reports({ reports }: { reports: OwnCatchReport[] }): ReactNode {
  const t = useWords('catches');
  const areaNames = new Map(useLicenses()?.map(({ id, snapshot }) => [id, snapshot.area.name]));
  return (
    <LongGroup title={t('catchReports')} items={reports}>
      {(report) => (
        <ReportRow key={report.id} report={report} areaName={areaNames.get(report.licenseId)} />
      )}
    </LongGroup>
  );
}

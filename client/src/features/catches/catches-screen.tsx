import { exportCatchesCsv, exportCatchesXlsx } from '@fishing-permits/domain/api/books';
import { getCatchStatistics } from '@fishing-permits/domain/api/catch-reports';
import { keepPreviousData } from '@tanstack/react-query';
import Fish from 'lucide-react-native/icons/fish';
import { useState } from 'react';
import { download } from '@/data/api';
import { useApiQuery } from '@/data/api-query';
import { ExportRows } from '@/features/books/export-rows';
import { useYear } from '@/features/books/use-year';
import { adminPage } from '@/features/seller/admin-page';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Grid } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Empty, QueryState } from '@/ui/states';
import { CatchCharts } from './catch-charts';

export const CatchesScreen = adminPage(function Catches({ orgId }) {
  const t = useWords('catches');
  const { year, select: yearSelect } = useYear();
  const [areaId, setAreaId] = useState<string>();
  const input = { params: { orgId }, query: { year, areaId } };
  const statistics = useApiQuery(getCatchStatistics, input, { placeholderData: keepPreviousData });

  return (
    <Screen
      title={t('sellerPages.catches')}
      width="page"
      backTo={`/orgs/${orgId}`}
      onRefresh={statistics.refetch}
    >
      <QueryState query={statistics}>
        {(data) => (
          <>
            {data.isSample && <Banner message={t('sample')} />}
            <Grid minWidth={200}>
              {yearSelect}
              <Select
                label={t('water')}
                options={[
                  { value: undefined, label: t('allAreas') },
                  ...data.areas.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={areaId}
                onChange={setAreaId}
              />
            </Grid>
            {data.reports > 0 ? (
              <>
                <CatchCharts statistics={data} />
                <ExportRows
                  xlsx={() => download(exportCatchesXlsx, input)}
                  csv={() => download(exportCatchesCsv, input)}
                />
              </>
            ) : (
              <Empty icon={Fish} title={t('noReports')} message={t('noReportsMessage')} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
});

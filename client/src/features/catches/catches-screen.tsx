import { getCatchStatistics } from '@fishing-permits/domain/api/catch-reports';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { keepPreviousData } from '@tanstack/react-query';
import Fish from 'lucide-react-native/icons/fish';
import { useState } from 'react';
import { useApiQuery } from '@/data/api-query';
import { adminPage } from '@/features/seller/admin-page';
import { useStrings } from '@/i18n/use-strings';
import { Banner } from '@/ui/banner';
import { Grid } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Empty, QueryState } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { CatchCharts } from './catch-charts';
import { strings } from './strings';

const YEARS_OFFERED = 10;

export const CatchesScreen = adminPage(function Catches({ orgId }) {
  const t = useStrings(strings);
  const thisYear = Number(swedishDay(useNow()).slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const [areaId, setAreaId] = useState<string>();
  const input = { params: { orgId }, query: { year, areaId } };
  const statistics = useApiQuery(getCatchStatistics, input, { placeholderData: keepPreviousData });
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => ({
    value: thisYear - back,
    label: String(thisYear - back),
  }));

  return (
    <Screen
      title={t('catches')}
      width="page"
      backTo={`/orgs/${orgId}`}
      onRefresh={statistics.refetch}
    >
      <QueryState query={statistics}>
        {(data) => (
          <>
            {data.isSample && <Banner message={t('sample')} />}
            <Grid minWidth={160}>
              <Select label={t('year')} options={years} value={year} onChange={setYear} />
              <Select
                label={t('area')}
                options={[
                  { value: undefined, label: t('allAreas') },
                  ...data.areas.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={areaId}
                onChange={setAreaId}
              />
            </Grid>
            {data.reports > 0 ? (
              <CatchCharts statistics={data} />
            ) : (
              <Empty icon={Fish} title={t('noReports')} message={t('noReportsMessage')} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
});

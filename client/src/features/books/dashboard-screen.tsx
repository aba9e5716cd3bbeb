import { type Dashboard, getDashboard } from '@fishing-permits/domain/api/books';
import { formatOre } from '@fishing-permits/domain/money';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/data/api-query';
import { adminPage } from '@/features/seller/admin-page';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { type Bar, ChartSection } from '@/ui/bar-chart';
import { Columns, Grid } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Empty, QueryState } from '@/ui/states';
import { useYear } from './use-year';

export const DashboardScreen = adminPage(function DashboardPage({ orgId }) {
  const t = useWords('books');
  const { year, select } = useYear();
  const query = useApiQuery(getDashboard, { params: { orgId }, query: { year } });
  return (
    <Screen
      title={t('sellerPages.dashboard')}
      width="page"
      backTo={`/orgs/${orgId}`}
      onRefresh={query.refetch}
    >
      <Grid minWidth={200}>{select}</Grid>
      <QueryState query={query}>
        {(dashboard) => <Charts dashboard={dashboard} year={year} />}
      </QueryState>
    </Screen>
  );
});

function Charts({ dashboard, year }: { dashboard: Dashboard; year: number }): ReactNode {
  const t = useWords('books');
  const format = useFormat();
  const { weeks, products, areas, checksByDay, checksByInspector } = dashboard;
  if (weeks.length + checksByDay.length === 0)
    return <Empty icon={ChartColumn} title={t('quiet')} />;

  const compared = ({ label, ore, lastYearOre }: Dashboard['weeks'][number]): Bar => ({
    label,
    value: ore,
    earlier: { label: String(year - 1), value: lastYearOre },
  });
  const formatCount = (count: number): string => format.number(count);
  return (
    <Columns
      main={
        <>
          <ChartSection
            label={t('areas')}
            footer={t('comparedNote')}
            bars={areas.map(compared)}
            formatValue={formatOre}
          />
          <ChartSection
            label={t('products')}
            bars={products.map(compared)}
            formatValue={formatOre}
          />
          <ChartSection
            label={t('byInspector')}
            bars={checksByInspector.map(({ label, count }) => ({
              label: label || t('formerInspector'),
              value: count,
            }))}
            formatValue={formatCount}
          />
          <ChartSection
            label={t('byDay')}
            bars={checksByDay.map(({ label, count }) => ({
              label: format.dayAndMonth(label),
              value: count,
            }))}
            formatValue={formatCount}
          />
        </>
      }
      side={
        <ChartSection
          label={t('weeks')}
          bars={weeks.map((week) =>
            compared({ ...week, label: t('week', { number: week.label }) }),
          )}
          formatValue={formatOre}
        />
      }
    />
  );
}

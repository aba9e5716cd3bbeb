import { type CatchStatistics, LENGTH_CLASS_CM } from '@fishing-permits/domain/api/catch-reports';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { type Bar, ChartSection } from '@/ui/bar-chart';
import { Chip, Chips } from '@/ui/chips';
import { Group } from '@/ui/group';
import { Columns } from '@/ui/layout';
import { Row } from '@/ui/row';
import { useCatchWords } from './use-catch-words';

/** Rows with the same label become one bar, in the order of the first of them. */
function barsOf<Counted extends { count: number }>(
  rows: Counted[],
  labelOf: (row: Counted) => string,
): Bar[] {
  const sums = new Map<string, number>();
  for (const row of rows) sums.set(labelOf(row), (sums.get(labelOf(row)) ?? 0) + row.count);
  return [...sums].map(([label, value]) => ({ label, value }));
}

export function CatchCharts({ statistics }: { statistics: CatchStatistics }): ReactNode {
  const t = useWords('catches');
  const format = useFormat();
  const { nameOf } = useCatchWords();
  const [wanted, setWanted] = useState<string>();
  const { reports, hoursFished, permitsEnded: ended, permitsReported: reported } = statistics;

  const speciesIds = [...new Set(statistics.months.map(({ speciesId }) => speciesId))].sort(
    (a, b) => nameOf(a).localeCompare(nameOf(b)),
  );
  const chosen = speciesIds.find((id) => id === wanted);
  const isShown = ({ speciesId }: { speciesId: string }): boolean =>
    !chosen || speciesId === chosen;
  const months = statistics.months.filter(isShown);
  const lengths = statistics.lengths.filter(isShown).sort((a, b) => a.fromCm - b.fromCm);
  const sum = (column: 'count' | 'released' | 'countWithHours'): number =>
    months.reduce((total, month) => total + month[column], 0);
  const percent = (part: number, whole: number): string =>
    whole > 0 ? `${Math.round((100 * part) / whole)}\u00a0%` : '–';

  return (
    <>
      <Chips label={t('species')} scroll>
        <Chip label={t('allSpecies')} selected={!chosen} onPress={() => setWanted(undefined)} />
        {speciesIds.map((id) => (
          <Chip
            key={id}
            label={nameOf(id)}
            selected={id === chosen}
            onPress={() => setWanted(id)}
          />
        ))}
      </Chips>
      <Columns
        main={
          <>
            <Group title={t('totals')}>
              <Row title={t('catchReports')} value={format.number(reports)} />
              <Row title={t('fish')} value={format.number(sum('count'))} />
              <Row
                title={t('perHour')}
                value={hoursFished > 0 ? format.number(sum('countWithHours') / hoursFished) : '–'}
              />
              <Row title={t('shareReleased')} value={percent(sum('released'), sum('count'))} />
              <Row
                title={t('shareReported')}
                subtitle={t('shareReportedNote', { reported, ended })}
                value={percent(reported, ended)}
              />
            </Group>
            <ChartSection
              formatValue={(count) => format.number(count)}
              label={t('byMonth')}
              bars={barsOf(months, ({ month }) => format.month(`${month}-01`))}
            />
          </>
        }
        side={
          <>
            {!chosen && (
              <ChartSection
                formatValue={(count) => format.number(count)}
                label={t('bySpecies')}
                bars={barsOf(months, ({ speciesId }) => nameOf(speciesId)).sort(
                  (a, b) => b.value - a.value,
                )}
              />
            )}
            <ChartSection
              formatValue={(count) => format.number(count)}
              label={t('lengths')}
              footer={t('lengthsNote')}
              bars={barsOf(
                lengths,
                ({ fromCm }) => `${fromCm}–${fromCm + LENGTH_CLASS_CM - 1}\u00a0cm`,
              )}
            />
          </>
        }
      />
    </>
  );
}

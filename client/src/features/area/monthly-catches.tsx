import type { Area } from '@fishing-permits/domain/schemas/area';
import { speciesName } from '@fishing-permits/domain/species-name';
import { type ReactNode, useState } from 'react';
import { useSpecies } from '@/data/catalogue';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { BarChart } from '@/ui/bar-chart';
import { Card } from '@/ui/card';
import { Chip, Chips } from '@/ui/chips';
import { Section } from '@/ui/group';

/** What anglers reported, one month at a time and the latest first. */
export function MonthlyCatches({ area: { catchTotals, isSample } }: { area: Area }): ReactNode {
  const t = useWords('area');
  const format = useFormat();
  const language = useLanguage();
  const guide = useSpecies() ?? [];
  const [chosen, setChosen] = useState<string>();
  const months = [...new Set(catchTotals.map(({ month }) => month))].sort().reverse();
  const shown = months.find((month) => month === chosen) ?? months[0];
  if (!shown) return null;

  const nameOf = (month: string): string => format.month(`${month}-01`);
  const bars = catchTotals
    .filter(({ month }) => month === shown)
    .flatMap(({ speciesId, count }) => {
      const species = guide.find(({ id }) => id === speciesId);
      return species ? [{ label: speciesName(species, language), value: count }] : [];
    })
    .sort((a, b) => b.value - a.value);

  return (
    <Section title={t('catches')} footer={t(isSample ? 'sampleCatchesNote' : 'catchesNote')}>
      <Chips label={t('months')} scroll>
        {months.map((month) => (
          <Chip
            key={month}
            label={nameOf(month)}
            selected={month === shown}
            onPress={() => setChosen(month)}
          />
        ))}
      </Chips>
      <Card>
        <BarChart
          label={nameOf(shown)}
          bars={bars}
          formatValue={(count) => t('about', { number: format.number(count) })}
        />
      </Card>
    </Section>
  );
}

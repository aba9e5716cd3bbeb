import type { SalesFilter } from '@fishing-permits/domain/api/sales';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Chip, Chips } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { Grid, VStack } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Select } from '@/ui/select';
import { useIsWide } from '@/ui/use-is-wide';

const STATUSES = [undefined, 'active', 'upcoming', 'expired', 'revoked'] as const;

interface SalesFiltersProps {
  filter: SalesFilter;
  areas: { id: string; name: string }[];
  onChange: (change: SalesFilter) => void;
}

export function SalesFilters({ filter, areas, onChange }: SalesFiltersProps): ReactNode {
  const t = useWords('sales');
  // On a phone they would push what a search finds out of sight.
  const [hasAskedForMore, setHasAskedForMore] = useState(false);
  const showsMore = useIsWide() || hasAskedForMore;
  return (
    <VStack gap="md">
      <SearchField label={t('search')} value={filter.q ?? ''} onChange={(q) => onChange({ q })} />
      <Chips label={t('status')}>
        {STATUSES.map((status) => (
          <Chip
            key={status ?? 'all'}
            label={t(`licenseFilters.${status ?? 'all'}`)}
            selected={status === filter.status}
            onPress={() => onChange({ status })}
          />
        ))}
      </Chips>
      {showsMore ? (
        <DatesAndArea {...{ filter, areas, onChange }} />
      ) : (
        <Button
          variant="plain"
          icon={SlidersHorizontal}
          label={t('moreFilters')}
          onPress={() => setHasAskedForMore(true)}
        />
      )}
    </VStack>
  );
}

function DatesAndArea({ filter, areas, onChange }: SalesFiltersProps): ReactNode {
  const t = useWords('sales');
  return (
    <Grid minWidth={200}>
      {(['from', 'to'] as const).map((end) => (
        <DateField
          key={end}
          label={t(`ends.${end}`)}
          placeholder={t('anyDay')}
          {...(end === 'to' ? { min: filter.from } : { max: filter.to })}
          value={filter[end] ?? null}
          onChange={(day) => onChange({ [end]: day })}
          onClear={() => onChange({ [end]: undefined })}
        />
      ))}
      {areas.length > 1 && (
        <Select
          label={t('area')}
          options={[
            { value: undefined, label: t('allAreas') },
            ...areas.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.areaId}
          onChange={(areaId) => onChange({ areaId })}
        />
      )}
    </Grid>
  );
}

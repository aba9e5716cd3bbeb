import type { SalesFilter } from '@fishing-permits/domain/api/sales';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/use-strings';
import { Chip, Chips } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { Grid, VStack } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Select } from '@/ui/select';
import { strings } from './strings';

const STATUSES = [undefined, 'active', 'upcoming', 'expired', 'revoked'] as const;

interface SalesFiltersProps {
  filter: SalesFilter;
  areas: { id: string; name: string }[];
  onChange: (change: SalesFilter) => void;
}

export function SalesFilters({ filter, areas, onChange }: SalesFiltersProps): ReactNode {
  const t = useStrings(strings);
  return (
    <VStack gap="md">
      <SearchField label={t('search')} value={filter.q ?? ''} onChange={(q) => onChange({ q })} />
      <Chips label={t('status')} scroll>
        {STATUSES.map((status) => (
          <Chip
            key={status ?? 'all'}
            label={t(status ?? 'all')}
            selected={status === filter.status}
            onPress={() => onChange({ status })}
          />
        ))}
      </Chips>
      <Grid minWidth={160}>
        {(['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            label={t(end)}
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
    </VStack>
  );
}

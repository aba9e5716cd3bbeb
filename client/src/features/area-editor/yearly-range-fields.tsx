import type { ProductInput } from '@fishing-permits/domain/schemas/area-draft';
import { daysThrough } from '@fishing-permits/domain/swedish-time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { useField } from '@/ui/form/use-field';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Grid } from '@/ui/layout';
import { Select } from '@/ui/select';

const LEAP_YEAR = daysThrough('2028-01-01', '2028-12-31');
const monthOf = (day: string): string => day.slice(5, 7);

interface Props {
  form: SchemaForm<ProductInput>;
  name: 'season' | `closedPeriods.${number}`;
}

/** The same days every year, so a day and a month are chosen and no year. */
export function YearlyRangeFields(props: Props): ReactNode {
  return (
    <>
      <DayOfYear {...props} end="from" />
      <DayOfYear {...props} end="to" />
    </>
  );
}

function DayOfYear({ form, name, end }: Props & { end: 'from' | 'to' }): ReactNode {
  const t = useWords('productEditor');
  const format = useFormat();
  const { onChange, error } = useField({ form, name: `${name}.${end}` });
  const value = useWatch({ control: form.control, name })?.[end] ?? '';
  const month = value.slice(0, 2);
  const daysIn = (each: string): string[] => LEAP_YEAR.filter((day) => monthOf(day) === each);
  const months = LEAP_YEAR.filter((day) => day.endsWith('-01')).map((day) => ({
    value: monthOf(day),
    label: format.monthName(day),
  }));
  const days = daysIn(month).map((day) => ({
    value: day.slice(5),
    label: format.dayAndMonth(day),
  }));
  return (
    <Grid minWidth={140}>
      <Select
        label={t(`monthOf.${end}`)}
        options={months}
        value={month}
        onChange={(next) =>
          onChange(
            daysIn(next)
              .at(end === 'from' ? 0 : -1)
              ?.slice(5),
          )
        }
      />
      <Select
        label={t(`dayOf.${end}`)}
        error={error}
        options={days}
        value={value}
        onChange={onChange}
      />
    </Grid>
  );
}

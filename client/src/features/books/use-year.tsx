import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { type ReactNode, useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { Select } from '@/ui/select';
import { useNow } from '@/ui/use-now';

const YEARS_OFFERED = 10;

/** A year to look at, this one at first, and the control that changes it. */
export function useYear(): { year: number; select: ReactNode } {
  const t = useWords('books');
  const thisYear = Number(swedishDay(useNow()).slice(0, 4));
  const [year, setYear] = useState(thisYear);
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => thisYear - back);
  return {
    year,
    select: (
      <Select
        label={t('year')}
        options={years.map((value) => ({ value, label: String(value) }))}
        value={year}
        onChange={setYear}
      />
    ),
  };
}

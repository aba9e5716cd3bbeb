import { totalOre } from '@fishing-permits/domain/money';
import type { Period } from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { useProductWords } from '@/features/area/product-words';
import { usePeriodWords } from '@/i18n/period-words';
import { Row } from '@/ui/row';

export interface BilledPermit {
  productName: string;
  holderName: string;
  /** Missing while the chosen start cannot be bought. */
  period: Period | undefined;
  amountOre: number;
}

const breakingAtDash = (period: string): string =>
  period.replaceAll(' ', '\u00a0').replace('–\u00a0', '– ');

/** Rows for a group. Permits of the same kind and period share one, so that a large party fits. */
export function PermitRows({ permits }: { permits: BilledPermit[] }): ReactNode {
  const words = useProductWords();
  const periodWords = usePeriodWords();
  const rows = new Map<string, { name: string; when?: string; alike: BilledPermit[] }>();
  for (const permit of permits) {
    const [name, when] = [permit.productName, permit.period && periodWords(permit.period).whole];
    const key = `${name} ${when}`;
    rows.set(key, { name, when, alike: [...(rows.get(key)?.alike ?? []), permit] });
  }

  return [...rows].map(([key, { name, when, alike }]) => {
    const holders = alike.map(({ holderName }) => holderName.trim()).filter(Boolean);
    return (
      <Row
        key={key}
        title={alike.length > 1 ? `${alike.length} × ${name}` : name}
        subtitle={[holders.join(', '), when && breakingAtDash(when)].filter(Boolean).join('\n')}
        value={words.price(totalOre(alike))}
      />
    );
  });
}

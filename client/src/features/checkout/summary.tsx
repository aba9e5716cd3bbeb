import { totalOre } from '@fishing-permits/domain/money';
import type { Area } from '@fishing-permits/domain/schemas/area';
import { type ReactNode, useState } from 'react';
import { useProductWords } from '@/features/area/product-words';
import { type BilledPermit, PermitRows } from '@/features/payments/permit-rows';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface SummaryProps {
  area: Area;
  permits: BilledPermit[];
  now: Date;
}

/** What the buyer gets and agrees to, before paying. */
export function Summary({ area, permits, now }: SummaryProps): ReactNode {
  const t = useWords('checkout');
  const words = useProductWords();
  const [showsRules, setShowsRules] = useState(false);
  const startsAtOnce = permits.some(({ period }) => period && new Date(period.validFrom) <= now);
  const terms = t('terms', { seller: area.orgName });

  return (
    <>
      <Group
        title={t('summary', { count: permits.length })}
        footer={startsAtOnce ? `${t('atPayment')} ${terms}` : terms}
      >
        <PermitRows permits={permits} />
        <Row
          title={t('total')}
          trailing={
            <Text variant="headline" tabular>
              {words.price(totalOre(permits))}
            </Text>
          }
        />
        <Row title={t('readRules')} color="accent" onPress={() => setShowsRules(true)} />
      </Group>
      {showsRules && (
        <Sheet title={t('rules')} onClose={() => setShowsRules(false)}>
          <Text>{area.rules}</Text>
        </Sheet>
      )}
    </>
  );
}

import type { Quote } from '@fishing-permits/domain/purchase';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import { type ReactNode, useState } from 'react';
import { useProductWords } from '@/features/area/product-words';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface SummaryProps {
  area: Area;
  product: PermitProduct;
  quote: Quote | null;
  now: Date;
}

/** What the buyer gets and agrees to, before paying. */
export function Summary({ area, product, quote, now }: SummaryProps): ReactNode {
  const t = useWords('checkout');
  const periodWords = usePeriodWords();
  const words = useProductWords();
  const [showsRules, setShowsRules] = useState(false);

  return (
    <>
      <Group title={t('summary')} footer={t('terms', { seller: area.orgName })}>
        {quote && (
          <>
            <Row
              title={t('starts')}
              subtitle={new Date(quote.period.validFrom) <= now ? t('atPayment') : undefined}
              value={periodWords(quote.period).from}
            />
            <Row title={t('ends')} value={periodWords(quote.period).to} />
          </>
        )}
        <Row
          title={t('total')}
          trailing={
            <Text variant="headline" tabular>
              {words.price(product.priceOre)}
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

import { localize } from '@fishing-permits/domain/languages';
import { formatOre } from '@fishing-permits/domain/money';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import type { ReactNode } from 'react';
import { useProductWords } from '@/features/area/product-words';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

export function LicenseDetails({
  license,
  isListed,
}: {
  /** A pass that came by a link has no answer and no price. */
  license: Pass & Partial<License>;
  isListed: boolean;
}): ReactNode {
  const t = useWords('licenses');
  const words = useProductWords();
  const { seller, area } = license.snapshot;
  const { condition, question, closedPeriods } = localize(license.snapshot.product, useLanguage());
  const closed = words.closed(closedPeriods);
  const { answer, pricePaidOre, refundedOre = 0 } = license;
  return (
    <Group title={t('details')}>
      {isListed && <Row title={t('area')} value={area.name} href={`/areas/${license.areaId}`} />}
      {closed !== null && <Row title={closed} />}
      {condition !== null && <Row title={t('condition')} value={condition} />}
      {question !== null && typeof answer === 'string' && <Row title={question} value={answer} />}
      <Row title={t('seller')} value={seller.name} />
      {pricePaidOre !== undefined && <Row title={t('price')} value={words.price(pricePaidOre)} />}
      {refundedOre > 0 && <Row title={t('refunded')} value={formatOre(refundedOre)} />}
    </Group>
  );
}

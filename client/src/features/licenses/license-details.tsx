import { localize } from '@fishing-permits/domain/languages';
import { formatOre } from '@fishing-permits/domain/money';
import type { License } from '@fishing-permits/domain/schemas/license';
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
  license: License;
  isListed: boolean;
}): ReactNode {
  const t = useWords('licenses');
  const words = useProductWords();
  const { seller, area } = license.snapshot;
  const { condition, question, closedPeriods } = localize(license.snapshot.product, useLanguage());
  const closed = words.closed(closedPeriods);
  return (
    <Group title={t('details')}>
      {isListed && <Row title={t('area')} value={area.name} href={`/areas/${license.areaId}`} />}
      {closed !== null && <Row title={closed} />}
      {condition !== null && <Row title={t('condition')} value={condition} />}
      {question !== null && license.answer !== null && (
        <Row title={question} value={license.answer} />
      )}
      <Row title={t('seller')} value={seller.name} />
      <Row title={t('price')} value={words.price(license.pricePaidOre)} />
      {license.refundedOre > 0 && (
        <Row title={t('refunded')} value={formatOre(license.refundedOre)} />
      )}
    </Group>
  );
}

import { localize } from '@fishing-permits/domain/languages';
import type { License } from '@fishing-permits/domain/schemas/license';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useArea } from '@/data/catalogue';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

/** Leads to Checkout with this license's product and holder, while its area sells anything. */
export function BuyAgain({ license }: { license: License }): ReactNode {
  const t = useWords('licenses');
  const language = useLanguage();
  const { id, areaId, productId, snapshot } = license;
  const { area } = useArea(areaId);
  if (!area?.products.some(({ active }) => active)) return null;
  return (
    <Group>
      <Row
        icon={RotateCw}
        title={t('buyAgain')}
        subtitle={`${area.name} · ${localize(snapshot.product, language).name}`}
        color="accent"
        href={`/checkout/${areaId}?productId=${productId}&fromLicenseId=${id}`}
      />
    </Group>
  );
}

import { localize } from '@fishing-permits/domain/languages';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { usePeriodWords } from '@/i18n/period-words';
import { Card } from '@/ui/card';
import { VStack } from '@/ui/layout';
import { Text } from '@/ui/text';

/** A family has several permits for one water, so a report says whose it is and for which days. */
export function ReportedPermit({ license }: { license: License }): ReactNode {
  const product = localize(license.snapshot.product, useLanguage());
  const period = usePeriodWords()(license);
  return (
    <Card>
      <VStack gap="xs">
        <Text variant="headline">{license.holderName}</Text>
        <Text variant="secondary">{product.name}</Text>
        <Text variant="secondary">{period.whole}</Text>
      </VStack>
    </Card>
  );
}

import { localize } from '@fishing-permits/domain/languages';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { type ReactNode, useState } from 'react';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Card } from '@/ui/card';
import { Section } from '@/ui/group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

/** The area's current rules. Those kept on the license stand in when the area is gone or not cached. */
export function LicenseRules({
  license,
  area,
}: {
  license: Pass;
  area: Area | undefined;
}): ReactNode {
  const t = useWords('licenses');
  const language = useLanguage();
  const [isEarlierShown, setIsEarlierShown] = useState(false);
  const issued = license.snapshot.area;
  const current = area ?? issued;
  const rulesOf = (version: typeof current): string =>
    localize(version, language).rules || t('noRules');

  return (
    <Section title={t('rules')}>
      {/* The Swedish text is the one that binds, so a new translation is no change. */}
      {current.rules !== issued.rules && (
        <Banner
          tone="warning"
          message={t('rulesChanged')}
          action={{ label: t('showEarlierRules'), onPress: () => setIsEarlierShown(true) }}
        />
      )}
      <Card>
        <Text selectable>{rulesOf(current)}</Text>
      </Card>
      {isEarlierShown && (
        <Sheet title={t('earlierRules')} onClose={() => setIsEarlierShown(false)}>
          <Text selectable>{rulesOf(issued)}</Text>
        </Sheet>
      )}
    </Section>
  );
}

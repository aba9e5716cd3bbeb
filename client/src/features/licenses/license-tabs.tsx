import type { License } from '@fishing-permits/domain/schemas/license';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { licenseState } from '@fishing-permits/domain/validity';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { Card } from '@/ui/card';
import { Grid } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Empty } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { BuyAgain } from './buy-again';
import { PassField, PeriodFields } from './pass-fields';
import { PassHeader } from './pass-header';

const TABS = ['active', 'upcoming', 'expired'] as const;
type Tab = (typeof TABS)[number];

/** By start date, and past ones from the latest. A revoked license lies with the expired ones. */
function licensesIn<Held extends Pass>(tab: Tab, licenses: Held[], now: Date): Held[] {
  const direction = tab === 'expired' ? -1 : 1;
  return licenses
    .filter((license) => {
      const state = licenseState(license, now);
      return tab === (state === 'revoked' ? 'expired' : state);
    })
    .sort((a, b) => direction * (Date.parse(a.validFrom) - Date.parse(b.validFrom)));
}

/** Until the reader picks a tab, the first one that holds something is shown. */
export function LicenseTabs({ licenses }: { licenses: (License | Pass)[] }): ReactNode {
  const t = useWords('licenses');
  const now = useNow(5000);
  const [picked, setPicked] = useState<Tab>();
  const tab = picked ?? TABS.find((each) => licensesIn(each, licenses, now).length > 0) ?? 'active';
  const shown = licensesIn(tab, licenses, now);
  const bought = shown.find((license) => 'productId' in license);
  const buyAgain = bought && <BuyAgain license={bought} />;

  return (
    <>
      <SegmentedControl
        label={t('tabs.licenses')}
        options={TABS.map((value) => ({ value, label: t(`licenseFilters.${value}`) }))}
        value={tab}
        onChange={setPicked}
      />
      {shown.length === 0 && (
        <Empty
          icon={Ticket}
          title={t(`none.${tab}`)}
          action={{ label: t('tabs.explore'), href: '/' }}
        />
      )}
      {/* A license that can be shown comes first, and past ones may be many. */}
      {tab === 'expired' && buyAgain}
      <Grid minWidth={340}>
        {shown.map((license) => (
          <Card
            key={license.id}
            href={`/licenses/${license.id}`}
            picture={<PassHeader license={license} state={licenseState(license, now)} />}
          >
            <PassField label={t('holder')} value={license.holderName} />
            <PeriodFields period={license} />
          </Card>
        ))}
      </Grid>
      {tab !== 'expired' && buyAgain}
    </>
  );
}

import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { licenseState } from '@fishing-permits/domain/validity';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useRecordsNamed, useRecordsValidOn } from '@/data/org-licenses';
import { syncNow } from '@/data/sync-status';
import { StateBadge } from '@/features/licenses/state-badge';
import { RequireMember } from '@/features/shell/guards';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { LongGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Empty, Loading } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { useChosenOrg } from './chosen-org';
import { useCacheAge } from './inspectors-lists';

export function HoldersScreen(): ReactNode {
  const t = useWords('inspection');
  const { orgId = '', orgName = '' } = useChosenOrg() ?? {};
  const cacheAge = useCacheAge(orgId);
  const [typed, setTyped] = useState('');
  const name = useDeferredValue(typed.trim());
  return (
    <RequireMember>
      <Screen
        title={t('holders')}
        subtitle={`${orgName}\n${cacheAge}`}
        backTo="/inspect"
        onRefresh={syncNow}
      >
        <SearchField label={t('findHolder')} value={typed} onChange={setTyped} />
        {name ? <Named orgId={orgId} name={name} /> : <ValidToday orgId={orgId} />}
      </Screen>
    </RequireMember>
  );
}

function ValidToday({ orgId }: { orgId: string }): ReactNode {
  const t = useWords('inspection');
  const records = useRecordsValidOn(orgId, swedishDay(useNow()));
  const byName =
    records && [...records].sort((a, b) => a.holderName.localeCompare(b.holderName, 'sv'));
  return (
    <Holders
      records={byName}
      title={t('today', { count: records?.length ?? 0 })}
      nobody={t('nobodyToday')}
    />
  );
}

function Named({ orgId, name }: { orgId: string; name: string }): ReactNode {
  const t = useWords('inspection');
  return <Holders records={useRecordsNamed(orgId, name)} nobody={t('nobodyNamed')} />;
}

function Holders({
  records,
  title,
  nobody,
}: {
  records: LicenseRecord[] | undefined;
  title?: string;
  nobody: string;
}): ReactNode {
  const t = useWords('inspection');
  const periodWords = usePeriodWords();
  const now = useNow();
  if (!records) return <Loading />;
  return (
    <LongGroup
      title={title}
      items={records}
      empty={<Empty icon={Users} title={nobody} message={t('nobodyMessage')} />}
    >
      {(record) => (
        <Row
          key={record.id}
          title={[record.holderName, ...record.companions].join(', ')}
          subtitle={`${record.areaName}\n${periodWords(record).whole}`}
          trailing={<StateBadge state={licenseState(record, now)} />}
          href={`/inspection/result?code=${record.cardNumber}`}
        />
      )}
    </LongGroup>
  );
}

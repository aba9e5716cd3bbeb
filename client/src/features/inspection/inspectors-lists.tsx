import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useDeviceValue } from '@/data/device-value';
import { useCacheSyncedAt } from '@/data/org-licenses';
import { useProfile } from '@/data/session';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';
import { Switch } from '@/ui/choices';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Select } from '@/ui/select';
import { chosenOrgId } from './chosen-org';
import { logsEveryCheck, useOwnLogs } from './logs';

/** How fresh an organization's licenses on this device are. */
export function useCacheAge(orgId: string): string {
  const t = useWords('inspection');
  const format = useFormat();
  const syncedAt = useCacheSyncedAt(orgId);
  return syncedAt ? t('updated', { time: format.dateTime(syncedAt) }) : t('neverUpdated');
}

export function InspectorsLists({ orgId }: { orgId: string }): ReactNode {
  const t = useWords('inspection');
  const cacheAge = useCacheAge(orgId);
  const orgs =
    useProfile()?.memberships.map((org) => ({ value: org.orgId, label: org.orgName })) ?? [];
  const logsEvery = useDeviceValue(logsEveryCheck);
  const count = useOwnLogs()?.filter(({ state }) => state !== 'sent').length ?? 0;
  return (
    <>
      {orgs.length > 1 && (
        <Select
          label={t('organization')}
          hint={t('organizationHint')}
          options={orgs}
          value={orgId}
          onChange={(next) => void chosenOrgId.set(next)}
        />
      )}
      <Group footer={orgs.length === 1 ? orgs[0]?.label : undefined}>
        <Row icon={Users} title={t('holders')} subtitle={cacheAge} href="/inspection/holders" />
        <Row
          icon={ClipboardList}
          title={t('log')}
          trailing={count > 0 && <Badge tone="warning" label={t('waiting', { count })} />}
          href="/inspection/log"
        />
        <Row icon={ReceiptText} title={t('sellerPages.sales')} href={`/orgs/${orgId}/sales`} />
      </Group>
      <Group>
        <Switch
          label={t('logEvery')}
          description={t('logEveryHint')}
          value={logsEvery}
          onChange={(isWanted) => void logsEveryCheck.set(isWanted)}
        />
      </Group>
    </>
  );
}

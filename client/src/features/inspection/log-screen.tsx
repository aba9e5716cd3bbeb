import { listInspectionLogs } from '@fishing-permits/domain/api/inspection';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import type { InspectionResult } from '@fishing-permits/domain/schemas/inspection';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactNode, useState } from 'react';
import { useApiPages } from '@/data/api-query';
import { discardWrite } from '@/data/outbox';
import { syncNow } from '@/data/sync-status';
import { RequireMember } from '@/features/shell/guards';
import { useFormat } from '@/i18n/format';
import { useStrings } from '@/i18n/use-strings';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { VStack } from '@/ui/layout';
import { LongGroup, PagedGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Empty, Loading } from '@/ui/states';
import { useChosenOrg } from './chosen-org';
import { useOwnLogs } from './logs';
import { strings } from './strings';

export function LogScreen(): ReactNode {
  const t = useStrings(strings);
  const org = useChosenOrg();
  const [isOwn, setIsOwn] = useState(true);
  const views = [
    { value: true, label: t('thisDevice') },
    { value: false, label: t('everyone') },
  ];
  return (
    <RequireMember>
      <Screen title={t('log')} backTo="/inspect" onRefresh={syncNow}>
        <SegmentedControl label={t('log')} options={views} value={isOwn} onChange={setIsOwn} />
        {isOwn || !org ? <OwnLogs /> : <OrgLogs orgId={org.orgId} />}
      </Screen>
    </RequireMember>
  );
}

function NoLogs(): ReactNode {
  const t = useStrings(strings);
  return <Empty icon={ClipboardList} title={t('noLogs')} message={t('noLogsMessage')} />;
}

function OwnLogs(): ReactNode {
  const t = useStrings(strings);
  const logs = useOwnLogs();
  if (!logs) return <Loading />;
  return (
    <LongGroup items={logs} empty={<NoLogs />}>
      {({ key, body, state, reply }) =>
        body && (
          <LogRow key={key} log={{ ...body, cardNumber: body.code.slice(0, 9), ...reply }}>
            {state === 'sent' && <Badge tone="valid" label={t('synced')} />}
            {state === 'waiting' && <Badge tone="warning" label={t('unsent')} />}
            {state === 'refused' && (
              <VStack gap="xs" align="flex-end">
                <Badge tone="danger" label={t('refused')} />
                <Button
                  variant="plain"
                  label={t('discard')}
                  onPress={() => void discardWrite(key)}
                />
              </VStack>
            )}
          </LogRow>
        )
      }
    </LongGroup>
  );
}

function OrgLogs({ orgId }: { orgId: string }): ReactNode {
  const params = { orgId };
  const pages = useApiPages(listInspectionLogs, { params, query: {} }, ({ next }) =>
    next ? { params, query: { after: next } } : null,
  );
  return (
    <PagedGroup query={pages} empty={<NoLogs />}>
      {({ logs }) => logs.map((log) => <LogRow key={log.id} log={log} />)}
    </PagedGroup>
  );
}

interface ShownLog {
  cardNumber: string;
  result: InspectionResult;
  serverResult?: InspectionResult;
  wasOffline: boolean;
  checkedAt: string;
  note?: string | null;
  inspectorName?: string | null;
}

function LogRow({ log, children }: { log: ShownLog; children?: ReactNode }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const {
    cardNumber,
    result,
    serverResult = result,
    wasOffline,
    checkedAt,
    note,
    inspectorName,
  } = log;
  const lines = [
    [format.dateTime(checkedAt), inspectorName, wasOffline && t('offlineCheck')]
      .filter(Boolean)
      .join(' · '),
    serverResult !== result && t('serverSaid', { result: t(serverResult) }),
    note,
  ];
  return (
    <Row
      title={`${t(result)} · ${formatCardNumber(cardNumber)}`}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={children}
    />
  );
}

import { listInspectionLogs } from '@fishing-permits/domain/api/inspection';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactNode, useState } from 'react';
import { useApiPages } from '@/data/api-query';
import { discardWrite } from '@/data/outbox';
import { syncNow } from '@/data/sync-status';
import { RequireSignIn } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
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
import { StrandedLogs } from './stranded-logs';
import { type ShownLog, useLogWords } from './use-log-words';

/** Open to whoever is signed in, since a removed inspector's logs are still on their device. */
export function LogScreen(): ReactNode {
  const t = useWords('inspection');
  const org = useChosenOrg();
  const [isOwn, setIsOwn] = useState(true);
  const views = [
    { value: true, label: t('thisDevice') },
    { value: false, label: t('everyone') },
  ];
  return (
    <RequireSignIn>
      <Screen title={t('log')} backTo={org ? '/inspect' : '/account'} onRefresh={syncNow}>
        <StrandedLogs />
        {org && (
          <SegmentedControl label={t('log')} options={views} value={isOwn} onChange={setIsOwn} />
        )}
        {isOwn || !org ? <OwnLogs /> : <OrgLogs orgId={org.orgId} />}
      </Screen>
    </RequireSignIn>
  );
}

function NoLogs(): ReactNode {
  const t = useWords('inspection');
  return <Empty icon={ClipboardList} title={t('noLogs')} message={t('noLogsMessage')} />;
}

function OwnLogs(): ReactNode {
  const t = useWords('inspection');
  const logs = useOwnLogs();
  if (!logs) return <Loading />;
  return (
    <LongGroup items={logs} empty={<NoLogs />}>
      {({ key, body, state, reply, refusal }) =>
        body && (
          <LogRow key={key} log={reply ?? body}>
            {state === 'sent' && <Badge tone="valid" label={t('synced')} />}
            {state === 'waiting' && <Badge tone="warning" label={t('unsent')} />}
            {state === 'refused' && (
              <VStack gap="xs" align="flex-end">
                <Badge tone="danger" label={t('notAccepted')} />
                {refusal !== 'not_a_member' && (
                  <Button
                    variant="plain"
                    label={t('discard')}
                    onPress={() => void discardWrite(key)}
                  />
                )}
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

function LogRow({ log, children }: { log: ShownLog; children?: ReactNode }): ReactNode {
  const [title, ...lines] = useLogWords()(log);
  return <Row title={title} subtitle={lines.join('\n')} trailing={children} />;
}

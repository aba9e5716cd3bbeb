import { type Holder, type MemberList, readMemberList } from '@fishing-permits/domain/api/issuing';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { upload } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { useUpload } from '@/data/use-upload';
import { useWords } from '@/i18n/use-words';
import { pickFiles } from '@/platform/pick-files';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { LongGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';

/** Nothing can be issued from a file until all of its rows are good. */
export function MemberListForm({
  orgId,
  issue,
}: {
  orgId: string;
  issue: (holders: Holder[]) => Promise<unknown>;
}): ReactNode {
  const t = useWords('issuing');
  const [list, setList] = useState<MemberList>();
  const reading = useUpload(pickFiles, async ({ content }) => {
    setList(undefined);
    setList(await upload(content, readMemberList, { params: { orgId } }));
  });
  const issuing = useServerChange((holders: Holder[]) =>
    issue(holders).then(() => setList(undefined)),
  );
  const { holders = [], badRows = [] } = list ?? {};

  return (
    <>
      <Group>
        <Row
          icon={FileUp}
          color="accent"
          title={t('choose')}
          subtitle={t('chooseHint')}
          disabled={reading.isPending}
          onPress={reading.pick}
        />
      </Group>
      <ErrorBanner error={reading.error ?? issuing.error} />
      {badRows.length > 0 && <Banner tone="danger" message={t('badRows')} />}
      <LongGroup items={badRows}>
        {({ row, field, value }) => (
          <Row
            key={row}
            title={t('row', { row, problem: t(`problems.${field}`) })}
            subtitle={value}
          />
        )}
      </LongGroup>
      {list && badRows.length === 0 && (
        <Button
          label={t('issue', { count: holders.length })}
          busy={issuing.isPending}
          onPress={() => issuing.mutate(holders)}
        />
      )}
      <LongGroup title={t('members')} items={holders}>
        {({ holderName, email, holderPhone }) => (
          <Row
            key={holderName + email}
            title={holderName}
            subtitle={[email ?? t('toPrint'), holderPhone].filter(Boolean).join(' · ')}
          />
        )}
      </LongGroup>
    </>
  );
}

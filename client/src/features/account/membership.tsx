import { putInspectionLog } from '@fishing-permits/domain/api/inspection';
import { leaveOrganization } from '@fishing-permits/domain/api/members';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Landmark from 'lucide-react-native/icons/landmark';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { firstValueFrom } from 'rxjs';
import { api } from '@/data/api';
import { useServerChange } from '@/data/api-query';
import { watchWrites } from '@/data/outbox';
import { syncNow } from '@/data/sync-status';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

/** An admin leaves from the list of members, where they can hand over first. */
export function Membership({ orgId, orgName, role }: Profile['memberships'][number]): ReactNode {
  const t = useWords('account');
  const confirm = useConfirm();

  const leaving = useServerChange(async () => {
    const question = {
      title: t('leaveQuestion', { orgName }),
      message: t('leaveMessage'),
      confirmLabel: t('leave'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    // Checks that still wait on this device are accepted only from a member.
    await syncNow();
    const logs = await firstValueFrom(watchWrites(putInspectionLog));
    if (logs.some(({ state, body }) => state === 'waiting' && body?.orgId === orgId))
      throw new Refusal('unavailable');
    await api(leaveOrganization, { params: { orgId } });
  });

  return (
    <>
      <Group title={orgName}>
        {role === 'admin' && <Row icon={Landmark} title={t('manage')} href={`/orgs/${orgId}`} />}
        <Row icon={List} title={t('sellerPages.sales')} href={`/orgs/${orgId}/sales`} />
        {role === 'inspector' && (
          <Row
            icon={DoorOpen}
            title={t('leaveAssociation')}
            color="danger"
            disabled={leaving.isPending}
            onPress={() => leaving.mutate(undefined)}
          />
        )}
      </Group>
      <ErrorBanner error={leaving.error} />
    </>
  );
}

import type { Reply } from '@fishing-permits/domain/api/endpoint';
import {
  inviteMember,
  listMembers,
  removeMember,
  setMemberRole,
} from '@fishing-permits/domain/api/members';
import type { Role } from '@fishing-permits/domain/schemas/profile';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useApiMutation, useApiQuery } from '@/data/api-query';
import { useStrings } from '@/i18n/use-strings';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { type Option, RadioList } from '@/ui/choices';
import { useConfirm } from '@/ui/confirm';
import { FormChoice } from '@/ui/form/form-choices';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { QueryState } from '@/ui/states';
import { useToast } from '@/ui/toast';
import { adminPage } from './admin-page';
import { Invitations } from './invitations';
import { strings } from './strings';

type Member = Reply<typeof listMembers>['members'][number];

function useRoleOptions(): Option<Role>[] {
  const t = useStrings(strings);
  return (['inspector', 'admin'] as const).map((role) => ({
    value: role,
    label: t(role),
    description: t(`${role}Note`),
  }));
}

export const MembersScreen = adminPage(function Members({ orgId }) {
  const t = useStrings(strings);
  const query = useApiQuery(listMembers, { params: { orgId } });
  const [open, setOpen] = useState<Member | 'invitation'>();
  const close = (): void => setOpen(undefined);

  return (
    <Screen
      title={t('members')}
      backTo={`/orgs/${orgId}`}
      onRefresh={query.refetch}
      actions={
        <Button icon={UserPlus} label={t('inviteSomeone')} onPress={() => setOpen('invitation')} />
      }
    >
      <QueryState query={query}>
        {({ members, invitations }) => (
          <>
            <Group>
              {members.map((member) => (
                <Row
                  key={member.id}
                  title={member.displayName}
                  subtitle={member.email}
                  value={t(member.role)}
                  onPress={() => setOpen(member)}
                />
              ))}
            </Group>
            <Invitations orgId={orgId} invitations={invitations} />
          </>
        )}
      </QueryState>
      {open === 'invitation' && <InviteSheet orgId={orgId} onClose={close} />}
      {typeof open === 'object' && (
        <Sheet title={open.displayName} onClose={close}>
          <MemberChanges orgId={orgId} member={open} onDone={close} />
        </Sheet>
      )}
    </Screen>
  );
});

function InviteSheet({ orgId, onClose }: { orgId: string; onClose: () => void }): ReactNode {
  const t = useStrings(strings);
  const toast = useToast();
  const invite = useApiMutation(inviteMember);
  const form = useSchemaForm(inviteMember.body, {
    defaultValues: { email: '', role: 'inspector' },
    async onSubmit(body) {
      await invite.mutateAsync({ params: { orgId }, body });
      toast(t('invited'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('inviteSomeone')} submitLabel={t('invite')} onClose={onClose}>
      <FormText form={form} name="email" kind="email" label={t('email')} submits />
      <FormChoice form={form} name="role" label={t('role')} options={useRoleOptions()} />
    </FormSheet>
  );
}

function MemberChanges({
  orgId,
  member,
  onDone,
}: {
  orgId: string;
  member: Member;
  onDone: () => void;
}): ReactNode {
  const t = useStrings(strings);
  const confirm = useConfirm();
  const change = useApiMutation(setMemberRole);
  const remove = useApiMutation(removeMember);
  const params = { orgId, id: member.id };

  async function askToRemove(): Promise<void> {
    const question = {
      title: t('removeQuestion', { name: member.displayName }),
      message: t(member.role === 'admin' ? 'removeAdminMessage' : 'removeMessage'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (await confirm(question)) remove.mutate({ params }, { onSuccess: onDone });
  }

  return (
    <>
      <RadioList
        label={t('role')}
        options={useRoleOptions()}
        value={member.role}
        onChange={(role) => change.mutate({ params, body: { role } }, { onSuccess: onDone })}
      />
      <ErrorBanner error={change.error ?? remove.error} />
      <Button
        variant="danger"
        label={t('remove')}
        busy={remove.isPending}
        onPress={() => void askToRemove()}
      />
    </>
  );
}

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
import { api } from '@/data/api';
import { unlessGone, useApiMutation, useApiQuery, useServerChange } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import type { Option } from '@/ui/choices';
import { useConfirm } from '@/ui/confirm';
import { FormChoice } from '@/ui/form/form-choices';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { QueryState } from '@/ui/states';
import { useToast } from '@/ui/toast';
import { adminPage } from './admin-page';
import { Invitations } from './invitations';

type Member = Reply<typeof listMembers>['members'][number];

function useRoleOptions(): Option<Role>[] {
  const t = useWords('seller');
  return (['inspector', 'admin'] as const).map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`roleNotes.${role}`),
  }));
}

export const MembersScreen = adminPage(function Members({ orgId }) {
  const t = useWords('seller');
  const query = useApiQuery(listMembers, { params: { orgId } });
  const [open, setOpen] = useState<Member | 'invitation'>();
  const close = (): void => setOpen(undefined);

  return (
    <Screen
      title={t('sellerPages.members')}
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
                  value={t(`roles.${member.role}`)}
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
        <MemberSheet params={{ orgId, id: open.id }} member={open} onClose={close} />
      )}
    </Screen>
  );
});

function InviteSheet({ orgId, onClose }: { orgId: string; onClose: () => void }): ReactNode {
  const t = useWords('seller');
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

interface MemberSheetProps {
  params: { orgId: string; id: string };
  member: Member;
  onClose: () => void;
}

function MemberSheet(props: MemberSheetProps): ReactNode {
  const { params, member, onClose } = props;
  const t = useWords('seller');
  const change = useApiMutation(setMemberRole);
  const form = useEditForm(setMemberRole.body, {
    defaultValues: { role: member.role },
    onSubmit: (body) => change.mutateAsync({ params, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={member.displayName} submitLabel={t('save')} onClose={onClose}>
      <FormChoice form={form} name="role" label={t('role')} options={useRoleOptions()} />
      <MemberRemoval {...props} />
    </FormSheet>
  );
}

function MemberRemoval({ params, member, onClose }: MemberSheetProps): ReactNode {
  const t = useWords('seller');
  const confirm = useConfirm();
  const removal = useServerChange(async () => {
    const question = {
      title: t('removeQuestion', { name: member.displayName }),
      message: t(member.role === 'admin' ? 'removeAdminMessage' : 'removeMessage'),
      confirmLabel: t('remove'),
      destructive: true,
    };
    if (await confirm(question))
      await api(removeMember, { params }).catch(unlessGone).then(onClose);
  });
  return (
    <>
      <ErrorBanner error={removal.error} />
      <Button variant="danger" label={t('remove')} onPress={() => removal.mutate(undefined)} />
    </>
  );
}

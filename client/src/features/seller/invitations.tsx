import type { Reply } from '@fishing-permits/domain/api/endpoint';
import {
  inviteMember,
  type listMembers,
  withdrawInvitation,
} from '@fishing-permits/domain/api/members';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '@/data/api-query';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Facts } from '@/ui/facts';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

type Invitation = Reply<typeof listMembers>['invitations'][number];

export function Invitations({
  orgId,
  invitations,
}: {
  orgId: string;
  invitations: Invitation[];
}): ReactNode {
  const t = useWords('seller');
  const format = useFormat();
  const [open, setOpen] = useState<Invitation>();
  return (
    <>
      {invitations.length > 0 && (
        <Group title={t('invitations')}>
          {invitations.map((invitation) => {
            const { id, email, role, expiresAt, isPaused, senderName } = invitation;
            const warning = t(isPaused ? 'paused' : 'senderLeft');
            return (
              <Row
                key={id}
                title={email}
                subtitle={t('until', { role: t(`roles.${role}`), date: format.date(expiresAt) })}
                trailing={(isPaused || !senderName) && <Badge tone="warning" label={warning} />}
                onPress={() => setOpen(invitation)}
              />
            );
          })}
        </Group>
      )}
      {open && (
        <InvitationSheet orgId={orgId} invitation={open} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}

function InvitationSheet({
  orgId,
  invitation: { id, email, role, isPaused, senderName },
  onClose,
}: {
  orgId: string;
  invitation: Invitation;
  onClose: () => void;
}): ReactNode {
  const t = useWords('seller');
  const toast = useToast();
  const resend = useApiMutation(inviteMember);
  const withdraw = useApiMutation(withdrawInvitation);
  function onResent(): void {
    toast(t('invited'));
    onClose();
  }
  const actions = (
    <>
      <ErrorBanner error={resend.error ?? withdraw.error} />
      <Button
        label={t('resend')}
        busy={resend.isPending}
        onPress={() =>
          resend.mutate({ params: { orgId }, body: { email, role } }, { onSuccess: onResent })
        }
      />
      <Button
        variant="danger"
        label={t('withdraw')}
        busy={withdraw.isPending}
        onPress={() => withdraw.mutate({ params: { orgId, id } }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet title={t('openInvitation')} actions={actions} onClose={onClose}>
      {(isPaused || !senderName) && (
        <Banner tone="warning" message={t(isPaused ? 'pausedNote' : 'senderLeftNote')} />
      )}
      <Facts
        facts={[
          [t('email'), email],
          [t('role'), t(`roles.${role}`)],
          [t('sender'), senderName],
        ]}
      />
    </Sheet>
  );
}

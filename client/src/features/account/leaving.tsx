import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useServerChange } from '@/data/api-query';
import { forgetGuest } from '@/data/guest-orders';
import { useLicenses } from '@/data/licenses';
import { useUnsentCount } from '@/data/outbox';
import { signOut } from '@/data/session';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { useUnexpiredCount } from './use-unexpired-count';

/** Signing out leaves a guest's licenses. With nobody signed in, all can be taken off the device. */
export function Leaving({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const t = useWords('account');
  const confirm = useConfirm();
  const licenses = useLicenses() ?? [];
  const unexpiredCount = useUnexpiredCount(licenses.filter(({ userId }) => userId));
  const removesGuests = !isSignedIn && licenses.some(({ userId }) => !userId);
  const unsentCount = useUnsentCount() ?? 0;
  const label = t(isSignedIn ? 'signOut' : 'removeLicenses');

  const leaving = useServerChange(async () => {
    const message = [
      unsentCount > 0 && t('unsent', { count: unsentCount }),
      unexpiredCount > 0 && t('licensesLeave'),
      removesGuests && t('guestLicensesLeave'),
    ]
      .filter(Boolean)
      .join('\n\n');
    if (message && !(await confirm({ title: label, message, confirmLabel: label }))) return;
    await signOut();
    if (removesGuests) await forgetGuest();
  });

  if (!isSignedIn && licenses.length === 0) return null;
  return (
    <>
      <Group>
        <Row icon={LogOut} title={label} color="accent" onPress={() => leaving.mutate(undefined)} />
        {isSignedIn && (
          <Row icon={Trash} title={t('deleteAccount')} color="danger" href="/delete-account" />
        )}
      </Group>
      <ErrorBanner error={leaving.error} />
    </>
  );
}

import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { syncNow } from '@/data/sync-status';
import { RequireSignIn } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
import { Empty } from '@/ui/states';

export function MissingLicense(): ReactNode {
  const t = useWords('licenses');
  return (
    <RequireSignIn>
      <Empty
        icon={TicketX}
        title={t('missing')}
        message={t('missingMessage')}
        action={{ label: t('tryAgain'), onPress: () => void syncNow() }}
      />
    </RequireSignIn>
  );
}

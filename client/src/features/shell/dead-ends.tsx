import type { ErrorCode } from '@fishing-permits/domain/api/refusal';
import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';

export function NotFoundScreen(): ReactNode {
  const t = useWords('shell');
  return (
    <Screen title={t('notFound')} compact>
      <Empty
        icon={Compass}
        title={t('notFoundTitle')}
        message={t('notFoundMessage')}
        action={{ label: t('toExplore'), href: '/', replace: true }}
      />
    </Screen>
  );
}

export function NoAccessScreen({ reason }: { reason: ErrorCode }): ReactNode {
  const t = useWords('shell');
  const message = useWords('refusals')(`codes.${reason}`);
  return (
    <Screen title={t('noAccess')} compact>
      <Empty
        icon={Lock}
        title={t('noAccessTitle')}
        message={message}
        action={{ label: t('toExplore'), href: '/', replace: true }}
      />
    </Screen>
  );
}

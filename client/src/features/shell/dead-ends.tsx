import Compass from 'lucide-react-native/icons/compass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { generalMessages } from '@/i18n/errors/general';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/use-strings';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { strings } from './strings';

export function NotFoundScreen(): ReactNode {
  const t = useStrings(strings);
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

export function NoAccessScreen({ reason }: { reason: keyof typeof generalMessages }): ReactNode {
  const t = useStrings(strings);
  const message = generalMessages[reason][useLanguage()];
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

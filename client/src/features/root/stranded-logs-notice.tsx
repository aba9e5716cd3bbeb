import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrandedCount } from '@/data/outbox';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { space } from '@/ui/tokens';

const LOG = '/inspection/log';

/** On every screen, since a removed inspector has lost the tab that leads to their logs. */
export function StrandedLogsNotice(): ReactNode {
  const count = useStrandedCount() ?? 0;
  return count > 0 && <Notice count={count} />;
}

function Notice({ count }: { count: number }): ReactNode {
  const t = useWords('shell');
  if (usePathname() === LOG) return null;
  const show = { label: t('showLog'), href: LOG } as const;
  return (
    <View style={{ padding: space.sm }}>
      <Banner tone="warning" message={t('stranded', { count })} action={show} />
    </View>
  );
}

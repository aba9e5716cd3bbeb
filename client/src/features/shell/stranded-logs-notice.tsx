import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrandedCount } from '@/data/outbox';
import { useStrings } from '@/i18n/use-strings';
import { Banner } from '@/ui/banner';
import { space } from '@/ui/tokens';
import { strings } from './strings';

const LOG = '/inspection/log';

/** On every screen, since a removed inspector has lost the tab that leads to their logs. */
export function StrandedLogsNotice(): ReactNode {
  const count = useStrandedCount() ?? 0;
  return count > 0 && <Notice count={count} />;
}

function Notice({ count }: { count: number }): ReactNode {
  const t = useStrings(strings);
  if (usePathname() === LOG) return null;
  const show = { label: t('showLog'), href: LOG } as const;
  return (
    <View style={{ padding: space.sm }}>
      <Banner tone="warning" message={t('stranded', { count })} action={show} />
    </View>
  );
}

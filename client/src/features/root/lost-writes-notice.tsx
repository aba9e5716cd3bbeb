import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeviceValue } from '@/data/device-value';
import { lostWriteCount } from '@/data/outbox';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { space } from '@/ui/tokens';

export function LostWritesNotice(): ReactNode {
  const t = useWords('shell');
  const count = useDeviceValue(lostWriteCount);
  if (count === 0) return null;
  const dismiss = { label: t('dismiss'), onPress: () => void lostWriteCount.reset() };
  return (
    <View style={{ padding: space.sm }}>
      <Banner tone="warning" message={t('lost', { count })} action={dismiss} />
    </View>
  );
}

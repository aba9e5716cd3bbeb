import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeviceValue } from '@/data/device-value';
import { lostWriteCount } from '@/data/outbox';
import { useStrings } from '@/i18n/use-strings';
import { Banner } from '@/ui/banner';
import { space } from '@/ui/tokens';
import { strings } from './strings';

export function LostWritesNotice(): ReactNode {
  const t = useStrings(strings);
  const count = useDeviceValue(lostWriteCount);
  if (count === 0) return null;
  const dismiss = { label: t('dismiss'), onPress: () => void lostWriteCount.reset() };
  return (
    <View style={{ padding: space.sm }}>
      <Banner tone="warning" message={t('lost', { count })} action={dismiss} />
    </View>
  );
}

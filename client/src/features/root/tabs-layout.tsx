import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useProfile } from '@/data/session';
import { useDropWithdrawnFiles } from '@/features/area/downloads';
import { useKeepGuidePictures } from '@/features/guides/use-keep-pictures';
import { useIsWide } from '@/ui/use-is-wide';
import { TabBar } from './tab-bar';

/** On the web it is drawn at the bottom but comes first, so that a keyboard need not pass a long list. */
const BAR_POSITION = Platform.OS === 'web' ? 'top' : 'bottom';

export function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  const isMember = Boolean(useProfile()?.memberships.length);
  useKeepGuidePictures();
  useDropWithdrawnFiles();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : BAR_POSITION }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="map" />
      <Tabs.Screen name="guides" />
      <Tabs.Screen name="licenses" />
      <Tabs.Protected guard={isMember}>
        <Tabs.Screen name="inspect" />
      </Tabs.Protected>
      <Tabs.Screen name="account" />
    </Tabs>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useProfile } from '@/data/session';
import { useDropWithdrawnFiles } from '@/features/area/downloads';
import { useKeepGuidePictures } from '@/features/guides/use-keep-pictures';
import { useIsWide } from '@/ui/use-is-wide';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  const isMember = Boolean(useProfile()?.memberships.length);
  useKeepGuidePictures();
  useDropWithdrawnFiles();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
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

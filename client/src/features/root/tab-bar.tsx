import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Fish from 'lucide-react-native/icons/fish';
import MapIcon from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { useTextScale } from '@/platform/text-size';
import { Icon } from '@/ui/icon';
import { HStack } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import { useIsWide } from '@/ui/use-is-wide';

const SIDEBAR_WIDTH = 240;

const TABS = [
  { name: 'index', label: 'explore', icon: Search },
  { name: 'map', label: 'map', icon: MapIcon },
  { name: 'guides', label: 'guides', icon: BookOpen },
  { name: 'licenses', label: 'licenses', icon: Ticket },
  { name: 'inspect', label: 'inspect', icon: ScanLine },
  { name: 'account', label: 'account', icon: CircleUser },
] as const;

/** A bar on a phone and a sidebar in a wide window. A tab is as wide as its name needs. */
export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const t = useWords('shell');
  const styles = useStyles();
  const isWide = useIsWide();
  const sidebarWidth = SIDEBAR_WIDTH * Math.min(useTextScale(), 1.4);

  const tabs = state.routes.map((route, index) => {
    const tab = TABS.find(({ name }) => name === route.name);
    if (!tab) return null;
    const isChosen = index === state.index;
    const color = isChosen ? 'accent' : 'secondaryText';
    const open = (): void => {
      emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isChosen) navigateToTab(route.key);
    };
    return (
      <Tappable
        key={route.key}
        role="tab"
        aria-selected={isChosen}
        onPress={open}
        style={isWide ? [styles.sideTab, isChosen && styles.chosenSideTab] : styles.tab}
      >
        <Icon of={tab.icon} color={color} size={24} strokeWidth={isChosen ? 2.4 : 1.8} />
        <Text
          variant={isWide ? 'body' : 'micro'}
          color={color}
          bold={isWide && isChosen}
          numberOfLines={1}
        >
          {t(`tabs.${tab.label}`)}
        </Text>
      </Tappable>
    );
  });

  return (
    <View
      role="navigation"
      style={[
        isWide ? [styles.sidebar, { width: sidebarWidth, paddingTop: insets.top }] : styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      {isWide && (
        <HStack gap="md" style={styles.brand}>
          <View style={styles.mark}>
            <Icon of={Fish} color="onAccent" />
          </View>
          <Text variant="headline" maxScale={1.4}>
            {t('appName')}
          </Text>
        </HStack>
      )}
      <View role="tablist" style={isWide ? styles.sideTabs : styles.tabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...Platform.select({ web: { order: 1 } }),
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: size.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  sidebar: {
    backgroundColor: colors.surface,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  brand: { padding: space.lg, paddingVertical: space.xl },
  mark: { padding: space.sm, borderRadius: radius.control, backgroundColor: colors.accent },
  sideTabs: { gap: space.xs, paddingHorizontal: space.md },
  sideTab: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  chosenSideTab: { backgroundColor: colors.accentTint },
}));

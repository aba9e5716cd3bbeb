import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from './tokens';
import { useIsWide } from './use-is-wide';

/** A screen's top picture fills a phone's width, and lines up with the text in a wide window. */
export function HeroFrame({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsWide() && styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.lg, borderRadius: radius.group, overflow: 'hidden' },
});

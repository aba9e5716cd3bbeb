import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { useColorScheme } from '@/platform/color-scheme';
import { type Colors, palettes } from './tokens';

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Makes a hook for styles that hold colours. A theme's sheet is built at its first use. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const sheets: Partial<Record<keyof typeof palettes, Styles>> = {};
  const sheetFor = (scheme: keyof typeof palettes): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}

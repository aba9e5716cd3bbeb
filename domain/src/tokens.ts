/** The values of LOOK.md. Screens and pages name these roles and steps, never a raw colour. */

const light = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  /** The ground of a sheet, on which groups and fields must still stand out. */
  sheet: '#F2F2F7',
  fill: '#E4E4EA',
  separator: '#CFCFD6',
  /** The edge of a field or an unchecked control. */
  outline: '#76767F',
  scrim: '#00000066',
  text: '#111114',
  secondaryText: '#48484F',
  accent: '#0A52BF',
  onAccent: '#FFFFFF',
  accentTint: '#E2ECFB',
  valid: '#0A5C2B',
  onValid: '#FFFFFF',
  validTint: '#E3F5E8',
  warning: '#6B4300',
  warningFill: '#FFD566',
  onWarningFill: '#3D2600',
  warningTint: '#FFF1C9',
  danger: '#A3120F',
  onDanger: '#FFFFFF',
  dangerTint: '#FDE9E7',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  sheet: '#0E0E10',
  fill: '#303034',
  separator: '#3C3C41',
  outline: '#85858E',
  scrim: '#000000A6',
  text: '#FFFFFF',
  secondaryText: '#C2C2C9',
  accent: '#7AB5FF',
  onAccent: '#001A3D',
  accentTint: '#14294A',
  valid: '#6FDC94',
  onValid: '#00210D',
  validTint: '#10301C',
  warning: '#FFD566',
  warningFill: '#FFD566',
  onWarningFill: '#3D2600',
  warningTint: '#382B08',
  danger: '#FFA39C',
  onDanger: '#3A0503',
  dangerTint: '#421715',
};

export const palettes = { light, dark };

/** What a badge or a banner says before it is read: the colour of its words and of its ground. */
export const tones = {
  neutral: { color: 'secondaryText', ground: 'fill' },
  info: { color: 'accent', ground: 'accentTint' },
  valid: { color: 'valid', ground: 'validTint' },
  warning: { color: 'warning', ground: 'warningTint' },
  danger: { color: 'danger', ground: 'dangerTint' },
} as const satisfies Record<string, { color: ColorRole; ground: ColorRole }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 10, group: 12, sheet: 20, pill: 999 } as const;

export const size = {
  control: 48,
  mainButton: 56,
  readingWidth: 720,
  pageWidth: 1120,
  /** From this window width the tabs are a sidebar and a detail page has two columns. */
  wideWindow: 900,
} as const;

export const typeScale = {
  largeTitle: { points: 34, leading: 1.2, weight: '700' },
  title: { points: 22, leading: 1.27, weight: '700' },
  headline: { points: 17, leading: 1.3, weight: '600' },
  body: { points: 17, leading: 1.4, weight: '400' },
  secondary: { points: 15, leading: 1.35, weight: '400' },
  caption: { points: 13, leading: 1.35, weight: '400' },
  /** Only under a tab's icon or a calendar's date. */
  micro: { points: 11, leading: 1.3, weight: '500' },
} as const;
export type TextVariant = keyof typeof typeScale;

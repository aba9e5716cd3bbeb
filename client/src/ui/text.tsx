import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { scalable } from '@/platform/text-size';
import { useColors } from './theme';
import { type ColorRole, type TextVariant, typeScale } from './tokens';

/** A large title is large already. Doubled, one word of it would not fit a phone. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  title: 1.75,
  micro: 1.1,
};

function fontOf(variant: TextVariant, maxScale?: number): TextStyle {
  const { points, leading, weight } = typeScale[variant];
  return {
    fontSize: scalable(points, maxScale),
    lineHeight: scalable(Math.round(points * leading), maxScale),
    fontWeight: weight,
  };
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Makes it a heading of this level. The screen's title is 1. */
  heading?: 1 | 2 | 3;
  bold?: boolean;
  centered?: boolean;
  /** Equal-width digits, for prices, card numbers and times. */
  tabular?: boolean;
  /** The most that it grows with the reader's text size, for a place that cannot grow. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text',
  heading,
  bold,
  centered,
  tabular,
  maxScale = MAX_SCALE[variant],
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={maxScale}
      {...rest}
      style={[
        fontOf(variant, maxScale),
        { color: colors[color], maxWidth: '100%' },
        bold && { fontWeight: '600' },
        centered && { textAlign: 'center' },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

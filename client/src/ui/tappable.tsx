import { type Href, Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';

/** What a tap does: go to `href`, as a real link on the web, or call `onPress`. */
export interface Action {
  href?: Href;
  /** Leaves the current screen out of the history. */
  replace?: boolean;
  onPress?: () => void;
}

interface TappableProps extends Action, Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** How it shows a press: by fading, or by a filled ground as rows do. */
  feedback?: 'fade' | 'fill';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const SPACE_BAR_ROLES = new Set<unknown>(['checkbox', 'radio', 'switch', 'tab']);

/** The base of everything that can be tapped. Prefer a button, row or card. */
export function Tappable({ href, replace, style, ...rest }: TappableProps): ReactNode {
  if (!href || rest.disabled) return <Surface role="button" {...rest} look={style} />;
  return (
    <Link href={href} replace={replace} asChild>
      <Surface {...rest} look={style} />
    </Link>
  );
}

// The style is called `look` here because Link would flatten a `style` and lose its pressed state.
function Surface({
  look,
  feedback = 'fade',
  ...rest
}: Omit<TappableProps, keyof Omit<Action, 'onPress'>> & { look: StyleProp<ViewStyle> }): ReactNode {
  const colors = useColors();
  const pressedStyle = feedback === 'fill' ? { backgroundColor: colors.fill } : { opacity: 0.6 };
  // On the web the space bar presses only buttons, unless it is told otherwise.
  const spaceBar = SPACE_BAR_ROLES.has(rest.role) && {
    onKeyDown: (event: { nativeEvent: { key: string }; preventDefault: () => void }) => {
      if (event.nativeEvent.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      rest.onPress?.();
    },
  };
  return (
    <Pressable {...rest} {...spaceBar} style={({ pressed }) => [look, pressed && pressedStyle]} />
  );
}

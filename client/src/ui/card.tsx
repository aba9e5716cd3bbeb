import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type Action, Tappable } from './tappable';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

interface CardProps extends Action {
  /** Runs to the card's edges, above its content. */
  picture?: ReactNode;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ picture, style, children, ...action }: CardProps): ReactNode {
  const styles = useStyles();
  const Frame = action.href || action.onPress ? Tappable : View;
  return (
    <Frame {...action} style={[styles.card, style]}>
      {picture}
      <View style={styles.content}>{children}</View>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.group, overflow: 'hidden' },
  content: { padding: space.lg, gap: space.sm },
}));

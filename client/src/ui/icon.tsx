import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorRole } from './tokens';

interface IconProps {
  of: LucideIcon;
  color?: ColorRole;
  size?: number;
  strokeWidth?: number;
}

/** An ornament that screen readers skip. Whatever holds it carries the words. */
export function Icon({
  of: Shape,
  color = 'secondaryText',
  size = 22,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

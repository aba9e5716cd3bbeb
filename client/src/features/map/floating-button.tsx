import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

interface FloatingButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function FloatingButton(props: FloatingButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <Button variant="plain" {...props} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 6px ${colors.scrim}`,
  },
}));

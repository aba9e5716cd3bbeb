import { type Href, router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { IconButton } from './button';
import { Text } from './text';
import { size, space } from './tokens';

/** Goes back, or to `fallback` when a link opened the app on this screen. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

interface ScreenBarProps {
  title: string | undefined;
  /** False when the title only repeats a large one that has scrolled away. */
  isHeading: boolean;
  onBack: () => void;
  accessory: ReactNode;
}

export function ScreenBar({ title, isHeading, onBack, accessory }: ScreenBarProps): ReactNode {
  const t = useWords('ui');
  return (
    <View style={styles.bar}>
      <IconButton label={t('back')} icon={ChevronLeft} onPress={onBack} />
      <Text
        variant="headline"
        heading={isHeading ? 1 : undefined}
        aria-hidden={!isHeading}
        numberOfLines={1}
        maxScale={1.5}
        centered
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1 },
  accessory: { minWidth: size.control, flexDirection: 'row', justifyContent: 'flex-end' },
});

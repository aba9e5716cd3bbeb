import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { themedStyles } from './theme';

interface PictureProps {
  /** A full address, or a bundled picture. */
  source: string | number | null | undefined;
  /** Empty when the words beside it say the same. */
  alt: string;
  aspectRatio?: number;
  fit?: ImageProps['contentFit'];
  style?: StyleProp<ViewStyle>;
}

/** Holds its place while it loads, and shows a quiet mark if it cannot. */
export function Picture({
  source,
  alt,
  aspectRatio = 3 / 2,
  fit = 'cover',
  style,
}: PictureProps): ReactNode {
  const styles = useStyles();
  const [failedSource, setFailedSource] = useState<PictureProps['source']>();
  const label = alt
    ? ({ role: 'img', accessible: true, 'aria-label': alt } as const)
    : { 'aria-hidden': true };
  return (
    <View
      {...label}
      style={[styles.frame, fit === 'cover' && styles.ground, { aspectRatio }, style]}
    >
      {source && source !== failedSource ? (
        <Image
          source={source}
          alt=""
          accessibilityLabel=""
          contentFit={fit}
          cachePolicy="memory-disk"
          recyclingKey={String(source)}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon of={ImageOff} color="outline" strokeWidth={1.5} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ground: { backgroundColor: colors.fill },
}));

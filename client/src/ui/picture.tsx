import { Image, type ImageProps, type ImageSource } from 'expo-image';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { themedStyles } from './theme';

/** Whether the server can be reached. A picture that failed is tried again when this changes. */
export const PicturesOnline = createContext(true);

/** What to send with the request for a picture at an address. */
export const PictureHeaders = createContext<(address: string) => ImageSource['headers']>(
  () => undefined,
);

interface PictureProps {
  /** A full address, or a bundled picture. */
  source: string | number | null | undefined;
  /** Empty when the words beside it say the same. */
  alt: string;
  aspectRatio?: number;
  fit?: ImageProps['contentFit'];
  style?: StyleProp<ViewStyle>;
}

/** Holds its place while it loads, and shows still water if it cannot. */
export function Picture({
  source,
  alt,
  aspectRatio = 3 / 2,
  fit = 'cover',
  style,
}: PictureProps): ReactNode {
  const styles = useStyles();
  const attempt = `${source} ${use(PicturesOnline)}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const headersOf = use(PictureHeaders);
  // A browser fetches it anew for each new object.
  const request = useMemo(() => {
    const headers = typeof source === 'string' && headersOf(source);
    return headers ? { uri: source, headers } : source;
  }, [source, headersOf]);
  const label = alt
    ? ({ role: 'img', accessible: true, 'aria-label': alt } as const)
    : { 'aria-hidden': true };
  return (
    <View
      {...label}
      style={[styles.frame, fit === 'cover' && styles.ground, { aspectRatio }, style]}
    >
      {source && attempt !== failedAttempt ? (
        <Image
          source={request}
          alt=""
          accessibilityLabel=""
          contentFit={fit}
          cachePolicy="memory-disk"
          recyclingKey={String(source)}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon of={Waves} color="accent" size={32} strokeWidth={1.5} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ground: { backgroundColor: colors.accentTint },
}));

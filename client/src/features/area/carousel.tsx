import type { Area, AreaPhoto } from '@fishing-permits/domain/schemas/area';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { IconButton } from '@/ui/button';
import { HeroFrame } from '@/ui/hero-frame';
import { HStack } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useIsWide } from '@/ui/use-is-wide';
import { usePictureSource } from './kept-pictures';

export function Carousel({ area: { name, photos } }: { area: Area }): ReactNode {
  const t = useWords('area');
  const isWide = useIsWide();
  const scroller = useRef<ScrollViewInstance>(null);
  const [width, setWidth] = useState(0);
  const [scrolledTo, setScrolledTo] = useState(0);
  const total = photos.length;
  const index = Math.min(Math.max(scrolledTo, 0), total - 1);
  const aspectRatio = isWide ? 3 : 3 / 2;
  const step = (by: number): void =>
    scroller.current?.scrollTo({ x: ((index + by + total) % total) * width });

  return (
    <View>
      <HeroFrame>
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
          onScroll={({ nativeEvent }) =>
            setScrolledTo(Math.round(nativeEvent.contentOffset.x / (width || 1)))
          }
          style={{ aspectRatio }}
        >
          {photos.map((photo, at) => (
            <View key={photo.url} style={{ width }}>
              {/* Only the next picture is fetched ahead, to spare a weak connection. */}
              {at <= index + 1 && (
                <Slide
                  photo={photo}
                  alt={t('photo', { name, number: at + 1, total })}
                  aspectRatio={aspectRatio}
                />
              )}
            </View>
          ))}
        </ScrollView>
        {total > 1 && (
          <HStack style={styles.arrows}>
            <IconButton
              label={t('previousPhoto')}
              icon={ChevronLeft}
              floating
              onPress={() => step(-1)}
            />
            <IconButton
              label={t('nextPhoto')}
              icon={ChevronRight}
              floating
              onPress={() => step(1)}
            />
          </HStack>
        )}
      </HeroFrame>
      <HStack justify="space-between" align="flex-start" style={styles.caption}>
        <Text variant="caption" style={styles.credit}>
          {photos[index]?.credit}
        </Text>
        {total > 1 && (
          <Text variant="caption" tabular>
            {t('photoCount', { number: index + 1, total })}
          </Text>
        )}
      </HStack>
    </View>
  );
}

interface SlideProps {
  photo: AreaPhoto;
  alt: string;
  aspectRatio: number;
}

function Slide({ photo, ...picture }: SlideProps): ReactNode {
  return <Picture source={usePictureSource(photo)} {...picture} />;
}

const styles = StyleSheet.create({
  arrows: { position: 'absolute', right: space.md, bottom: space.md },
  caption: { paddingHorizontal: space.lg, paddingTop: space.xs },
  credit: { flex: 1 },
});

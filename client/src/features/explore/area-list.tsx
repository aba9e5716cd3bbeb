import type { ListedArea } from '@fishing-permits/domain/catalogue-list';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { syncNow } from '@/data/sync-status';
import { useTextScale } from '@/platform/text-size';
import { space } from '@/ui/tokens';
import { AreaCard } from './area-card';

const MIN_CARD_WIDTH = 320;
/** Large text widens a card only this much, or one picture would fill a wide window. */
const MAX_CARD_SCALE = 1.4;

interface AreaListProps {
  areas: ListedArea[];
  position: Point | null;
  isSearching: boolean;
  /** When this changes, the list shows the results of another search and scrolls back to its top. */
  question: string;
  header: ReactElement;
  empty: ReactElement;
}

/** Cards in as many columns as fit, of which only those in sight are drawn. */
export function AreaList({
  areas,
  position,
  isSearching,
  question,
  header,
  empty,
}: AreaListProps): ReactNode {
  const list = useRef<FlatList<ListedArea>>(null);
  const [width, setWidth] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const cardWidth = MIN_CARD_WIDTH * Math.min(useTextScale(), MAX_CARD_SCALE);
  const columnCount = Math.max(1, Math.floor(width / cardWidth));
  const compact = isSearching && columnCount === 1;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  function refresh(): void {
    setIsRefreshing(true);
    void syncNow().finally(() => setIsRefreshing(false));
  }

  return (
    <View
      style={styles.frame}
      // A screen that another one covers measures as zero on the web.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <FlatList
        // A list cannot change its number of columns.
        key={columnCount}
        ref={list}
        data={areas}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        initialNumToRender={4}
        windowSize={5}
        renderItem={({ item }) => (
          <View style={{ width: `${100 / columnCount}%` }}>
            <AreaCard area={item} position={position} compact={compact} />
          </View>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Each card brings half a gap of its own.
  content: { paddingHorizontal: space.lg - space.md / 2, paddingBottom: space.xl },
  header: { paddingHorizontal: space.md / 2 },
});

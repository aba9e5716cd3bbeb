import { boundsOf, cornersOf, SWEDEN } from '@fishing-permits/domain/geo';
import type { Boundary } from '@fishing-permits/domain/schemas/boundary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView } from '@/features/map/map-view';
import type { MapViewProps } from '@/features/map/map-view.types';
import { radius } from '@/ui/tokens';

/** Opens on the boundaries in `around`, or on all of Sweden when there are none. */
export function EditorMap({
  around,
  ...map
}: Omit<MapViewProps, 'bounds'> & { around: Boundary[] }): ReactNode {
  return (
    <View style={styles.frame}>
      <MapView {...map} bounds={around.length > 0 ? boundsOf(around.flatMap(cornersOf)) : SWEDEN} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 400, overflow: 'hidden', borderRadius: radius.group },
});

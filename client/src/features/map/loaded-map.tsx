import type { FeatureCollection } from 'geojson';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Canvas } from '@/platform/map/canvas';
import type { CanvasCamera, CanvasMarker, Region } from '@/platform/map/canvas.types';
import { BUNDLED_STYLES, shapeLayers } from '@/platform/map/styles';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { themedStyles, useScheme } from '@/ui/theme';
import { palettes, radius, space } from '@/ui/tokens';
import { type Cluster, clusterPins } from './cluster-pins';
import type { MapPin, MapViewProps } from './map-view.types';
import { ClusterMarker, LocationDot, PinMarker } from './markers';
import { useTiles } from './use-tiles';

const BUNDLED_CREDIT = '© OpenStreetMap contributors · Natural Earth';
const SHAPE_LAYERS = {
  light: shapeLayers(palettes.light.accent, palettes.light.outline),
  dark: shapeLayers(palettes.dark.accent, palettes.dark.outline),
};
const NONE: never[] = [];

export function LoadedMap({
  ref,
  label,
  bounds,
  pins = NONE,
  clustered = false,
  selectedPinId,
  shapes = NONE,
  position,
  embedded = false,
  controls,
  onPress,
  onPinPress,
  onRegionChange,
}: MapViewProps): ReactNode {
  const t = useWords('map');
  const styles = useStyles();
  const scheme = useScheme();
  const camera = useRef<CanvasCamera>(null);
  const [region, setRegion] = useState<Region>();
  const tiles = useTiles(region);
  useImperativeHandle(ref, () => ({
    fit: (next) => camera.current?.fit(next),
    moveTo: (center, zoom) => camera.current?.moveTo(center, zoom),
  }));

  const fitted = useRef(String(bounds));
  useEffect(() => {
    if (fitted.current !== String(bounds)) camera.current?.fit(bounds);
    fitted.current = String(bounds);
  }, [bounds]);

  const features = useMemo(
    (): FeatureCollection => ({
      type: 'FeatureCollection',
      features: shapes.map(({ geometry, muted = false }) => ({
        type: 'Feature',
        geometry,
        properties: { muted },
      })),
    }),
    [shapes],
  );
  const shownIn = useMemo(() => (clustered ? clusterPins(pins) : () => pins), [clustered, pins]);

  const markerOf = (item: MapPin | Cluster): CanvasMarker =>
    'count' in item
      ? {
          id: item.id,
          at: item.at,
          label: t('cluster', { total: item.count }),
          view: <ClusterMarker count={item.count} />,
          onPress: () => camera.current?.moveTo(item.at, item.opensAt + 0.4),
        }
      : {
          id: item.id,
          at: item,
          label: item.label,
          view: <PinMarker pin={item} isSelected={item.id === selectedPinId} isNamed={clustered} />,
          onPress: onPinPress && (() => onPinPress(item.id)),
        };
  const markers = [
    ...(region ? shownIn(region).map(markerOf) : []),
    ...(position ? [{ id: 'you', at: position, label: t('you'), view: <LocationDot /> }] : []),
  ];
  const zoomBy = (steps: number): void =>
    region && camera.current?.moveTo(region.center, region.zoom + steps);

  return (
    <>
      <Canvas
        ref={camera}
        label={label}
        mapStyle={tiles?.styleUrl ?? BUNDLED_STYLES[scheme]}
        initialBounds={bounds}
        shapes={features}
        // Tiles keep their own colours, which are light, in both themes.
        shapeLayers={SHAPE_LAYERS[tiles ? 'light' : scheme]}
        markers={markers}
        embedded={embedded}
        onPress={onPress}
        onRegionChange={(next) => {
          setRegion(next);
          onRegionChange?.(next);
        }}
      />
      <View style={styles.controls}>
        <IconButton floating icon={Plus} label={t('zoomIn')} onPress={() => zoomBy(1)} />
        <IconButton floating icon={Minus} label={t('zoomOut')} onPress={() => zoomBy(-1)} />
        {controls}
      </View>
      <View style={styles.credit}>
        <Text variant="micro" color="secondaryText">
          {tiles?.credit || BUNDLED_CREDIT}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: {
    position: 'absolute',
    right: space.md,
    bottom: space.xxl,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radius.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));

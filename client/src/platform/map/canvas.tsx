import { toPoint } from '@fishing-permits/domain/geo';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  type MapRef,
  Marker,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { type CanvasProps, FIT_PADDING, MOVE_MS, SHAPES_SOURCE, ZOOM } from './canvas.types';

export function Canvas({
  ref,
  label,
  mapStyle,
  initialBounds,
  shapes,
  shapeLayers,
  markers,
  embedded,
  onPress,
  onRegionChange,
}: CanvasProps): ReactNode {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  useImperativeHandle(ref, () => ({
    fit: (bounds) => camera.current?.fitBounds(bounds, { padding: FIT_PADDING, duration: MOVE_MS }),
    moveTo: ({ lat, lon }, zoom) =>
      camera.current?.easeTo({ center: [lon, lat], zoom, duration: MOVE_MS }),
  }));
  const report = ({ bounds, center, zoom }: ViewState): void =>
    onRegionChange({ bounds, center: toPoint(center), zoom });

  return (
    <NativeMap
      ref={map}
      aria-label={label}
      mapStyle={mapStyle}
      // A surface ignores rounded corners, and lags behind a page that scrolls.
      androidView={embedded ? 'texture' : 'surface'}
      dragPan={!embedded}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.lngLat))}
      onDidFinishLoadingStyle={() => void map.current?.getViewState().then(report)}
      onRegionDidChange={({ nativeEvent }) => report(nativeEvent)}
    >
      <Camera
        ref={camera}
        initialViewState={{ bounds: initialBounds, padding: FIT_PADDING }}
        minZoom={ZOOM.least}
        maxZoom={ZOOM.most}
      />
      <GeoJSONSource id={SHAPES_SOURCE} data={shapes}>
        {shapeLayers.map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={[marker.at.lon, marker.at.lat]}
          onPress={(event) => {
            // It would otherwise bubble up, and count as a tap on the map too.
            event.stopPropagation();
            marker.onPress?.();
          }}
        >
          <View
            accessible
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.label}
            onAccessibilityTap={marker.onPress}
          >
            {marker.view}
          </View>
        </Marker>
      ))}
    </NativeMap>
  );
}

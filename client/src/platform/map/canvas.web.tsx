import { type GeoJSONSource, type LngLat, Map as WebMap, Marker, setWorkerUrl } from 'maplibre-gl';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import {
  type CanvasMarker,
  type CanvasProps,
  FIT_PADDING,
  MOVE_MS,
  SHAPES_SOURCE,
  ZOOM,
} from './canvas.types';

// Metro cannot bundle the worker, so the build copies it here.
setWorkerUrl('/maplibre-gl-worker.mjs');

/** The little that is needed of MapLibre's style sheet, which Metro would load with the first page. */
const CSS = `
  .maplibregl-map { position: absolute; inset: 0; overflow: hidden; isolation: isolate; }
  .maplibregl-marker:has(> [role=img]) { z-index: 1; pointer-events: none; }
  .maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; }
  .maplibregl-canvas-container { cursor: grab; touch-action: none; user-select: none; }
  .maplibregl-canvas-container.maplibregl-cooperative-gestures { touch-action: pan-x pan-y; }
  .maplibregl-cooperative-gesture-screen { display: none; }`;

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
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap>();
  // A screen that is hidden loses its effects, and so its map. The next one opens where it left off.
  const lastView = useRef<{ center: LngLat; zoom: number }>(null);
  useImperativeHandle(ref, () => ({
    fit: (bounds) => map?.fitBounds(bounds, { padding: FIT_PADDING, duration: MOVE_MS }),
    moveTo: (center, zoom) => map?.easeTo({ center, zoom, duration: MOVE_MS }),
  }));

  const report = useEffectEvent((moved: WebMap) => {
    const box = moved.getBounds();
    const { lat, lng } = moved.getCenter();
    onRegionChange({
      bounds: [box.getWest(), box.getSouth(), box.getEast(), box.getNorth()],
      center: { lat, lon: lng },
      zoom: moved.getZoom(),
    });
  });
  const press = useEffectEvent((lat: number, lon: number) => onPress?.({ lat, lon }));
  const addShapes = useEffectEvent((styled: WebMap) => {
    styled.addSource(SHAPES_SOURCE, { type: 'geojson', data: shapes });
    for (const layer of shapeLayers) styled.addLayer(layer);
  });
  const open = useEffectEvent(
    (element: HTMLElement) =>
      new WebMap({
        container: element,
        ...(lastView.current ?? { bounds: initialBounds }),
        fitBoundsOptions: { padding: FIT_PADDING },
        minZoom: ZOOM.least,
        maxZoom: ZOOM.most,
        cooperativeGestures: embedded,
        dragRotate: false,
        touchPitch: false,
        renderWorldCopies: false,
        attributionControl: false,
        locale: { 'Map.Title': label },
      }),
  );

  useEffect(() => {
    if (!container.current) return undefined;
    const opened = open(container.current);
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();
    opened.on('style.load', () => addShapes(opened));
    opened.on('moveend', () => report(opened));
    opened.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === opened.getCanvas()) press(lngLat.lat, lngLat.lng);
    });
    report(opened);
    setMap(opened);
    return () => {
      lastView.current = { center: opened.getCenter(), zoom: opened.getZoom() };
      setMap(undefined);
      opened.remove();
    };
  }, []);

  useEffect(() => {
    map?.setStyle(mapStyle, { diff: false });
  }, [map, mapStyle, shapeLayers]);

  useEffect(() => {
    void map?.getSource<GeoJSONSource>(SHAPES_SOURCE)?.setData(shapes);
  }, [map, shapes]);

  return (
    <>
      <style>{CSS}</style>
      <div ref={container} />
      {map && markers.map((marker) => <WebMarker key={marker.id} map={map} {...marker} />)}
    </>
  );
}

function WebMarker({
  map,
  at: { lat, lon },
  label,
  view,
  onPress,
}: CanvasMarker & { map: WebMap }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, lat, lon]);

  return createPortal(
    onPress ? (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => pressed && { opacity: 0.6 }}
      >
        {view}
      </Pressable>
    ) : (
      <View role="img" aria-label={label}>
        {view}
      </View>
    ),
    element,
  );
}

/** A stand-in for MapLibre's native views, typed against the real ones. Its camera moves at once. */
import type * as MapLibre from '@maplibre/maplibre-react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { type NativeSyntheticEvent, View } from 'react-native';

type Bounds = MapLibre.LngLatBounds;

/** How many degrees of longitude a phone's screen spans at zoom 0. */
const SCREEN_DEGREES = 275;
const event = <Data,>(nativeEvent: Data) => ({ nativeEvent }) as NativeSyntheticEvent<Data>;

let mapProps: MapLibre.MapProps | undefined;

export const fakeMap = {
  view: {
    bounds: [0, 0, 0, 0],
    center: [0, 0],
    zoom: 0,
    bearing: 0,
    pitch: 0,
  } as MapLibre.ViewState,
  style: undefined as MapLibre.MapProps['mapStyle'] | undefined,
  shapes: undefined as MapLibre.GeoJSONSourceProps['data'] | undefined,
  show(bounds: Bounds) {
    const [west, south, east, north] = bounds;
    const zoom = Math.log2(SCREEN_DEGREES / (east - west));
    fakeMap.view = {
      ...fakeMap.view,
      bounds,
      zoom,
      center: [(west + east) / 2, (south + north) / 2],
    };
    mapProps?.onRegionDidChange?.(
      event({ ...fakeMap.view, animated: false, userInteraction: true }),
    );
  },
  press(lat: number, lon: number) {
    mapProps?.onPress?.(event<MapLibre.PressEvent>({ lngLat: [lon, lat], point: [0, 0] }));
  },
};

export function Map(props: MapLibre.MapProps) {
  useImperativeHandle(
    props.ref,
    () => ({ getViewState: async () => fakeMap.view }) as MapLibre.MapRef,
  );
  useEffect(() => {
    mapProps = props;
    fakeMap.style = props.mapStyle;
    return () => (mapProps = undefined);
  });
  useEffect(() => mapProps?.onDidFinishLoadingStyle?.(event(null)), [props.mapStyle]);
  return <View aria-label={props['aria-label']}>{props.children}</View>;
}

export function Camera({ ref, initialViewState }: MapLibre.CameraProps) {
  const moves: Partial<MapLibre.CameraRef> = {
    fitBounds: (bounds) => fakeMap.show(bounds),
    easeTo({ center: [lon, lat], zoom = fakeMap.view.zoom }) {
      const half = SCREEN_DEGREES / 2 ** zoom / 2;
      fakeMap.show([lon - half, lat - half, lon + half, lat + half]);
    },
  };
  useImperativeHandle(ref, () => moves as MapLibre.CameraRef);
  const [opening] = useState(initialViewState as { bounds: Bounds });
  useEffect(() => fakeMap.show(opening.bounds), [opening]);
  return null;
}

export function GeoJSONSource({ data }: MapLibre.GeoJSONSourceProps) {
  useEffect(() => void (fakeMap.shapes = data), [data]);
  return null;
}

export const Layer = (_props: MapLibre.LayerProps) => null;

export function Marker({ id = '', lngLat, onPress, children }: MapLibre.MarkerProps) {
  function press() {
    let bubbles = true;
    const stopPropagation = () => void (bubbles = false);
    onPress?.({ ...event({ id, lngLat, point: [0, 0] as MapLibre.PixelPoint }), stopPropagation });
    if (bubbles) fakeMap.press(lngLat[1], lngLat[0]);
  }
  return <View {...{ onPress: press }}>{children}</View>;
}

import type { Bounds } from '@fishing-permits/domain/geo';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { ReactElement, Ref } from 'react';

export const ZOOM = { least: 2.5, most: 17 };
export const FIT_PADDING = { top: 40, right: 40, bottom: 40, left: 40 };
export const MOVE_MS = 450;
export const SHAPES_SOURCE = 'shapes';

/** What the map is showing. */
export interface Region {
  bounds: Bounds;
  center: Point;
  zoom: number;
}

/**
 * A marker is an ordinary view on the map, so its text needs no map fonts and screen readers can
 * reach it.
 */
export interface CanvasMarker {
  id: string;
  at: Point;
  label: string;
  view: ReactElement;
  onPress?: () => void;
}

export interface CanvasCamera {
  fit: (bounds: Bounds) => void;
  moveTo: (center: Point, zoom: number) => void;
}

export interface CanvasProps {
  ref: Ref<CanvasCamera>;
  label: string;
  /** A style, or its address. */
  mapStyle: StyleSpecification | string;
  initialBounds: Bounds;
  /** Drawn over the style by `shapeLayers`, whose source is `SHAPES_SOURCE`. */
  shapes: FeatureCollection;
  shapeLayers: LayerSpecification[];
  markers: CanvasMarker[];
  /** Leaves one finger and the wheel to the page around it. */
  embedded: boolean;
  onPress?: (point: Point) => void;
  /** Once it has opened, and whenever it comes to rest. */
  onRegionChange: (region: Region) => void;
}

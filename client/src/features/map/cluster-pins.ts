import { toPoint } from '@fishing-permits/domain/geo';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import Supercluster from 'supercluster';
import type { Region } from '@/platform/map/canvas.types';
import type { MapPin } from './map-view.types';

export interface Cluster {
  id: string;
  at: Point;
  count: number;
  /** The zoom at which the cluster splits up. */
  opensAt: number;
}

/** Wide enough to keep names apart, which also holds a phone's screen to a few dozen markers. */
const RADIUS_POINTS = 62;
/**
 * Markers are also made this far outside the region, as a share of its size, so that they are ready
 * when the map is dragged.
 */
const MARGIN = 0.25;

/** Indexes the pins once, and gives a function for what a region shows. */
export function clusterPins(pins: readonly MapPin[]): (region: Region) => (MapPin | Cluster)[] {
  const index = new Supercluster<{ pin: MapPin }, Record<never, never>>({
    radius: RADIUS_POINTS,
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );
  return ({ bounds: [west, south, east, north], zoom }) => {
    const [across, up] = [(east - west) * MARGIN, (north - south) * MARGIN];
    return index
      .getClusters([west - across, south - up, east + across, north + up], Math.floor(zoom + 0.25))
      .map(({ properties, geometry }) =>
        'pin' in properties
          ? properties.pin
          : {
              id: `cluster-${properties.cluster_id}`,
              at: toPoint(geometry.coordinates),
              count: properties.point_count,
              opensAt: index.getClusterExpansionZoom(properties.cluster_id),
            },
      );
  };
}

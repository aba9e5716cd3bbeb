import { distanceMeters } from '@fishing-permits/domain/geo';
import type { Area, AreaSummary } from '@fishing-permits/domain/schemas/area';
import { useMemo } from 'react';
import type { Region } from '@/platform/map/canvas.types';
import { useWholeAreas } from './use-whole-areas';
import { AREA_REACH_METERS, areasAround } from './whereabouts';

/** Farther out, most outlines are smaller than their pins. */
const LEAST_ZOOM = 6;
const MOST_OUTLINES = 400;

/** The areas to draw around a region. The pins in it are not enough: a large lake's may be far out of view. */
export function useOutlinedAreas(
  areas: readonly AreaSummary[],
  region: Region | undefined,
): Area[] | undefined {
  const around = useMemo(() => {
    if (!region || region.zoom < LEAST_ZOOM) return [];
    const [west, south] = region.bounds;
    const reach = distanceMeters(region.center, { lat: south, lon: west }) + AREA_REACH_METERS;
    return areasAround(areas, region.center, reach).slice(0, MOST_OUTLINES);
  }, [areas, region]);
  return useWholeAreas(around)?.areas;
}

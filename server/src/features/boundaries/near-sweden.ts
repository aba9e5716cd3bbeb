import { type Bounds, isInBounds, SWEDEN, toPoint } from '@fishing-permits/domain/geo';
import type { Position } from 'geojson';

const MARGIN_DEGREES = 0.5;
const NEAR_SWEDEN: Bounds = [
  SWEDEN[0] - MARGIN_DEGREES,
  SWEDEN[1] - MARGIN_DEGREES,
  SWEDEN[2] + MARGIN_DEGREES,
  SWEDEN[3] + MARGIN_DEGREES,
];

export function isNearSweden(position: Position): boolean {
  return isInBounds(NEAR_SWEDEN, toPoint(position));
}

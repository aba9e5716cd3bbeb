import type { Point } from '@fishing-permits/domain/schemas/fields';
import { type ReactNode, useEffect } from 'react';
import { useLocation } from '@/platform/location';
import { LocationNotice } from './location-notice';

/**
 * Looks for the position for as long as it is shown. Explore takes one and lets the GPS rest, which
 * also keeps the list still under a finger in a moving car.
 */
export function LocateOnce({ onFound }: { onFound: (position: Point) => void }): ReactNode {
  const { status, position } = useLocation();
  useEffect(() => {
    if (position) onFound(position);
  }, [position, onFound]);
  return <LocationNotice status={status} />;
}

import { isInBounds, SWEDEN } from '@fishing-permits/domain/geo';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { askForLocation } from '@/platform/location';
import type { CanvasCamera } from '@/platform/map/canvas.types';

/** The map opens on the user's district, and zooms to the water itself when they ask. */
const ZOOM = { opening: 7.5, asked: 10.5 };

interface GoToUser {
  hasAsked: boolean;
  goToUser: () => void;
}

/** Moves the camera to the user once at first, and once for each `goToUser`. It never follows. */
export function useGoToUser(
  camera: RefObject<CanvasCamera | null>,
  position: Point | null,
  isMapOpen: boolean,
): GoToUser {
  const [timesAsked, setTimesAsked] = useState(0);
  const answered = useRef(-1);

  useEffect(() => {
    if (!position || !isMapOpen || answered.current === timesAsked) return;
    answered.current = timesAsked;
    if (timesAsked > 0) camera.current?.moveTo(position, ZOOM.asked);
    // A visitor who is outside Sweden is planning a trip, and wants to see the whole country.
    else if (isInBounds(SWEDEN, position)) camera.current?.moveTo(position, ZOOM.opening);
  }, [camera, position, isMapOpen, timesAsked]);

  return {
    hasAsked: timesAsked > 0,
    goToUser() {
      setTimesAsked(timesAsked + 1);
      if (!position) askForLocation();
    },
  };
}

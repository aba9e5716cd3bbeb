import type { Point } from '@fishing-permits/domain/schemas/fields';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useState } from 'react';

interface Nearest {
  isOn: boolean;
  toggle: () => void;
  position: Point | null;
  isLocating: boolean;
  hasFailed: boolean;
}

/** The position is taken once, so that the list keeps still under a finger in a moving car. */
export function useNearest(): Nearest {
  const [state, setState] = useState<Point | 'off' | 'locating' | 'failed'>('off');
  const isOn = state !== 'off' && state !== 'failed';

  async function locate(): Promise<void> {
    setState('locating');
    const outcome = await requestForegroundPermissionsAsync()
      .then(() => getCurrentPositionAsync())
      .then(
        ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude }),
        () => 'failed' as const,
      );
    setState((current) => (current === 'locating' ? outcome : current));
  }

  return {
    isOn,
    toggle: () => (isOn ? setState('off') : void locate()),
    position: typeof state === 'object' ? state : null,
    isLocating: state === 'locating',
    hasFailed: state === 'failed',
  };
}

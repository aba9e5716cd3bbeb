/** A stand-in for expo-location, typed against the real module. */
import type * as Location from 'expo-location';

type Permission = 'undetermined' | 'granted' | 'denied';
const watchers = new Map<Location.LocationCallback, Location.LocationErrorCallback | undefined>();

export const gps = {
  permission: 'undetermined' as Permission,
  /** What the user says if the system asks. */
  answer: 'granted' as Permission,
  timesAsked: 0,
  position: null as { lat: number; lon: number; accuracy?: number } | null,
  reset() {
    Object.assign(gps, {
      permission: 'undetermined',
      answer: 'granted',
      timesAsked: 0,
      position: null,
    });
  },
  moveTo(position: { lat: number; lon: number; accuracy?: number }) {
    gps.position = position;
    [...watchers.keys()].forEach(report);
  },
  switchOff() {
    for (const onError of watchers.values()) onError?.('Location services are disabled');
  },
};

function report(watcher: Location.LocationCallback) {
  if (!gps.position) return;
  const { lat, lon, accuracy = 8 } = gps.position;
  const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  watcher({
    coords: { latitude: lat, longitude: lon, accuracy, ...unknown },
    timestamp: Date.now(),
  });
}

async function getForegroundPermissionsAsync(): Promise<Location.LocationPermissionResponse> {
  const status = gps.permission as Location.PermissionStatus;
  return { status, granted: gps.permission === 'granted', canAskAgain: true, expires: 'never' };
}

export const location = {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync() {
    if (gps.permission === 'undetermined') {
      gps.timesAsked += 1;
      gps.permission = gps.answer;
    }
    return getForegroundPermissionsAsync();
  },
  async watchPositionAsync(_options, watcher, onError) {
    watchers.set(watcher, onError);
    report(watcher);
    return { remove: () => void watchers.delete(watcher) };
  },
} satisfies Partial<typeof Location>;

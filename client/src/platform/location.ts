import type { Point } from '@fishing-permits/domain/schemas/fields';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  type LocationObjectCoords,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  catchError,
  EMPTY,
  from,
  map,
  merge,
  Observable,
  of,
  startWith,
  Subject,
  switchMap,
  takeUntil,
  timer,
  share,
} from 'rxjs';
import { isInForeground$ } from './network';

export interface Fix {
  /** `unavailable`: allowed, but switched off or without a signal. It keeps trying. */
  status: 'unasked' | 'denied' | 'locating' | 'unavailable' | 'found';
  position: Point | null;
  accuracyMeters: number | null;
}

const PATIENCE_MS = 20_000;
const answered$ = new Subject<void>();

function without(status: Fix['status']): Fix {
  return { status, position: null, accuracyMeters: null };
}

function found({ latitude, longitude, accuracy }: LocationObjectCoords): Fix {
  return { status: 'found', position: { lat: latitude, lon: longitude }, accuracyMeters: accuracy };
}

const positions$ = new Observable<Fix>((subscriber) => {
  const fail = (): void => subscriber.next(without('unavailable'));
  watchPositionAsync(
    // High accuracy means GPS, which works without coverage.
    { accuracy: Accuracy.High, distanceInterval: 10, mayShowUserSettingsDialog: false },
    ({ coords }) => subscriber.next(found(coords)),
    // Android rejects when it cannot start. iOS resolves, and reports here.
    fail,
  ).then((watch) => subscriber.add(() => watch.remove()), fail);
}).pipe(share());

function fixesWith(permission: PermissionStatus): Observable<Fix> {
  if (permission === PermissionStatus.UNDETERMINED) return of(without('unasked'));
  if (permission === PermissionStatus.DENIED) return of(without('denied'));
  const silence$ = timer(PATIENCE_MS).pipe(
    map(() => without('unavailable')),
    takeUntil(positions$),
  );
  return merge(of(without('locating')), silence$, positions$);
}

/** The permission is read again on coming into view, since it may have changed in Settings. */
const fixes$ = merge(isInForeground$, answered$.pipe(map(() => true))).pipe(
  startWith(true),
  switchMap((isInView) =>
    isInView
      ? from(getForegroundPermissionsAsync()).pipe(
          switchMap(({ status }) => fixesWith(status)),
          catchError(() => of(without('unavailable'))),
        )
      : EMPTY,
  ),
);

/** Shows the system's question if it is still open. Call it only when the user asks for location. */
export function askForLocation(): void {
  const reread = (): void => answered$.next();
  requestForegroundPermissionsAsync().then(reread, reread);
}

/** Follows the device while the screen is showing, if the user has allowed it. It never prompts. */
export function useLocation(): Fix {
  const isFocused = useIsFocused();
  const [fix, setFix] = useState(without('unasked'));
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = fixes$.subscribe(setFix);
    return () => subscription.unsubscribe();
  }, [isFocused]);
  return fix;
}

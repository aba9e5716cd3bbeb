import {
  combineLatest,
  distinctUntilChanged,
  EMPTY,
  filter,
  interval,
  merge,
  startWith,
  type Subscription,
  switchMap,
  tap,
} from 'rxjs';
import { hasNetwork$, isInForeground$ } from '@/platform/network';
import { isOnline$ } from '../http/transport';
import { syncNow } from './sync';
import { syncRequests$ } from './sync-requests';

const ONLINE_INTERVAL_MS = 60_000;
/** Coverage can return without the system saying so. */
const OFFLINE_INTERVAL_MS = 10_000;

/** Syncs at once, and then on request, on reconnecting, on coming into view and by a timer. */
export function keepSynced(): Subscription {
  const reconnected$ = hasNetwork$.pipe(
    tap((hasNetwork) => hasNetwork || isOnline$.next(false)),
    filter(Boolean),
  );
  const ticks$ = combineLatest([
    isInForeground$.pipe(startWith(true)),
    isOnline$.pipe(distinctUntilChanged()),
  ]).pipe(
    switchMap(([isInView, isOnline]) =>
      isInView ? interval(isOnline ? ONLINE_INTERVAL_MS : OFFLINE_INTERVAL_MS) : EMPTY,
    ),
  );
  return merge(syncRequests$, reconnected$, isInForeground$.pipe(filter(Boolean)), ticks$)
    .pipe(startWith(null))
    .subscribe(() => void syncNow());
}

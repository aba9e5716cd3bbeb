import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { distinctUntilChanged, map, Observable } from 'rxjs';

/** Emits when the system gains, changes or loses a network. Requests may not arrive even with one. */
export const hasNetwork$ = new Observable<NetworkState>((subscriber) => {
  const listener = addNetworkStateListener((state) => subscriber.next(state));
  return () => listener.remove();
}).pipe(
  // Android repeats itself whenever the signal's strength changes.
  distinctUntilChanged(
    (a, b) =>
      a.type === b.type &&
      a.isConnected === b.isConnected &&
      a.isInternetReachable === b.isInternetReachable,
  ),
  map(({ isConnected }) => isConnected !== false),
);

/** Emits when the app or tab comes into view or leaves it. */
export const isInForeground$ = new Observable<boolean>((subscriber) => {
  const listener = AppState.addEventListener('change', (state) =>
    subscriber.next(state === 'active'),
  );
  return () => listener.remove();
});

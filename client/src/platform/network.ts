import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { Observable } from 'rxjs';

/** Emits when the system gains or loses a network. Having one does not mean that requests arrive. */
export const hasNetwork$ = new Observable<boolean>((subscriber) => {
  const listener = addNetworkStateListener(({ isConnected }) =>
    subscriber.next(isConnected !== false),
  );
  return () => listener.remove();
});

/** Emits when the app or tab comes into view or leaves it. */
export const isInForeground$ = new Observable<boolean>((subscriber) => {
  const listener = AppState.addEventListener('change', (state) =>
    subscriber.next(state === 'active'),
  );
  return () => listener.remove();
});

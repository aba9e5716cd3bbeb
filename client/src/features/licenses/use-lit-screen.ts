import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { lightScreen } from '@/platform/screen-light';

/** One change at a time, or full brightness could be remembered as the level to go back to. */
let changes: Promise<unknown> = Promise.resolve();

function onAppStateChange(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

function isInFront(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Awake and bright for a scanner, while this screen is in view. A device may refuse, as when saving power. */
export function useLitScreen(isWanted: boolean): void {
  const isFocused = useIsFocused();
  const isLit = useSyncExternalStore(onAppStateChange, isInFront) && isFocused && isWanted;
  useEffect(() => {
    if (!isLit) return undefined;
    const lit = changes.then(lightScreen).catch(() => null);
    changes = lit;
    return () => {
      changes = lit.then((restore) => restore?.()).catch(() => null);
    };
  }, [isLit]);
}

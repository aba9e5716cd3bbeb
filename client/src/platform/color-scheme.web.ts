/**
 * React Native for Web reads its media query at every render. Chromium sends no event for a change
 * that has been read already, so a render at the wrong moment would leave the page in the old theme.
 */
import { useSyncExternalStore } from 'react';

const query = matchMedia('(prefers-color-scheme: dark)');
const listeners = new Set<() => void>();
let isDark = query.matches;

query.addEventListener('change', ({ matches }) => {
  isDark = matches;
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useColorScheme(): 'light' | 'dark' {
  return useSyncExternalStore(subscribe, () => (isDark ? 'dark' : 'light'));
}

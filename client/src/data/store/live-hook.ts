import { useSyncExternalStore } from 'react';
import type { Observable, Subscription } from 'rxjs';

interface Live<Value> {
  subscribe: (onChange: () => void) => () => void;
  read: () => Value | undefined;
}

/**
 * Makes a hook that follows a query of the store, and gives `undefined` until its first answer.
 * Components that pass the same arguments share one query. A failed read is thrown as they render.
 */
export function liveHook<Args extends (string | null)[], Value>(
  query: (...args: Args) => Observable<Value>,
): (...args: Args) => Value | undefined {
  const lives = new Map<string, Live<Value>>();

  function createLive(key: string, args: Args): Live<Value> {
    const listeners = new Set<() => void>();
    let subscription: Subscription | undefined;
    let latest: { value?: Value; error?: unknown } = {};
    const publish = (outcome: typeof latest): void => {
      latest = outcome;
      for (const listener of listeners) listener();
    };

    const live: Live<Value> = {
      subscribe(listener) {
        listeners.add(listener);
        lives.set(key, live);
        subscription ??= query(...args).subscribe({
          next: (value) => publish({ value }),
          error: (error: unknown) => publish({ error }),
        });
        return () => {
          listeners.delete(listener);
          if (listeners.size > 0) return;
          subscription?.unsubscribe();
          subscription = undefined;
          lives.delete(key);
        };
      },
      read() {
        if (latest.error) throw latest.error;
        return latest.value;
      },
    };
    lives.set(key, live);
    return live;
  }

  return function useLive(...args) {
    const key = JSON.stringify(args);
    const { subscribe, read } = lives.get(key) ?? createLive(key, args);
    return useSyncExternalStore(subscribe, read);
  };
}

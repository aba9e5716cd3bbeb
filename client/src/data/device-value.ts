/** Small values that belong to this device. All are in memory before the first screen renders. */
import { documentVersion } from '@fishing-permits/domain/documents';
import { useSyncExternalStore } from 'react';
import {
  BehaviorSubject,
  defer,
  distinctUntilChanged,
  ignoreElements,
  map,
  merge,
  type Observable,
  switchMap,
  tap,
} from 'rxjs';
import { exclusively } from '@/platform/storage';
import { state } from './store/collections';
import { deviceValues } from './store/tables';

export interface DeviceValue<Value> {
  /** From memory. It can be a moment behind another tab. */
  current: () => Value;
  value$: Observable<Value>;
  /** From the store itself. */
  read: () => Promise<Value>;
  set: (value: Value) => Promise<void>;
  update: (change: (value: Value) => Value) => Promise<void>;
  reset: () => Promise<void>;
}

const loaded$ = new BehaviorSubject<ReadonlyMap<string, unknown>>(new Map());

function remember(key: string, value: unknown): void {
  loaded$.next(new Map(loaded$.value).set(key, value));
}

/** Emits once the values are in memory, and follows other tabs' writes while it is subscribed to. */
export const deviceValuesLoaded$: Observable<unknown> = merge(
  state.opened$.pipe(
    switchMap((collection) => collection.$),
    tap(({ documentId, documentData, operation }) =>
      remember(documentId, operation === 'DELETE' ? undefined : documentData.value),
    ),
    ignoreElements(),
  ),
  defer(async () => {
    const rows = await deviceValues.find();
    loaded$.next(new Map(rows.map(({ id, value }) => [id, value])));
  }),
);

/** Declare each value once, at the top of a module. It must survive `JSON.stringify`. */
export function deviceValue<Value>(key: string, fallback: Value): DeviceValue<Value> {
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- only this declaration writes the key
  const orFallback = (stored: unknown): Value => (stored ?? fallback) as Value;
  const current = (): Value => orFallback(loaded$.value.get(key));
  const read = async (): Promise<Value> => orFallback((await deviceValues.get(key))?.value);

  const update = (change: (value: Value) => Value): Promise<void> =>
    exclusively(`value ${key}`, async () => {
      const value = change(await read());
      await deviceValues.put([{ id: key, version: documentVersion(), value }]);
      remember(key, value);
    });

  return {
    current,
    value$: loaded$.pipe(map(current), distinctUntilChanged()),
    read,
    update,
    set: (value) => update(() => value),
    async reset() {
      await deviceValues.remove([key]);
      remember(key, undefined);
    },
  };
}

function subscribe(onChange: () => void): () => void {
  const subscription = loaded$.subscribe(onChange);
  return () => subscription.unsubscribe();
}

export function useDeviceValue<Value>({ current }: DeviceValue<Value>): Value {
  return useSyncExternalStore(subscribe, current);
}

/** Importing this gives every test in the file an empty device. */
import { act, cleanup, configure } from '@testing-library/react-native';
import { firstValueFrom } from 'rxjs';
import { deviceValuesLoaded$ } from '@/data/device-value';
import { isOnline$ } from '@/data/http/transport';
import * as tables from '@/data/store/tables';
import { syncAreaDetailsNow, syncNow } from '@/data/sync/sync';
import { syncError$ } from '@/data/sync/sync-state';
import * as collections from '@/data/store/collections';
import { fakeApi, fakeFetch } from './fake-fetch';
import { phone } from './phone';

// The default of one second is too short on a busy machine. This is still less than a request's
// time limit, so a screen that waits for a hanging network fails its test.
configure({ asyncUtilTimeout: 5000 });

/** Runs a whole sync, the areas' details included, and lets the screen catch up. */
export async function sync(): Promise<void> {
  await act(async () => {
    await syncNow();
    await syncAreaDetailsNow();
  });
}

export async function goOffline(): Promise<void> {
  fakeApi.network = 'down';
  await sync();
}

/** Empties the databases and leaves the secure store, as when a phone's app is reinstalled. */
export async function wipeDatabases(): Promise<void> {
  for (const table of Object.values(tables)) {
    if (typeof table === 'object' && 'removeWhere' in table) await table.removeWhere({});
  }
  await firstValueFrom(deviceValuesLoaded$);
}

beforeEach(() => {
  fakeApi.reset();
  globalThis.fetch = fakeFetch as typeof fetch;
});

afterEach(async () => {
  await cleanup();
  phone.isDiskFull = false;
  phone.beforeWrite = undefined;
  // Lets any sync that is under way end before the device is emptied.
  await goOffline();
  phone.secrets.clear();
  await wipeDatabases();
  isOnline$.next(true);
  syncError$.next(null);
});

// RxDB's timers would keep Jest running.
afterAll(async () => {
  for (const open of [collections.state, collections.cards]) await (await open()).database.close();
});

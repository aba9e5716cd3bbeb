/** Importing this gives every test in the file an empty device and an empty stand-in server. */
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { act, cleanup } from '@testing-library/react-native';
import { firstValueFrom } from 'rxjs';
import { deviceValuesLoaded$ } from '@/data/device-value';
import { isOnline$ } from '@/data/http/transport';
import { signIn } from '@/data/session';
import * as tables from '@/data/store/tables';
import { syncAreaDetailsNow, syncNow } from '@/data/sync/sync';
import { syncError$ } from '@/data/sync/sync-state';
import { fakeApi, fakeFetch } from './fake-fetch';
import { PASSWORD, resetServer, server, type ServerRecords } from './fake-server';
import { phone } from './phone';

export { fakeApi, PASSWORD, phone, server };

/** Runs a whole sync, the areas' details included, and lets the screen catch up. */
export async function syncDevice(): Promise<void> {
  await act(async () => {
    await syncNow();
    await syncAreaDetailsNow();
  });
}

/** Puts records on the server, signs `signedInAs` in if given, and syncs. */
export async function seedDevice({
  signedInAs,
  ...records
}: Partial<ServerRecords> & { signedInAs?: Profile } = {}): Promise<void> {
  Object.assign(server, records);
  if (signedInAs) {
    server.profiles.push(signedInAs);
    await act(() => signIn(signedInAs.email, PASSWORD));
  }
  await syncDevice();
}

export async function goOffline(): Promise<void> {
  fakeApi.network = 'down';
  await syncDevice();
}

export async function goOnline(): Promise<void> {
  fakeApi.network = 'up';
  await syncDevice();
}

/** Empties the databases and leaves the secure store, as when a phone's app is reinstalled. */
export async function wipeDatabases(): Promise<void> {
  for (const table of Object.values(tables)) {
    if (typeof table === 'object' && 'removeWhere' in table) await table.removeWhere({});
  }
  await firstValueFrom(deviceValuesLoaded$);
}

beforeEach(() => {
  resetServer();
  globalThis.fetch = fakeFetch as typeof fetch;
});

afterEach(async () => {
  await cleanup();
  phone.isDiskFull = false;
  // Lets any sync that is under way end before the device is emptied.
  await goOffline();
  phone.secrets.clear();
  await wipeDatabases();
  isOnline$.next(true);
  syncError$.next(null);
});

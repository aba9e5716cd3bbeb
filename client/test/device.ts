/** For tests of screens: an empty device, records put straight into its store, and canned replies. */
import { pickFields } from '@fishing-permits/domain/pick-fields';
import { areaSummary } from '@fishing-permits/domain/schemas/area';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { act } from '@testing-library/react-native';
import { signIn } from '@/data/session';
import type { Copy } from '@/data/store/collections';
import type { Table } from '@/data/store/table';
import * as tables from '@/data/store/tables';
import { detailsCheckpoint } from '@/data/sync/sync-state';
import { giveCannedReplies, ownRecords, server } from './canned-replies';
import { goOffline, sync, wipeDatabases } from './empty-device';
import { fakeApi } from './fake-fetch';
import { phone } from './phone';
import { PASSWORD } from './samples';

export { fakeApi, goOffline, ownRecords, PASSWORD, phone, server, wipeDatabases };

async function replace<Value extends { id: string }>(table: Table<Copy<Value>>, values: Value[]) {
  await table.put(tables.copiesOf(structuredClone(values), server.epoch));
  await table.removeWhere({ id: { $nin: values.map(({ id }) => id) } });
}

async function storeRecords() {
  const summaries = server.areas.map((area) => pickFields(areaSummary, area));
  await replace(tables.species, server.species);
  await replace(tables.articles, server.articles);
  await replace(tables.areaSummaries, summaries);
  await replace(tables.areas, server.areas);
  await tables.orgLicenses.put(tables.cardsOf(structuredClone(server.records)));
  // Screens take a new checkpoint as the sign that a sync has changed the areas.
  await detailsCheckpoint.update((known) => ({ ...known, counter: known.counter + 1 }));
}

/** Puts the records of `server` on the device unless it is offline, and runs a sync. */
export async function syncDevice(): Promise<void> {
  if (fakeApi.network === 'up') await act(storeRecords);
  await sync();
}

/** Adds records to `server`, signs `signedInAs` in if given, and calls `syncDevice`. */
export async function seedDevice({
  signedInAs,
  ...records
}: Partial<typeof server> & { signedInAs?: Profile } = {}): Promise<void> {
  Object.assign(server, records);
  if (signedInAs) {
    server.profiles.push(signedInAs);
    await act(() => signIn(signedInAs.email, PASSWORD));
  }
  await syncDevice();
}

export async function goOnline(): Promise<void> {
  fakeApi.network = 'up';
  await syncDevice();
}

beforeEach(giveCannedReplies);

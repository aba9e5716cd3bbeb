import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  addRxPlugin,
  createRxDatabase,
  type MangoQuerySelector,
  type RxCollection,
  type RxDatabase,
  type RxJsonSchema,
} from 'rxdb';
import { RxDBCleanupPlugin } from 'rxdb/plugins/cleanup';
import { type Observable, ReplaySubject } from 'rxjs';
import { createStorage, exclusively, isSharedByTabs } from '@/platform/storage';
import { findInPlace, type FormerCollections, moveFormerRows } from './former-collections';

addRxPlugin(RxDBCleanupPlugin);

export interface OpenCollection<Row> {
  /** Rejects while the disk has no room to make the collection, or to move former rows into it. */
  (): Promise<RxCollection<Row>>;
  /** Emits once a call has opened it. */
  opened$: Observable<RxCollection<Row>>;
  /** Reads its rows until then, so that a full phone still shows a permit. */
  findUnopened: (selector: MangoQuerySelector<Row>) => Promise<Row[]>;
}

/** Opens at the first call, and tries again at the next call after a failure. */
function lazily<Value>(open: () => Promise<Value>): () => Promise<Value> {
  let opening: Promise<Value> | undefined;
  return () =>
    (opening ??= open().catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}

/** RxDB's default needs `crypto.subtle`, which phones lack. It hashes only schemas and names here. */
async function hashFunction(input: unknown): Promise<string> {
  return bytesToHex(sha256(utf8ToBytes(String(input))));
}

function defineDatabase(name: string, options: { isBackedUp: boolean }): () => Promise<RxDatabase> {
  return lazily(() =>
    createRxDatabase({
      name: `fishing-permits-${name}`,
      storage: createStorage(options),
      multiInstance: isSharedByTabs,
      hashFunction,
      // Nothing is pushed through RxDB, so nothing needs the trace that a removed row leaves.
      cleanupPolicy: {
        minimumDeletedTime: 0,
        awaitReplicationsInSync: false,
        waitForLeadership: false,
      },
    }),
  );
}

const databases = {
  app: defineDatabase('app', { isBackedUp: true }),
  /** What inspectors know of other people stays outside phone backups. */
  inspection: defineDatabase('inspection', { isBackedUp: false }),
};

/** A collection opens on first use, so showing a license never waits for the catalogue. */
export function defineCollection<Row>(
  databaseName: keyof typeof databases,
  name: string,
  schema: RxJsonSchema<Row>,
  former: FormerCollections<Row>,
): OpenCollection<Row> {
  const add = lazily(async () => {
    const database = await databases[databaseName]();
    const { [name]: collection } = await database.addCollections({ [name]: { schema } });
    if (!collection) throw new Error(`RxDB did not open ${name}`);
    return collection;
  });
  const opened$ = new ReplaySubject<RxCollection<Row>>(1);
  const open = lazily(() =>
    exclusively(`open ${name}`, async () => {
      const collection = await add();
      await moveFormerRows(collection, former);
      opened$.next(collection);
      return collection;
    }),
  );
  const findUnopened = (selector: MangoQuerySelector<Row>): Promise<Row[]> =>
    exclusively(`open ${name}`, async () =>
      findInPlace(await databases[databaseName](), { [name]: {}, ...former }, selector),
    );
  return Object.assign(open, { opened$, findUnopened });
}

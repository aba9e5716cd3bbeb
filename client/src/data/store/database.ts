import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createRxDatabase, type RxCollection, type RxDatabase, type RxJsonSchema } from 'rxdb';
import { createStorage, exclusively, isSharedByTabs } from '@/platform/storage';

/** What inspectors know of other people lies in a database of its own, outside phone backups. */
export type DatabaseName = 'app' | 'inspection';

const databases = new Map<DatabaseName, Promise<RxDatabase>>();
const collections = new Map<string, Promise<RxCollection>>();

/** Opens each thing once, but tries again after a failure. */
function openOnce<Key, Value>(
  opened: Map<Key, Promise<Value>>,
  key: Key,
  open: () => Promise<Value>,
): Promise<Value> {
  const opening =
    opened.get(key) ??
    open().catch((error: unknown) => {
      opened.delete(key);
      throw error;
    });
  opened.set(key, opening);
  return opening;
}

/** RxDB's default needs `crypto.subtle`, which phones lack. It hashes only schemas here. */
async function hashFunction(input: unknown): Promise<string> {
  return bytesToHex(sha256(utf8ToBytes(String(input))));
}

function openDatabase(name: DatabaseName): Promise<RxDatabase> {
  return openOnce(databases, name, () =>
    createRxDatabase({
      name: `fishing-permits-${name}`,
      storage: createStorage({ isBackedUp: name === 'app' }),
      multiInstance: isSharedByTabs,
      hashFunction,
    }),
  );
}

/** A collection opens on first use, so showing a license never waits for the catalogue. */
export function openCollection<Row>(
  databaseName: DatabaseName,
  name: string,
  schema: RxJsonSchema<Record<string, unknown>>,
): Promise<RxCollection<Row>> {
  return openOnce(collections, name, async () => {
    const database = await openDatabase(databaseName);
    const { [name]: collection } = await exclusively(`open ${name}`, () =>
      database.addCollections({ [name]: { schema } }),
    );
    if (!collection) throw new Error(`RxDB did not open ${name}`);
    return collection;
  });
}

import {
  batchArray,
  getAllCollectionDocuments,
  type MangoQuerySelector,
  type RxCollection,
  type RxDatabase,
} from 'rxdb';
import { exclusively } from '@/platform/storage';
import { checkWritten } from './check-written';

const BATCH_SIZE = 500;

/** The collections that a new one replaces, by name, with the fields that their rows lack. */
export type FormerCollections<Row> = Record<string, Partial<Row>>;

/** Opens those of these collections that the device has, one at a time. That needs no free space. */
async function forEachStored<Row>(
  database: RxDatabase,
  wanted: FormerCollections<Row>,
  task: (collection: RxCollection, missingFields: Partial<Row>) => Promise<void>,
): Promise<void> {
  // RxDB has no other way to ask whether a collection exists than to create it.
  const stored = await getAllCollectionDocuments(database.internalStore);
  for (const [name, missingFields] of Object.entries(wanted)) {
    const found = stored.find(({ data }) => data.name === name)?.data.schema;
    if (!found) continue;
    // RxDB added the last index itself, and does so again.
    const schema = { ...found, indexes: found.indexes?.slice(0, -1) };
    // A tab that still runs the earlier app takes this lock to write.
    await exclusively(`write ${name}`, async () => {
      const open = database.collections[name];
      const collection = open ?? (await database.addCollections({ [name]: { schema } }))[name];
      if (!collection) throw new Error(`RxDB did not open ${name}`);
      try {
        await task(collection, missingFields);
      } finally {
        if (!open) await collection.close();
      }
    });
  }
}

/**
 * Copies the rows of those former collections that the device has, and only then removes each. If
 * the app is killed halfway, the next start copies them again before anything else can write.
 */
export function moveFormerRows<Row>(
  collection: RxCollection<Row>,
  former: FormerCollections<Row>,
): Promise<void> {
  return forEachStored(collection.database, former, async (old, missingFields) => {
    for (const batch of batchArray(await old.find().exec(), BATCH_SIZE)) {
      const rows = batch.map((document) => ({ ...missingFields, ...document.toJSON() }));
      checkWritten(await collection.bulkUpsert(rows));
    }
    await old.remove();
  });
}

/** Reads rows from the collections where they lie. Of two with one id, the later collection's wins. */
export async function findInPlace<Row>(
  database: RxDatabase,
  collections: FormerCollections<Row>,
  selector: MangoQuerySelector<Row>,
): Promise<Row[]> {
  const rows = new Map<string, Row>();
  await forEachStored(database, collections, async (collection, missingFields) => {
    const implied = new Map(Object.entries(missingFields));
    const terms = Object.entries(selector);
    if (terms.some(([field, value]) => implied.has(field) && implied.get(field) !== value)) return;
    const rest = Object.fromEntries(terms.filter(([field]) => !implied.has(field)));
    for (const document of await collection.find({ selector: rest }).exec())
      rows.set(document.primary, { ...missingFields, ...document.toJSON() });
  });
  return [...rows.values()];
}

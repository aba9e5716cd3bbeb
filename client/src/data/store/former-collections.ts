import { batchArray, getAllCollectionDocuments, type RxCollection } from 'rxdb';
import { exclusively } from '@/platform/storage';
import { checkWritten } from './check-written';

const BATCH_SIZE = 500;

/** The collections that a new one replaces, by name, with the fields that their rows lack. */
export type FormerCollections<Row> = Record<string, Partial<Row>>;

/**
 * Copies the rows of those former collections that the device has, and only then removes each. If
 * the app is killed halfway, the next start copies them again before anything else can write.
 */
export async function moveFormerRows<Row>(
  collection: RxCollection<Row>,
  former: FormerCollections<Row>,
): Promise<void> {
  const { database } = collection;
  for (const { data } of await getAllCollectionDocuments(database.internalStore)) {
    const { name } = data;
    const missingFields = former[name];
    if (!missingFields) continue;
    // RxDB added the last index itself, and does so again.
    const schema = { ...data.schema, indexes: data.schema.indexes?.slice(0, -1) };
    // A tab that still runs the earlier app takes this lock to write.
    await exclusively(`write ${name}`, async () => {
      const old =
        database.collections[name] ?? (await database.addCollections({ [name]: { schema } }))[name];
      for (const batch of batchArray((await old?.find().exec()) ?? [], BATCH_SIZE)) {
        const rows = batch.map((document) => ({ ...missingFields, ...document.toJSON() }));
        checkWritten(await collection.bulkUpsert(rows));
      }
      await old?.remove();
    });
  }
}

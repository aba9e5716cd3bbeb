import {
  batchArray,
  type BulkWriteRow,
  deepEqual,
  getDefaultRxDocumentMeta,
  type MangoQuerySelector,
  normalizeMangoQuery,
  prepareQuery,
  type RxCollection,
  type RxDocumentData,
  type RxJsonSchema,
} from 'rxdb';
import { defer, map, type Observable, switchMap } from 'rxjs';
import { exclusively } from '@/platform/storage';
import { type DatabaseName, openCollection } from './database';

/** Few enough rows that a slow phone can draw between two batches. */
const BATCH_SIZE = 50;

/** An RxDB collection as plain rows. A write that fails rejects. */
export interface Table<Row> {
  get(id: string): Promise<Row | undefined>;
  find(selector?: MangoQuerySelector<Row>): Promise<Row[]>;
  watch(selector?: MangoQuerySelector<Row>): Observable<Row[]>;
  watchOne(id: string): Observable<Row | null>;
  /** Every write from now on, in this tab or another. The row is null once it is removed. */
  changes$: Observable<{ id: string; row: Row | null }>;
  /** Stores the rows. Where one is there already, `merge` decides what to keep. */
  put(rows: Row[], merge?: (incoming: Row, stored: Row) => Row): Promise<void>;
  remove(ids: string[]): Promise<void>;
  removeWhere(selector: MangoQuerySelector<Row>): Promise<void>;
}

interface TableOptions<Row> {
  database?: DatabaseName;
  /** Fields of text, up to 200 characters long. */
  indexes?: Extract<keyof Row, string>[][];
  /** RxDB keeps a trace of each removed row. Where that is personal, it is purged at once. */
  isPersonal?: boolean;
}

/** Only keys are declared, so a new field in a record needs no migration of the device's store. */
function schemaFor(indexes: string[][]): RxJsonSchema<Record<string, unknown>> {
  const keys = [...new Set(['id', ...indexes.flat()])];
  return {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: Object.fromEntries(keys.map((key) => [key, { type: 'string', maxLength: 200 }])),
    required: keys,
    indexes,
  };
}

export function defineTable<Row extends { id: string }>(
  name: string,
  { database = 'app', indexes = [], isPersonal = false }: TableOptions<Row> = {},
): Table<Row> {
  const schema = schemaFor(indexes);
  const lockName = `write ${name}`;
  const open = (): Promise<RxCollection<Row>> => openCollection(database, name, schema);

  // Reads go past RxDB's query cache, which lags behind another tab's writes.
  async function findByIds(ids: string[]): Promise<RxDocumentData<Row>[]> {
    return (await open()).storageInstance.findDocumentsById(ids, false);
  }

  async function find(selector: MangoQuerySelector<Row> = {}): Promise<RxDocumentData<Row>[]> {
    const { storageInstance } = await open();
    const query = normalizeMangoQuery(storageInstance.schema, {
      selector: { ...selector, _deleted: false },
    });
    return (await storageInstance.query(prepareQuery(storageInstance.schema, query))).documents;
  }

  async function write(writes: BulkWriteRow<Row>[]): Promise<void> {
    const { storageInstance } = await open();
    for (const batch of batchArray(writes, BATCH_SIZE)) {
      const { error } = await storageInstance.bulkWrite(batch, name);
      if (error.length > 0) throw new Error(`Could not write to ${name}: ${error[0]?.status}`);
    }
  }

  const put: Table<Row>['put'] = (rows, merge = (incoming) => incoming) =>
    exclusively(lockName, async () => {
      const latest = new Map(rows.map((row) => [row.id, row]));
      for (const batch of batchArray([...latest.values()], BATCH_SIZE)) {
        const found = await findByIds(batch.map(({ id }) => id));
        const stored = new Map(found.map((row) => [row.id, row]));
        await write(batch.flatMap((row) => writesFor(row, stored.get(row.id), merge)));
      }
    });

  const removeAll = (lookUp: () => Promise<RxDocumentData<Row>[]>): Promise<void> =>
    exclusively(lockName, async () => {
      const rows = await lookUp();
      if (rows.length === 0) return;
      await write(rows.map((previous) => ({ previous, document: tombstoneOf(previous) })));
      if (isPersonal) await (await open()).storageInstance.cleanup(0);
    });

  return {
    get: async (id) => (await findByIds([id]))[0],
    find,
    watch: (selector) =>
      defer(open).pipe(
        switchMap((collection) => collection.find({ selector }).$),
        map((documents) => documents.map((document) => document._data)),
      ),
    watchOne: (id) =>
      defer(open).pipe(
        switchMap((collection) => collection.findOne(id).$),
        map((document) => document?._data ?? null),
      ),
    changes$: defer(open).pipe(
      switchMap((collection) => collection.$),
      map(({ documentId, documentData }) => ({
        id: documentId,
        row: documentData._deleted ? null : documentData,
      })),
    ),
    put,
    remove: (ids) => removeAll(() => findByIds(ids)),
    removeWhere: (selector) => removeAll(() => find(selector)),
  };
}

/** None if the row is stored as it is. */
function writesFor<Row>(
  row: Row,
  previous: RxDocumentData<Row> | undefined,
  merge: (incoming: Row, stored: Row) => Row,
): BulkWriteRow<Row>[] {
  if (!previous) return [{ document: { ...row, ...newDocument() } }];
  const { _rev, _meta } = previous;
  const document = { ...merge(row, previous), ...newDocument(), _rev, _meta };
  return deepEqual(document, previous) ? [] : [{ previous, document }];
}

/** RxDB fills in the revision and the time as it writes. */
function newDocument(): RxDocumentData<object> {
  return { _deleted: false, _attachments: {}, _rev: '', _meta: getDefaultRxDocumentMeta() };
}

/** Without its `value`, which is most of a row and would be written, copied and kept for nothing. */
function tombstoneOf<Row>(row: RxDocumentData<Row>): RxDocumentData<Row> {
  return { ...row, value: null, _deleted: true };
}

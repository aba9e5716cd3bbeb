import {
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
  /** RxDB keeps a removed row's contents. Where they are personal, they are purged at once. */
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

  function write(plan: () => Promise<BulkWriteRow<Row>[]>): Promise<void> {
    return exclusively(`write ${name}`, async () => {
      const writes = await plan();
      if (writes.length === 0) return;
      const { storageInstance } = await open();
      const { error } = await storageInstance.bulkWrite(writes, name);
      if (error.length > 0) throw new Error(`Could not write to ${name}: ${error[0]?.status}`);
      if (isPersonal && writes[0]?.document._deleted) await storageInstance.cleanup(0);
    });
  }

  const removeAll = (lookUp: () => Promise<RxDocumentData<Row>[]>): Promise<void> =>
    write(async () =>
      (await lookUp()).map((previous) => ({ previous, document: { ...previous, _deleted: true } })),
    );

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
    put: (rows, merge = (incoming) => incoming) =>
      write(async () => {
        const incoming = new Map(rows.map((row) => [row.id, row]));
        const stored = new Map((await findByIds([...incoming.keys()])).map((row) => [row.id, row]));
        return [...incoming.values()].flatMap((row): BulkWriteRow<Row>[] => {
          const previous = stored.get(row.id);
          if (!previous) return [{ document: { ...row, ...newDocument() } }];
          const { _rev, _meta } = previous;
          const document = { ...merge(row, previous), ...newDocument(), _rev, _meta };
          return deepEqual(document, previous) ? [] : [{ previous, document }];
        });
      }),
    remove: (ids) => removeAll(() => findByIds(ids)),
    removeWhere: (selector) => removeAll(() => find(selector)),
  };
}

/** RxDB fills in the revision and the time as it writes. */
function newDocument(): RxDocumentData<object> {
  return { _deleted: false, _attachments: {}, _rev: '', _meta: getDefaultRxDocumentMeta() };
}
